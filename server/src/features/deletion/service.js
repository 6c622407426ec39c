import { assertCanAnonymize, assertNotLastAdmin } from '@chalkline/domain/writes/users';
import { queueSyncHint } from '../../realtime/events.js';
import { writeAsActor } from '../auth/actor.js';
import { deleteQueuedMedia } from '../files/cleanup.js';
import { queueMediaDeletions } from '../files/cleanupQueries.js';
import { getProfile } from '../profile/service.js';
import { listActiveAdmins } from '../users/queries.js';
import { getVisibleUser } from '../users/service.js';
import { ERASURE_STEPS } from './erasureSteps.js';
import { notifyAdminsOfRequest, removeRequestNotifications } from './notifications.js';
import * as queries from './queries.js';

/** A repeated request keeps the first date and notifies nobody. */
export async function requestDeletion(transaction, actor) {
    const { deletionRequestedAt } = await queries.getAccountState(transaction, actor.id);
    if (!deletionRequestedAt) {
        await queries.saveDeletionRequestedAt(transaction, actor.id, transaction.changedAt);
        await notifyAdminsOfRequest(transaction, actor);
        queueSyncHint(transaction, { scope: 'organization' });
    }
    return getProfile(transaction, actor);
}

export async function withdrawDeletionRequest(transaction, actor) {
    const { deletionRequestedAt } = await queries.getAccountState(transaction, actor.id);
    if (deletionRequestedAt) {
        await queries.saveDeletionRequestedAt(transaction, actor.id, null);
        await removeRequestNotifications(transaction, actor.id);
        queueSyncHint(transaction, { scope: 'organization' });
    }
    return getProfile(transaction, actor);
}

/** Erases the user's rows and queues their media. Call `deleteQueuedMedia` after the commit. */
export async function eraseUser(transaction, userId) {
    for (const runStep of ERASURE_STEPS) {
        await runStep(transaction, userId);
    }
    await queueMediaDeletions(transaction, userId);
}

/** Carries out an open request before it is due. Returns the anonymized user. */
export async function confirmDeletion(context, session, userId) {
    const anonymizedUser = await writeAsActor(context, session, async (transaction, actor) => {
        const user = await getVisibleUser(transaction, actor, userId);
        assertCanAnonymize(actor, user);
        assertNotLastAdmin(user, await listActiveAdmins(transaction));
        await eraseUser(transaction, user.id);
        return getVisibleUser(transaction, actor, user.id);
    });
    await deleteQueuedMedia(context, session.orgId);
    return anonymizedUser;
}
