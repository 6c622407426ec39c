import { randomUUID } from 'node:crypto';
import { ConflictError, ForbiddenError } from '@chalkline/domain/errors';
import { canManageUsers } from '@chalkline/domain/permissions/users';
import { queueSyncHint } from '../../realtime/events.js';
import { writeAsActor } from '../auth/actor.js';
import { generateSignInCode, hashSignInCode } from '../auth/secrets.js';
import { listVisibleRecordsById } from '../records/service.js';
import { users as userCollection } from '../users/collection.js';
import * as queries from './queries.js';
import { listIdentifiers, readUserRows } from './userRows.js';

export function assertCanImportUsers(actor) {
    if (!canManageUsers(actor)) {
        throw new ForbiddenError(`User ${actor.id} cannot import users`);
    }
}

function markDuplicate(row, field) {
    return { ...row, error: new ConflictError('duplicate', { fields: { [field]: 'duplicate' } }) };
}

/** Returns the `{ rowNumber, user, error }` of each row of `file`, and saves nothing. */
export async function previewImport(context, file) {
    const rows = await readUserRows(file.path);
    const identifiers = rows.filter((row) => !row.error).flatMap((row) => listIdentifiers(row.user));
    const takenIdentifiers = new Set(await queries.listTakenIdentifiers(context.pool, identifiers));
    return rows.map((row) => {
        const takenField = ['email', 'username'].find((field) => takenIdentifiers.has(row.user[field]));
        return takenField && !row.error ? markDuplicate(row, takenField) : row;
    });
}

/** Returns the records of those `accounts` that were created, by id. */
async function createAccounts(context, session, accounts) {
    const newUsers = accounts.map(({ signInCode, ...user }) => ({ ...user, codeHash: hashSignInCode(signInCode) }));
    const ids = accounts.map(({ id }) => id);
    const users = await writeAsActor(context, session, async (transaction, actor) => {
        assertCanImportUsers(actor);
        await queries.insertUsers(transaction, newUsers);
        queueSyncHint(transaction, { scope: 'organization' });
        return listVisibleRecordsById(transaction, actor, userCollection, ids);
    });
    return new Map(users.map((user) => [user.id, user]));
}

/** Creates the user of each row without an error, and adds their `signInCode` to the row. */
export async function importUsers(context, session, file) {
    const rows = await previewImport(context, file);
    const accountsByRow = new Map(
        rows
            .filter((row) => !row.error)
            .map((row) => [row, { ...row.user, id: randomUUID(), signInCode: generateSignInCode() }]),
    );
    const usersById = await createAccounts(context, session, [...accountsByRow.values()]);
    return rows.map((row) => {
        if (row.error) {
            return row;
        }
        const { id, email, signInCode } = accountsByRow.get(row);
        // A parallel request can take an identifier between the preview and the insert.
        return usersById.has(id)
            ? { ...row, user: usersById.get(id), signInCode }
            : markDuplicate(row, email ? 'email' : 'username');
    });
}
