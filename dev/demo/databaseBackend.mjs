import { MAX_PAGE_SIZE } from '@chalkline/domain/limits';
import { findCollection } from '@chalkline/server/src/collections.js';
import { readAsActor, writeAsActor } from '@chalkline/server/src/features/auth/actor.js';
import { activateAccount } from '@chalkline/server/src/features/auth/service.js';
import { requestDeletion } from '@chalkline/server/src/features/deletion/service.js';
import { saveUpload } from '@chalkline/server/src/features/files/service.js';
import { createOrganization } from '@chalkline/server/src/features/organizations/service.js';
import { applySingleWrite } from '@chalkline/server/src/features/outbox/service.js';
import { createPlan } from '@chalkline/server/src/features/plans/service.js';
import { listRecordPage } from '@chalkline/server/src/features/records/service.js';
import { createUser } from '@chalkline/server/src/features/users/service.js';

function createUserActions(context, session) {
    const runWrite = (task) => writeAsActor(context, session, task);
    return {
        session,
        applyWrite: (write) => applySingleWrite(context, session, write),
        saveUpload: (file) => saveUpload(context, session, file),
        createUser: (values) => runWrite((transaction, actor) => createUser(transaction, actor, values)),
        requestDeletion: () => runWrite(requestDeletion),

        createPlan({ projectId, name, file }) {
            return createPlan(context, session, { projectId, filePath: file.path, fields: { name } });
        },

        async listRecords(collectionName) {
            const { items } = await readAsActor(context, session, (transaction, actor) =>
                listRecordPage(transaction, actor, findCollection(collectionName), {
                    filters: [],
                    limit: MAX_PAGE_SIZE,
                }),
            );
            return items;
        },

        /** Applies each of `writes` as if the server had received it at its `receivedAt`. */
        applyPastWrites(writes) {
            return runWrite(async (transaction, actor) => {
                for (const { collection, op, ...write } of writes) {
                    await findCollection(collection)[op](transaction, actor, write);
                }
            });
        },

        async backdateMessage(id, sentAt) {
            const { pool } = context;
            await pool.query('UPDATE messages SET sent_at = $2 WHERE id = $1', [id, sentAt]);
            await pool.query(`UPDATE notifications SET created_at = $2 WHERE params ->> 'messageId' = $1`, [
                id,
                sentAt,
            ]);
        },
    };
}

/** Lets the demo data act through the real server's services. */
export function createDatabaseBackend(context) {
    return {
        createOrganization: (values) => createOrganization(context, values),

        async activateUser(activation) {
            const { accessToken } = await activateAccount(context, activation, 'seed');
            return createUserActions(context, await context.accessTokens.verifyToken(accessToken));
        },
    };
}
