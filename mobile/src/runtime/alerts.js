import { createFormatters } from '../i18n/formatters';
import { describeNotification } from '../i18n/notificationText';
import { listUnreadNotificationsSince } from '../storage/queries/notifications';

const MAX_SEPARATE_ALERTS = 2;
// A burst lasts until no notification has arrived for this long.
const BURST_GAP_MS = 60_000;

/** Words `notification` for the system, with its times in `timeZone`. */
export function buildAlert({ t, timeZone, getNow }, notification) {
    // Any lookup reports the language that `t` currently uses.
    const language = t('common.appName', { returnDetails: true }).usedLng;
    const formatters = createFormatters({ t, language, timeZone, getNow });
    const { id, target } = notification;
    return { id, target, ...describeNotification({ t, formatters, timeZone }, notification) };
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

/** Adds `alerts` to the current burst, and returns the ids that it held before. */
async function extendBurst(records, alerts, time) {
    const burst = await records.getSetting('alertBurst');
    const earlierIds = burst && Math.abs(time - burst.extendedAt) < BURST_GAP_MS ? burst.ids : [];
    const ids = [...earlierIds, ...alerts.map(({ id }) => id)];
    await records.saveSetting('alertBurst', { ids, extendedAt: time });
    return earlierIds;
}

/** Presents `alerts` one by one, or as one summary once their burst is too long. */
async function presentBurst({ push, clock }, { records, t }, alerts) {
    const earlierIds = await extendBurst(records, alerts, clock.now());
    const count = earlierIds.length + alerts.length;
    if (count > MAX_SEPARATE_ALERTS) {
        await Promise.all(earlierIds.slice(0, MAX_SEPARATE_ALERTS).map((id) => push.dismissAlert(id)));
        await push.presentAlert(buildSummaryAlert(t, { count, isSilent: earlierIds.length > 0 }));
        return;
    }
    for (const alert of alerts) {
        await push.presentAlert(alert);
    }
}

async function isChannelSilent({ records, syncStore }, channelId) {
    const { isForeground, openChannelId } = syncStore.getState();
    // The server skips muted channels too, but knows nothing of a mute that is still in the Outbox.
    const isMuted = Boolean((await records.findRecord('channelStates', channelId))?.muted);
    return isMuted || (isForeground && openChannelId === channelId);
}

/** Raises a system alert, once, for the notifications that pulls have brought. */
export async function presentNewAlerts(services, context) {
    const { records, profileStore, t } = context;
    const { timeZone } = profileStore.getState().organization;
    const burstAlerts = [];
    for (const notification of await takeNewNotifications(records)) {
        const alert = buildAlert({ t, timeZone, getNow: services.clock.now }, notification);
        if (notification.type !== 'chat_message') {
            burstAlerts.push(alert);
        } else if (notification.message && !(await isChannelSilent(context, notification.target.id))) {
            // A channel's notification keeps its id, so this alert replaces the channel's previous one.
            await services.push.presentAlert(alert);
        }
    }
    if (burstAlerts.length > 0) {
        await presentBurst(services, context, burstAlerts);
    }
}
