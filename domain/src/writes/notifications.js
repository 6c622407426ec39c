import { notificationUpdateSchema } from '../notifications.js';
import { parseInput } from '../validation.js';
import { acceptLatestChanges } from './lastWriteWins.js';

/**
 * Takes the actor, who is null in a job, out of the recipients of `{ userIds, type, projectId, target, params }`.
 * `params` refers to people by id, so that no name outlives the deletion of its user.
 */
export function addressNotification(actor, notification) {
    return {
        ...notification,
        userIds: notification.userIds.filter((userId) => userId !== actor?.id),
        params: { ...notification.params, actorId: actor?.id ?? null },
    };
}

/** Returns the updated notification, or null when a later message has renewed it since it was read offline. */
export function applyNotificationUpdate(notification, write) {
    const changes = acceptLatestChanges(write, parseInput(notificationUpdateSchema, write.payload));
    if (notification.type === 'chat_message' && changes.readAt && changes.readAt < notification.createdAt) {
        return null;
    }
    return { ...notification, ...changes };
}
