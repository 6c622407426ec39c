import { describeNotification } from '../i18n/notificationText';
import { listUnreadNotificationsSince } from '../storage/queries/notifications';

const MAX_SEPARATE_ALERTS = 2;
// A burst lasts until no notification has arrived for this long.
const BURST_GAP_MS = 60_000;

async function buildAlert(t, records, notification) {
    const actor = await records.findRecord('users', notification.params.actorId);
    return { id: notification.id, target: notification.target, ...describeNotification(t, notification, actor) };
}

function buildSummaryAlert(t, { count, isSilent }) {
    return {
        id: 'summary',
        target: null,
        title: t('notifications.summaryTitle', { count }),
        body: t('notifications.summaryBody'),
        isSilent,
    };
}

/** Returns each unread notification once. The first pull brings the history, which is not news. */
async function takeNewNotifications(records) {
    const alertedUntil = await records.getSetting('alertedUntil');
    const { since } = records.getPullState();
    if (alertedUntil === since) {
        return [];
    }
    const notifications = alertedUntil ? await listUnreadNotificationsSince(records, alertedUntil) : [];
    await records.saveSetting('alertedUntil', since);
    return notifications;
}

/** Adds `notifications` to the current burst, and returns the ids that it held before. */
async function extendBurst(records, notifications, time) {
    const burst = await records.getSetting('alertBurst');
    const earlierIds = burst && Math.abs(time - burst.extendedAt) < BURST_GAP_MS ? burst.ids : [];
    const ids = [...earlierIds, ...notifications.map(({ id }) => id)];
    await records.saveSetting('alertBurst', { ids, extendedAt: time });
    return earlierIds;
}

/** Raises a system alert, once, for the notifications that pulls have brought. A burst becomes one alert. */
export async function presentNewAlerts({ push, clock }, { records, t }) {
    const notifications = await takeNewNotifications(records);
    if (notifications.length === 0) {
        return;
    }
    const earlierIds = await extendBurst(records, notifications, clock.now());
    const count = earlierIds.length + notifications.length;
    if (count > MAX_SEPARATE_ALERTS) {
        await Promise.all(earlierIds.slice(0, MAX_SEPARATE_ALERTS).map((id) => push.dismissAlert(id)));
        await push.presentAlert(buildSummaryAlert(t, { count, isSilent: earlierIds.length > 0 }));
        return;
    }
    for (const notification of notifications) {
        await push.presentAlert(await buildAlert(t, records, notification));
    }
}
