import { randomUUID } from 'node:crypto';
import { ForbiddenError } from '@chalkline/domain/errors';
import { canManageUsers } from '@chalkline/domain/permissions/users';
import { userCreateSchema } from '@chalkline/domain/users';
import { parseInput } from '@chalkline/domain/validation';
import { queueSyncHint } from '../../realtime/events.js';
import { generateSignInCode, hashSignInCode } from '../auth/secrets.js';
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

export async function createUser(transaction, actor, input) {
    if (!canManageUsers(actor)) {
        throw new ForbiddenError(`User ${actor.id} cannot create users`);
    }
    const id = randomUUID();
    await queries.insertUser(transaction, { ...parseInput(userCreateSchema, input), id });
    const signInCode = await issueSignInCode(transaction, id);
    queueSyncHint(transaction, { scope: 'organization' });
    return { user: await getVisibleUser(transaction, actor, id), signInCode };
}
