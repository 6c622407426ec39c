import { hasFields, pickChangedFields } from '../changes.js';
import { getLocalDate } from '../dates.js';
import { ForbiddenError, ValidationError } from '../errors.js';
import { canManageProjects } from '../permissions/projects.js';
import { canLeadProjects } from '../permissions/roles.js';
import { findProjectErrors, PROJECT_DEFAULTS, projectCreateSchema, projectUpdateSchema } from '../projects.js';
import { parseInput } from '../validation.js';
import { acceptLatestChanges } from './lastWriteWins.js';

function assertCanManageProjects(actor) {
    if (!canManageProjects(actor)) {
        throw new ForbiddenError(`User ${actor.id} cannot create or edit projects`);
    }
}

/** Returns `{ project, changes }`, where `changes` holds the fields that the write sets. */
export function buildProject(actor, write) {
    assertCanManageProjects(actor);
    const changes = acceptLatestChanges(write, parseInput(projectCreateSchema, write.payload));
    const startDate = getLocalDate(write.writtenAt, actor.timeZone);
    return { project: { ...PROJECT_DEFAULTS, leadId: actor.id, startDate, ...changes, id: write.docId }, changes };
}

/** Treats each user's membership as a last-write-wins field, so an old offline edit cannot undo a newer one. */
function acceptLatestMemberIds(write, userIds) {
    const changes = Object.fromEntries(userIds.map((userId) => [`member:${userId}`, userId]));
    return Object.values(acceptLatestChanges(write, changes));
}

/** The returned `project` keeps its previous `memberIds`. The next pull of each of `resetUserIds` must be a reset. */
export function applyProjectUpdate(actor, previous, write) {
    assertCanManageProjects(actor);
    const { addMemberIds = [], removeMemberIds = [], ...values } = parseInput(projectUpdateSchema, write.payload);
    const changes = pickChangedFields(previous, acceptLatestChanges(write, values));
    return {
        project: { ...previous, ...changes },
        changes,
        addedIds: acceptLatestMemberIds(write, addMemberIds),
        removedIds: acceptLatestMemberIds(write, removeMemberIds),
        resetUserIds: changes.leadId ? [previous.leadId, changes.leadId] : [],
    };
}

/** `newLead` is the user that `changes.leadId` names, if there is one. */
export function assertValidProject(project, changes, newLead) {
    const errors = findProjectErrors(project);
    if (changes.leadId && !(newLead?.active && canLeadProjects(newLead))) {
        errors.leadId = 'not_a_lead';
    }
    if (hasFields(errors)) {
        throw new ValidationError(errors);
    }
}

export function assertLeadStaysMember(project, removedIds) {
    if (removedIds.includes(project.leadId)) {
        throw new ValidationError({ removeMemberIds: 'lead_must_be_member' });
    }
}

export function getProjectNumberYear(now, timeZone) {
    return getLocalDate(now, timeZone).slice(0, 4);
}

export function formatProjectNumber(year, serial) {
    return `${year}-${String(serial).padStart(3, '0')}`;
}
