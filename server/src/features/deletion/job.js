import { getDeletionDueAt } from '@chalkline/domain/deletion';
import { isLastAdmin } from '@chalkline/domain/permissions/users';
import { runWriteTransaction } from '../../db/transactions.js';
import { deleteQueuedMedia } from '../files/cleanup.js';
import { listActiveAdmins } from '../users/queries.js';
import * as queries from './queries.js';
import { eraseUser } from './service.js';

function anonymizeRequester(context, { orgId, userId, requestedAt }) {
    return runWriteTransaction(context, orgId, async (transaction) => {
        const user = await queries.getAccountState(transaction, userId);
        // The user may have withdrawn while this transaction waited for the lock.
        const isStillOpen = user.deletionRequestedAt === requestedAt;
        if (isStillOpen && !isLastAdmin(user, await listActiveAdmins(transaction))) {
            await eraseUser(transaction, userId);
        }
    });
}

/** Carries out the requests that are due. One that fails is logged, and does not block the others. */
export async function anonymizeDueUsers(context) {
    const requests = await queries.listOpenRequests(context.pool);
    const dueRequests = requests.filter(({ requestedAt }) => getDeletionDueAt(requestedAt) <= new Date());
    for (const request of dueRequests) {
        await anonymizeRequester(context, request).catch((error) =>
            context.logger.error({ error, userId: request.userId }, 'Anonymization failed'),
        );
    }
    await deleteQueuedMedia(context);
}
