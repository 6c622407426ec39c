import { getLocalDate, getLocalTime } from '@chalkline/domain/dates';
import { joinDetails } from '../utils/text';
import { localizeUser } from './userName';

function describeMessage(t, message) {
    if (!message) {
        return t('notifications.deletedMessage');
    }
    const { text, attachment } = message;
    return joinDetails([
        attachment && t(`notifications.attachments.${attachment.kind}`, { name: attachment.name }),
        text,
    ]);
}

// An alert can stay on the lock screen for days, so it never says "Today" or "Tomorrow".
function describeStart({ formatDate }, timeZone, startsAt) {
    return {
        date: formatDate(getLocalDate(startsAt, timeZone), 'weekdayDayMonth'),
        time: getLocalTime(startsAt, timeZone),
    };
}

/** Returns the `{ title, body }` of a notification that has its related records (see storage/queries/notifications). */
export function describeNotification({ t, formatters, timeZone }, { type, params, actor, channel, message }) {
    const replace = {
        ...params,
        ...(params.startsAt && describeStart(formatters, timeZone, params.startsAt)),
        actor: actor ? localizeUser(t, actor).displayName : t('common.someone'),
        requestType: params.requestType && t(`timeRequests.types.${params.requestType}`),
        channel: channel?.name ?? t('common.tabs.Chat'),
        message: params.messageId && describeMessage(t, message),
    };
    return {
        title: t(`notifications.types.${type}.title`, { replace }),
        body: t(`notifications.types.${type}.body`, { replace }),
    };
}
