import { getLocalDate } from '@chalkline/domain/dates';

const MAX_GROUP_GAP_MS = 5 * 60_000;

function continuesGroup(previousMessage, message) {
    return (
        previousMessage?.senderId === message.senderId &&
        Math.abs(Date.parse(message.sentAt) - Date.parse(previousMessage.sentAt)) <= MAX_GROUP_GAP_MS
    );
}

/**
 * Builds one list row per message. A date pill is part of its message's row, and the first row is compared with
 * `precedingMessage`, so loading older messages changes the height of no row.
 */
export function buildMessageRows({ messages, precedingMessage, anchor }, timeZone) {
    const rows = [];
    let previousMessage = precedingMessage;
    let latestDate = precedingMessage ? getLocalDate(precedingMessage.sentAt, timeZone) : '';
    for (const message of messages) {
        const date = getLocalDate(message.sentAt, timeZone);
        // An unsent message can be older than the sent ones above it.
        const startsDay = date > latestDate;
        const anchorKind = message.id === anchor.messageId ? anchor.kind : null;
        rows.push({
            message,
            pillDate: startsDay ? date : null,
            isFirstUnread: anchorKind === 'unread',
            isHit: anchorKind === 'hit',
            startsGroup: startsDay || anchorKind === 'unread' || !continuesGroup(previousMessage, message),
        });
        previousMessage = message;
        latestDate = startsDay ? date : latestDate;
    }
    return rows.map((row, index) => ({ ...row, endsGroup: rows[index + 1]?.startsGroup ?? true }));
}
