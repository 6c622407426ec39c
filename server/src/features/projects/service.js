import { hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { getLocalDate } from '@chalkline/domain/dates';
import { ForbiddenError, ValidationError } from '@chalkline/domain/errors';
import { canManageProjects } from '@chalkline/domain/permissions/projects';
import { canLeadProjects } from '@chalkline/domain/permissions/roles';
import {
    findProjectErrors,
    PROJECT_DEFAULTS,
    projectCreateSchema,
    projectUpdateSchema,
} from '@chalkline/domain/projects';
import { parseInput } from '@chalkline/domain/validation';
import { assertProjectPhotos } from '../fileItems/service.js';
import { acceptLatestChanges } from '../outbox/lastWriteWins.js';
import { getVisibleRow, listVisibleRowsById } from '../records/queries.js';
import { markRightsChanged, VISIBLE_USERS_SQL } from '../users/queries.js';
import { acceptLatestMemberIds, addMembers, removeMembers } from './members.js';
import * as queries from './queries.js';

export function getVisibleProject(transaction, actor, id) {
    return getVisibleRow(transaction, actor, queries.VISIBLE_PROJECTS_SQL, id);
}

function assertCanManageProjects(actor) {
    if (!canManageProjects(actor)) {
        throw new ForbiddenError(`User ${actor.id} cannot create or edit projects`);
    }
}

async function generateProjectNumber(transaction, actor) {
    const year = getLocalDate(transaction.changedAt, actor.timeZone).slice(0, 4);
    const serial = await queries.getNextSerial(transaction, year);
    return `${year}-${serial.padStart(3, '0')}`;
}

async function validateProject(transaction, actor, project, changes) {
    const errors = findProjectErrors(project);
    if (changes.leadId) {
        const [lead] = await listVisibleRowsById(transaction, actor, VISIBLE_USERS_SQL, [changes.leadId]);
        if (!lead?.active || !canLeadProjects(lead)) {
            errors.leadId = 'not_a_lead';
        }
    }
    if (hasFields(errors)) {
        throw new ValidationError(errors);
    }
    if (changes.coverPhotoId) {
        await assertProjectPhotos(transaction, project.id, [changes.coverPhotoId], 'coverPhotoId');
    }
}

export async function createProject(transaction, actor, write) {
    assertCanManageProjects(actor);
    const values = acceptLatestChanges(write, parseInput(projectCreateSchema, write.payload));
    const startDate = getLocalDate(write.writtenAt, actor.timeZone);
    const project = { ...PROJECT_DEFAULTS, leadId: actor.id, startDate, ...values, id: write.docId };
    await validateProject(transaction, actor, project, values);

    project.number ||= await generateProjectNumber(transaction, actor);
    await queries.insertProject(transaction, project);
    await addMembers(transaction, actor, project, project.memberIds, 'memberIds');
}

export async function updateProject(transaction, actor, write) {
    const previous = await getVisibleProject(transaction, actor, write.docId);
    assertCanManageProjects(actor);
    const { addMemberIds = [], removeMemberIds = [], ...values } = parseInput(projectUpdateSchema, write.payload);
    const changes = pickChangedFields(previous, acceptLatestChanges(write, values));
    const project = { ...previous, ...changes };
    await validateProject(transaction, actor, project, changes);

    project.number ||= await generateProjectNumber(transaction, actor);
    await queries.saveProject(transaction, project);
    await addMembers(transaction, actor, project, acceptLatestMemberIds(write, addMemberIds), 'addMemberIds');
    await removeMembers(transaction, project, acceptLatestMemberIds(write, removeMemberIds));
    if (changes.leadId) {
        await markRightsChanged(transaction, [previous.leadId, project.leadId]);
    }
}
