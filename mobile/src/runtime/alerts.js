import { describeNotification } from '../i18n/notificationText';
import { listUnreadNotificationsSince } from '../storage/queries/notifications';

const MAX_SEPARATE_ALERTS = 2;

async function buildAlert(t, records, notification) {
    const actor = await records.findRecord('users', notification.params.actorId);
    return { id: notification.id, target: notification.target, ...describeNotification(t, notification, actor) };
}

function buildSummaryAlert(t, notifications) {
    return {
        id: 'summary',
        target: null,
        title: t('notifications.summaryTitle', { count: notifications.length }),
        body: t('notifications.summaryBody'),
    };
}

/** Raises a system alert, once, for the notifications that pulls have brought. A burst becomes one alert. */
export async function presentNewAlerts({ push, records, t }) {
    const alertedUntil = await records.getSetting('alertedUntil');
    const { since } = records.getPullState();
    if (alertedUntil === since) {
        return;
    }
    // The first pull brings the history, which is not news.
    const notifications = alertedUntil ? await listUnreadNotificationsSince(records, alertedUntil) : [];
    await records.saveSetting('alertedUntil', since);
    if (notifications.length > MAX_SEPARATE_ALERTS) {
        await push.presentAlert(buildSummaryAlert(t, notifications));
        return;
    }
    for (const notification of notifications) {
        await push.presentAlert(await buildAlert(t, records, notification));
    }
}
