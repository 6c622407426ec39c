import { randomUUID } from 'node:crypto';
import { applyUserUpdate, assertCanEditUser, describeAccessChange, parseNewUser } from '@chalkline/domain/writes/users';
import { queueSyncHint } from '../../realtime/events.js';
import { generateSignInCode, hashSignInCode } from '../auth/secrets.js';
import { endUserSessions } from '../auth/sessions.js';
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

export async function renewSignInCode(transaction, actor, userId) {
    const user = await getVisibleUser(transaction, actor, userId);
    assertCanEditUser(actor, user);
    return issueSignInCode(transaction, user.id);
}

export async function createUser(transaction, actor, input) {
    const id = randomUUID();
    await queries.insertUser(transaction, { ...parseNewUser(actor, input), id });
    const signInCode = await issueSignInCode(transaction, id);
    queueSyncHint(transaction, { scope: 'organization' });
    return { user: await getVisibleUser(transaction, actor, id), signInCode };
}

async function applyAccessChanges(transaction, actor, previous, user) {
    const admins = await queries.listActiveAdmins(transaction);
    const { endsSessions, resetsSync, successorId } = describeAccessChange(actor, previous, user, admins);
    if (endsSessions) {
        await endUserSessions(transaction, user.id);
    }
    if (resetsSync) {
        await queries.markRightsChanged(transaction, [user.id]);
    }
    if (successorId) {
        await queries.reassignLedProjects(transaction, user.id, successorId);
    }
}

export async function updateUser(transaction, actor, write) {
    const previous = await getVisibleUser(transaction, actor, write.docId);
    const { user, isAccessChange } = applyUserUpdate(actor, previous, write);
    if (isAccessChange) {
        await applyAccessChanges(transaction, actor, previous, user);
    }
    await queries.saveUser(transaction, user);
}
