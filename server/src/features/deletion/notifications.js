import { notifyUsers } from '../notifications/service.js';
import { recordRemovals } from '../records/service.js';
import { listActiveAdmins } from '../users/queries.js';
import * as queries from './queries.js';

export async function notifyAdminsOfRequest(transaction, actor) {
    const adminIds = (await listActiveAdmins(transaction)).map(({ id }) => id);
    await notifyUsers(transaction, actor, adminIds, {
        type: 'deletion_requested',
        projectId: null,
        target: { collection: 'users', id: actor.id },
    });
}

export async function removeRequestNotifications(transaction, userId) {
    await recordRemovals(transaction, 'notifications', await queries.deleteNotificationsAboutUser(transaction, userId));
}
