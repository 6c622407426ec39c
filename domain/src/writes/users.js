import { pickChangedFields } from '../changes.js';
import { ConflictError, ForbiddenError, ValidationError } from '../errors.js';
import { canLeadProjects } from '../permissions/roles.js';
import { canManageOrganization, canManageUsers, isLastAdmin } from '../permissions/users.js';
import { getIdentifier, isAnonymized, organizationUpdateSchema, userCreateSchema, userUpdateSchema } from '../users.js';
import { parseInput } from '../validation.js';
import { acceptLatestChanges } from './lastWriteWins.js';

function assertCanManageUsers(actor) {
    if (!canManageUsers(actor)) {
        throw new ForbiddenError(`User ${actor.id} cannot create or edit users`);
    }
}

export function assertCanEditUser(actor, user) {
    assertCanManageUsers(actor);
    if (isAnonymized(user)) {
        throw new ConflictError('user_anonymized');
    }
}

export function assertNotLastAdmin(user, admins) {
    if (isLastAdmin(user, admins)) {
        throw new ConflictError('last_admin');
    }
}

export function parseNewUser(actor, input) {
    assertCanManageUsers(actor);
    return parseInput(userCreateSchema, input);
}

/** When `isAccessChange` is true, the caller also carries out `describeAccessChange`. */
export function applyUserUpdate(actor, previous, write) {
    assertCanEditUser(actor, previous);
    const values = acceptLatestChanges(write, parseInput(userUpdateSchema, write.payload));
    const changes = pickChangedFields(previous, values);
    const user = { ...previous, ...changes };
    if (!getIdentifier(user)) {
        throw new ValidationError({ email: 'identifier_required' });
    }
    return { user, isAccessChange: 'role' in changes || 'active' in changes };
}

/** Returns what follows from a change of `role` or `active`, or throws the refusal. `admins` are the active ones. */
export function describeAccessChange(actor, previous, user, admins) {
    assertNotLastAdmin(previous, admins);
    return {
        endsSessions: !user.active,
        resetsSync: user.role !== previous.role,
        // A project's leadId must name a lead or an admin, so the acting admin takes over, or else another one.
        successorId: canLeadProjects(user) ? null : getSuccessorId(user.id, [actor, ...admins]),
    };
}

/** Returns the id of the admin who takes over the projects that `userId` leads. */
export function getSuccessorId(userId, admins) {
    return admins.find(({ id }) => id !== userId).id;
}

export function assertCanAnonymize(actor, user) {
    if (!canManageUsers(actor)) {
        throw new ForbiddenError(`User ${actor.id} cannot anonymize users`);
    }
    if (!user.deletionRequestedAt) {
        throw new ConflictError('no_deletion_request');
    }
}

export function buildDeletionNotification(userId, admins) {
    return {
        userIds: admins.map(({ id }) => id),
        type: 'deletion_requested',
        projectId: null,
        target: { collection: 'users', id: userId },
    };
}

export function parseOrganizationUpdate(actor, input) {
    if (!canManageOrganization(actor)) {
        throw new ForbiddenError(`User ${actor.id} cannot edit the organization`);
    }
    return parseInput(organizationUpdateSchema, input);
}
