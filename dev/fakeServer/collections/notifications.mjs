import { randomUUID } from 'node:crypto';
import { addressNotification, applyNotificationUpdate } from '@chalkline/domain/writes/notifications';
import { getVisibleRecord, isVisible, listRecords, queueFrame, saveRecord } from '../store.mjs';

export function findChatNotification(store, userId, channelId) {
    const notifications = listRecords(store, 'notifications', { userId, type: 'chat_message' });
    return notifications.find(({ target }) => target.id === channelId);
}

/** Skips users who are disabled or could not see it. A chat notification replaces that channel's last one. */
export function notifyUsers(store, actor, values) {
    const { userIds, ...content } = addressNotification(actor, values);
    for (const user of listRecords(store, 'users', { active: true }).filter(({ id }) => userIds.includes(id))) {
        const id = findChatNotification(store, user.id, content.target.id)?.id ?? randomUUID();
        const notification = { ...content, id, userId: user.id, createdAt: store.clock, readAt: null };
        if (isVisible(store, user, { collection: 'notifications', record: notification })) {
            const record = saveRecord(store, 'notifications', notification);
            queueFrame(store, { type: 'notification:new', collection: 'notifications', record });
        }
    }
}

export function updateNotification(store, actor, write) {
    const notification = applyNotificationUpdate(getVisibleRecord(store, actor, 'notifications', write.docId), write);
    if (notification) {
        saveRecord(store, 'notifications', notification);
    }
}
