import {
    countUnreadNotifications,
    listNotifications,
    listTargetNotifications,
    listUnreadNotifications,
} from '../storage/queries/notifications';
import { usePagedRecordQuery, useRecordQuery } from './useRecords';
import { useServices } from './useRuntime';
import { useWorkspace } from './useWorkspace';

export function useNotifications() {
    return usePagedRecordQuery({
        name: 'notifications',
        collections: ['notifications', 'users', 'projects', 'channels', 'messages'],
        read: listNotifications,
    });
}

export function useUnreadNotificationCount() {
    const query = useRecordQuery({
        name: 'unreadNotificationCount',
        collections: ['notifications'],
        read: countUnreadNotifications,
    });
    return query.data ?? 0;
}

/** Reading a notification also removes its system alert. */
export function useNotificationWrites() {
    const { push } = useServices();
    const { records, serverClock, saveWrites } = useWorkspace();

    function buildReadWrite({ id, createdAt }) {
        // A read mark never predates its notification, even if the corrected clock lags.
        const readAt = new Date(Math.max(serverClock.now(), Date.parse(createdAt))).toISOString();
        return { op: 'update', collection: 'notifications', docId: id, payload: { readAt } };
    }

    async function saveReadMarks(notifications) {
        if (notifications.length > 0) {
            await saveWrites(notifications.map(buildReadWrite));
        }
    }

    /** Marks every notification about the record `targetId` as read. */
    async function markTargetRead(targetId) {
        const notifications = (await listTargetNotifications(records, targetId)).filter(({ readAt }) => !readAt);
        await saveReadMarks(notifications);
        await Promise.all(notifications.map(({ id }) => push.dismissAlert(id)));
    }

    async function markAllRead() {
        await saveReadMarks(await listUnreadNotifications(records));
        await push.dismissAlerts();
    }

    return { markTargetRead, markAllRead };
}
