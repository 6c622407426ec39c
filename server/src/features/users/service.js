import { randomUUID } from 'node:crypto';
import { pickChangedFields } from '@chalkline/domain/changes';
import { ConflictError, ForbiddenError, ValidationError } from '@chalkline/domain/errors';
import { canLeadProjects } from '@chalkline/domain/permissions/roles';
import { canManageUsers, isLastAdmin } from '@chalkline/domain/permissions/users';
import { getIdentifier, isAnonymized, userCreateSchema, userUpdateSchema } from '@chalkline/domain/users';
import { parseInput } from '@chalkline/domain/validation';
import { queueSyncHint } from '../../realtime/events.js';
import { generateSignInCode, hashSignInCode } from '../auth/secrets.js';
import { endUserSessions } from '../auth/sessions.js';
import { acceptLatestChanges } from '../outbox/lastWriteWins.js';
import { getVisibleRow } from '../records/queries.js';
import * as queries from './queries.js';

export function toUserRecord(row) {
    return { id: row.id, displayName: row.displayName, role: row.role, active: row.active, ...row.private };
}

export async function getVisibleUser(transaction, actor, userId) {
    return toUserRecord(await getVisibleRow(transaction, actor, queries.VISIBLE_USERS_SQL, userId));
}

export async function issueSignInCode(transaction, userId) {
    const signInCode = generateSignInCode();
    await queries.saveSignInCodeHash(transaction, userId, hashSignInCode(signInCode));
    return signInCode;
}

function assertCanManageUsers(actor) {
    if (!canManageUsers(actor)) {
        throw new ForbiddenError(`User ${actor.id} cannot create or edit users`);
    }
}

async function getEditableUser(transaction, actor, userId) {
    const user = await getVisibleUser(transaction, actor, userId);
    assertCanManageUsers(actor);
    if (isAnonymized(user)) {
        throw new ConflictError('user_anonymized');
    }
    return user;
}

export async function renewSignInCode(transaction, actor, userId) {
    const user = await getEditableUser(transaction, actor, userId);
    return issueSignInCode(transaction, user.id);
}

export async function createUser(transaction, actor, input) {
    assertCanManageUsers(actor);
    const id = randomUUID();
    await queries.insertUser(transaction, { ...parseInput(userCreateSchema, input), id });
    const signInCode = await issueSignInCode(transaction, id);
    queueSyncHint(transaction, { scope: 'organization' });
    return { user: await getVisibleUser(transaction, actor, id), signInCode };
}

async function applyAccessChanges(transaction, actor, previous, user) {
    const admins = await queries.listActiveAdmins(transaction);
    if (isLastAdmin(previous, admins)) {
        throw new ConflictError('last_admin');
    }
    if (!user.active) {
        await endUserSessions(transaction, user.id);
    }
    if (user.role !== previous.role) {
        await queries.markRightsChanged(transaction, [user.id]);
    }
    // A project's leadId must name a lead or an admin, so the acting admin takes over, or else another one.
    if (!canLeadProjects(user)) {
        const successor = [actor, ...admins].find(({ id }) => id !== user.id);
        await queries.reassignLedProjects(transaction, user.id, successor.id);
    }
}

export async function updateUser(transaction, actor, write) {
    const previous = await getEditableUser(transaction, actor, write.docId);
    const values = acceptLatestChanges(write, parseInput(userUpdateSchema, write.payload));
    const changes = pickChangedFields(previous, values);
    const user = { ...previous, ...changes };
    if (!getIdentifier(user)) {
        throw new ValidationError({ email: 'identifier_required' });
    }
    if ('role' in changes || 'active' in changes) {
        await applyAccessChanges(transaction, actor, previous, user);
    }
    await queries.saveUser(transaction, user);
}
