import { addressNotification, applyNotificationUpdate } from '@chalkline/domain/writes/notifications';
import { queueNotifications } from '../../realtime/events.js';
import { getVisibleRow } from '../records/queries.js';
import { recordRemovals } from '../records/service.js';
import * as queries from './queries.js';

/** Stores and sends `{ userIds, type, projectId, target, params }`. `actor` is null in a job. */
export async function notifyUsers(transaction, actor, values) {
    const notification = addressNotification(actor, values);
    const { userIds, projectId, target } = notification;
    if (userIds.length === 0) {
        return;
    }
    await queries.insertNotifications(transaction, userIds, notification);
    queueNotifications(transaction, projectId ? { scope: 'project', projectId } : { scope: 'organization' }, target.id);
}

export async function updateNotification(transaction, actor, write) {
    const notification = await getVisibleRow(transaction, actor, queries.VISIBLE_NOTIFICATIONS_SQL, write.docId);
    const updatedNotification = applyNotificationUpdate(notification, write);
    if (updatedNotification) {
        await queries.saveNotification(transaction, updatedNotification);
    }
}

export async function removeProjectNotifications(transaction, projectId, userIds) {
    const removals = await queries.deleteProjectNotifications(transaction, projectId, userIds);
    await recordRemovals(transaction, 'notifications', removals);
}
