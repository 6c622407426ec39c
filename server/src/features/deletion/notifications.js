import { buildDeletionNotification } from '@chalkline/domain/writes/users';
import { notifyUsers } from '../notifications/service.js';
import { recordRemovals } from '../records/service.js';
import { listActiveAdmins } from '../users/queries.js';
import * as queries from './queries.js';

export async function notifyAdminsOfRequest(transaction, actor) {
    await notifyUsers(transaction, actor, buildDeletionNotification(actor.id, await listActiveAdmins(transaction)));
}

export async function removeRequestNotifications(transaction, userId) {
    await recordRemovals(transaction, 'notifications', await queries.deleteNotificationsAboutUser(transaction, userId));
}
