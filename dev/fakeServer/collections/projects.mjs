import { excludeIds } from '@chalkline/domain/changes';
import {
    applyProjectUpdate,
    assertLeadStaysMember,
    assertValidProject,
    buildProject,
    formatProjectNumber,
    getProjectNumberYear,
} from '@chalkline/domain/writes/projects';
import { assertMembersFound, assertUsersFound } from '@chalkline/domain/writes/references';
import {
    createDuplicateError,
    findRecord,
    getVisibleRecord,
    insertRecord,
    listRecords,
    removeRecords,
    saveRecord,
} from '../store.mjs';
import { assertProjectPhotos } from './fileItems.mjs';

export function assertProjectMembers(project, userIds, field) {
    assertMembersFound(userIds, userIds.filter((id) => project.memberIds.includes(id)).length, field);
}

/** Makes the user's next pull a reset. */
export function markRightsChanged(store, userId) {
    store.accountsByUserId.get(userId).rightsChangedAt = store.clock;
}

function assertUsersExist(store, userIds, field) {
    assertUsersFound(userIds, userIds.filter((id) => findRecord(store, 'users', id)).length, field);
}

function generateProjectNumber(store) {
    const year = getProjectNumberYear(store.clock, store.organization.timeZone);
    const pattern = new RegExp(`^${year}-(\\d+)$`);
    const serials = listRecords(store, 'projects').map(({ number }) => Number(pattern.exec(number)?.[1] ?? 0));
    return formatProjectNumber(year, Math.max(0, ...serials) + 1);
}

function validateProject(store, project, changes) {
    assertValidProject(project, changes, findRecord(store, 'users', changes.leadId));
    if (changes.coverPhotoId) {
        assertProjectPhotos(store, project.id, [changes.coverPhotoId], 'coverPhotoId');
    }
    if (listRecords(store, 'projects', { number: project.number }).some(({ id }) => id !== project.id)) {
        throw createDuplicateError('number');
    }
}

/** Saves `project` and its channel. The lead is always among the members. */
function saveProject(store, project, { addedIds = [], removedIds = [] } = {}) {
    const { id, name, leadId, memberIds: previousIds } = project;
    const memberIds = excludeIds([...new Set([...previousIds, ...addedIds, leadId])], removedIds).sort();
    saveRecord(store, 'projects', { ...project, memberIds, number: project.number || generateProjectNumber(store) });
    saveRecord(store, 'channels', { id, projectId: id, name, memberIds });
    for (const userId of excludeIds(memberIds, previousIds)) {
        store.accountsByUserId.get(userId).grantedAtByProjectId.set(id, store.clock);
    }
    for (const userId of removedIds) {
        removeRecords(store, 'notifications', { projectId: id, userId });
        removeRecords(store, 'channelStates', { projectId: id, userId });
    }
}

export function reassignLedProjects(store, leadId, successorId) {
    for (const project of listRecords(store, 'projects', { leadId })) {
        saveProject(store, { ...project, leadId: successorId });
    }
}

export function createProject(store, actor, write) {
    const { project, changes } = buildProject(actor, write);
    validateProject(store, project, changes);
    assertUsersExist(store, project.memberIds, 'memberIds');

    const projectWithoutMembers = insertRecord(store, 'projects', { ...project, memberIds: [] });
    saveProject(store, projectWithoutMembers, { addedIds: project.memberIds });
}

export function updateProject(store, actor, write) {
    const previous = getVisibleRecord(store, actor, 'projects', write.docId);
    const { project, changes, addedIds, removedIds, resetUserIds } = applyProjectUpdate(actor, previous, write);
    validateProject(store, project, changes);
    assertUsersExist(store, addedIds, 'addMemberIds');
    assertLeadStaysMember(project, removedIds);

    saveProject(store, project, { addedIds, removedIds });
    resetUserIds.forEach((userId) => markRightsChanged(store, userId));
}
