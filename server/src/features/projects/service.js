import {
    applyProjectUpdate,
    assertValidProject,
    buildProject,
    formatProjectNumber,
    getProjectNumberYear,
} from '@chalkline/domain/writes/projects';
import { assertProjectPhotos } from '../fileItems/service.js';
import { getVisibleRow, listVisibleRowsById } from '../records/queries.js';
import { markRightsChanged, VISIBLE_USERS_SQL } from '../users/queries.js';
import { addMembers, removeMembers } from './members.js';
import * as queries from './queries.js';

export function getVisibleProject(transaction, actor, id) {
    return getVisibleRow(transaction, actor, queries.VISIBLE_PROJECTS_SQL, id);
}

async function generateProjectNumber(transaction, actor) {
    const year = getProjectNumberYear(transaction.changedAt, actor.timeZone);
    return formatProjectNumber(year, await queries.getNextSerial(transaction, year));
}

async function validateProject(transaction, actor, project, changes) {
    const { leadId } = changes;
    const [newLead] = leadId ? await listVisibleRowsById(transaction, actor, VISIBLE_USERS_SQL, [leadId]) : [];
    assertValidProject(project, changes, newLead);
    if (changes.coverPhotoId) {
        await assertProjectPhotos(transaction, project.id, [changes.coverPhotoId], 'coverPhotoId');
    }
}

export async function createProject(transaction, actor, write) {
    const { project, changes } = buildProject(actor, write);
    await validateProject(transaction, actor, project, changes);

    project.number ||= await generateProjectNumber(transaction, actor);
    await queries.insertProject(transaction, project);
    await addMembers(transaction, actor, project, project.memberIds, 'memberIds');
}

export async function updateProject(transaction, actor, write) {
    const previous = await getVisibleProject(transaction, actor, write.docId);
    const { project, changes, addedIds, removedIds, resetUserIds } = applyProjectUpdate(actor, previous, write);
    await validateProject(transaction, actor, project, changes);

    project.number ||= await generateProjectNumber(transaction, actor);
    await queries.saveProject(transaction, project);
    await addMembers(transaction, actor, project, addedIds, 'addMemberIds');
    await removeMembers(transaction, project, removedIds);
    if (resetUserIds.length > 0) {
        await markRightsChanged(transaction, resetUserIds);
    }
}
