import { excludeIds, hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { PROJECT_DEFAULTS } from '@chalkline/domain/projects';
import { listProjects } from '../storage/queries/projects';
import { useRecord, useRecordQuery } from './useRecords';
import { useUsers } from './useUsers';
import { useWorkspace } from './useWorkspace';

export function useProjects() {
    return useRecordQuery({ name: 'projects', collections: ['projects'], read: listProjects });
}

export function useProject(projectId) {
    return useRecord('projects', projectId);
}

/** The projects that new work can be recorded on. */
export function useCurrentProjects() {
    return useProjects().data?.filter((project) => project.status !== 'completed') ?? [];
}

/** The project's active members, by name. */
export function useProjectMembers(project) {
    const { data: users = [] } = useUsers();
    const memberIds = new Set(project.memberIds);
    return users.filter((user) => user.active && memberIds.has(user.id));
}

export function useProjectWrites() {
    const { saveWrites } = useWorkspace();

    function createProject({ id, ...values }) {
        return saveWrites([
            { op: 'create', collection: 'projects', docId: id, payload: { ...PROJECT_DEFAULTS, ...values } },
        ]);
    }

    async function updateProject(values, baseValues) {
        const { memberIds, ...payload } = pickChangedFields(baseValues, values);
        if (memberIds) {
            payload.addMemberIds = excludeIds(memberIds, baseValues.memberIds);
            payload.removeMemberIds = excludeIds(baseValues.memberIds, memberIds);
        }
        if (hasFields(payload)) {
            await saveWrites([
                {
                    op: 'update',
                    collection: 'projects',
                    docId: values.id,
                    payload,
                    localFields: memberIds && { memberIds },
                },
            ]);
        }
    }

    return { createProject, updateProject };
}
