import { excludeIds, hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { PROJECT_DEFAULTS } from '@chalkline/domain/projects';
import { countOpenDefectsByUser, listProjects } from '../storage/queries/projects';
import { buildPhotoWrites } from './photoWrites';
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

export function useOpenDefectCountsByUser(projectId) {
    return useRecordQuery({
        name: 'openDefectCountsByUser',
        collections: ['defects'],
        read: countOpenDefectsByUser,
        params: { projectId },
    });
}

// The cover is a write with an order of its own, so that no other change of the project waits for its upload.
function buildCoverWrite(projectId, coverPhotoId) {
    return {
        op: 'update',
        collection: 'projects',
        docId: projectId,
        payload: { coverPhotoId },
        orderKey: `cover/${projectId}`,
    };
}

function buildUpdateWrites(baseFields, fields) {
    const { memberIds, ...payload } = pickChangedFields(baseFields, fields);
    if (memberIds) {
        payload.addMemberIds = excludeIds(memberIds, baseFields.memberIds);
        payload.removeMemberIds = excludeIds(baseFields.memberIds, memberIds);
    }
    const localFields = memberIds && { memberIds };
    return hasFields(payload) ? [{ op: 'update', collection: 'projects', docId: fields.id, payload, localFields }] : [];
}

/** Saves the values of the Project form, whose `coverPhotos` holds one photo or none. */
export function useProjectWrites() {
    const workspace = useWorkspace();
    const { records, saveWrites } = workspace;

    async function buildCoverWrites(projectId, photos, basePhotos = []) {
        if (photos[0]?.id === basePhotos[0]?.id) {
            return [];
        }
        const photoWrites = await buildPhotoWrites(workspace, projectId, photos);
        return [...photoWrites, buildCoverWrite(projectId, photos[0]?.id ?? null)];
    }

    async function updateProject({ coverPhotos, ...fields }, baseValues) {
        const writes = [
            ...buildUpdateWrites(baseValues, fields),
            ...(await buildCoverWrites(fields.id, coverPhotos, baseValues.coverPhotos)),
        ];
        if (writes.length > 0) {
            await saveWrites(writes);
        }
    }

    async function createProject(values) {
        const { id, coverPhotos, ...fields } = values;
        // The draft outlives its project if the app is killed between saving one and removing the other.
        const savedProject = await records.findRecord('projects', id);
        if (savedProject) {
            await updateProject(values, savedProject);
            return;
        }
        await saveWrites([
            { op: 'create', collection: 'projects', docId: id, payload: { ...PROJECT_DEFAULTS, ...fields } },
            ...(await buildCoverWrites(id, coverPhotos)),
        ]);
    }

    function addMember(project, userId) {
        return saveWrites(buildUpdateWrites(project, { id: project.id, memberIds: [...project.memberIds, userId] }));
    }

    return {
        createProject,
        updateProject,
        addMember,
        setCoverPhoto: (photo) => saveWrites([buildCoverWrite(photo.projectId, photo.id)]),
    };
}
