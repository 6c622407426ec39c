import { runWriteTransaction } from '../db/transactions.js';
import { listUserIdsByOrganization, markRightsChanged } from '../features/users/queries.js';
import { queueSyncHint } from '../realtime/events.js';
import { runDatabaseCommand } from './runCommand.js';

// After a restore, phones hold records that the database has lost, and no tombstone names them.
await runDatabaseCommand(async (context) => {
    const organizations = await listUserIdsByOrganization(context.pool);
    for (const { orgId, userIds } of organizations) {
        await runWriteTransaction(context, orgId, async (transaction) => {
            await markRightsChanged(transaction, userIds);
            queueSyncHint(transaction, { scope: 'organization' });
        });
    }
    console.log(`Organizations whose phones will replace their synced records: ${organizations.length}`);
});
