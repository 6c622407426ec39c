import { notificationUpdateSchema } from '@chalkline/domain/notifications';
import { parseInput } from '@chalkline/domain/validation';
import { queueNotifications } from '../../realtime/events.js';
import { acceptLatestChanges } from '../outbox/lastWriteWins.js';
import { getVisibleRow } from '../records/queries.js';
import { recordRemovals } from '../records/service.js';
import * as queries from './queries.js';

/**
 * Stores and sends `{ type, projectId, target, params }` to each of `userIds` except the actor, who is null in a job.
 * `params` refers to people by id, so that no name outlives the deletion of its user.
 */
export async function notifyUsers(transaction, actor, userIds, notification) {
    const recipientIds = userIds.filter((userId) => userId !== actor?.id);
    if (recipientIds.length === 0) {
        return;
    }
    const params = { ...notification.params, actorId: actor?.id ?? null };
    const { projectId, target } = notification;
    await queries.insertNotifications(transaction, recipientIds, { ...notification, params });
    queueNotifications(transaction, projectId ? { scope: 'project', projectId } : { scope: 'organization' }, target.id);
}

export async function updateNotification(transaction, actor, write) {
    const notification = await getVisibleRow(transaction, actor, queries.VISIBLE_NOTIFICATIONS_SQL, write.docId);
    const changes = acceptLatestChanges(write, parseInput(notificationUpdateSchema, write.payload));
    // A later message has renewed this notification since it was read offline.
    if (notification.type === 'chat_message' && changes.readAt && changes.readAt < notification.createdAt) {
        return;
    }
    await queries.saveNotification(transaction, { ...notification, ...changes });
}

export async function removeProjectNotifications(transaction, projectId, userIds) {
    const removals = await queries.deleteProjectNotifications(transaction, projectId, userIds);
    await recordRemovals(transaction, 'notifications', removals);
}
