import { matchesSearch } from '@chalkline/domain/search';

const SEARCH_BATCH_SIZE = 1000;
const MAX_TIMESTAMP = '9999';

export const MESSAGE_INDEXES = [
    `CREATE INDEX IF NOT EXISTS messages_by_channel ON stored_records (collection, data ->> 'channelId', data ->> 'sentAt')
     WHERE collection = 'messages'`,
];

// The server's `sentAt` is unique within a channel, so it serves as the cursor.
const SENT_MESSAGES_SQL = `WHERE collection = 'messages' AND data ->> 'channelId' = ? AND pending_op IS NOT 'create'`;

function listMessagesUntil(records, { channelId, sentAt, limit }) {
    return records.selectRecords(
        `${SENT_MESSAGES_SQL} AND data ->> 'sentAt' <= ? ORDER BY data ->> 'sentAt' DESC LIMIT ?`,
        [channelId, sentAt, limit],
    );
}

function listMessagesAfter(records, { channelId, sentAt, limit }) {
    return records.selectRecords(`${SENT_MESSAGES_SQL} AND data ->> 'sentAt' > ? ORDER BY data ->> 'sentAt' LIMIT ?`, [
        channelId,
        sentAt,
        limit,
    ]);
}

// The unary plus makes SQLite use the index of unsent records instead of scanning the channel.
function listUnsentMessages(records, channelId) {
    return records.selectRecords(
        `WHERE sync_state IN ('pending', 'failed') AND pending_op = 'create'
           AND +collection = 'messages' AND data ->> 'channelId' = ?
         ORDER BY data ->> 'sentAt'`,
        [channelId],
    );
}

/** An anchor is the message that a thread starts at. `kind` is 'unread', 'hit' or 'latest'. */
function buildAnchor(kind, message) {
    return { kind, messageId: message?.id ?? null, sentAt: message?.sentAt ?? '' };
}

export async function findLatestAnchor(records, { channelId }) {
    const [message] = await listMessagesUntil(records, { channelId, sentAt: MAX_TIMESTAMP, limit: 1 });
    return buildAnchor('latest', message);
}

/** Falls back to the latest message when none is unread. */
export async function findUnreadAnchor(records, { channelId, userId, lastReadAt }) {
    const [message] = await records.selectRecords(
        `${SENT_MESSAGES_SQL} AND data ->> 'sentAt' > ? AND data ->> 'senderId' <> ? ORDER BY data ->> 'sentAt' LIMIT 1`,
        [channelId, lastReadAt ?? '', userId],
    );
    return message ? buildAnchor('unread', message) : findLatestAnchor(records, { channelId });
}

/** Falls back to the latest message when `messageId` is not in the channel. */
export async function findHitAnchor(records, { channelId, messageId }) {
    const message = await records.findRecord('messages', messageId);
    return message?.channelId === channelId ? buildAnchor('hit', message) : findLatestAnchor(records, { channelId });
}

/**
 * Reads `olderLimit` messages up to `anchor` and `newerLimit` after it, oldest first. Unsent messages follow the
 * channel's last one. `precedingMessage` is the one before `messages`, or null at the start of the channel.
 */
export async function readMessageRange(records, { channelId, anchor, olderLimit, newerLimit }) {
    const { sentAt } = anchor;
    const [older, newer, unsent] = await Promise.all([
        listMessagesUntil(records, { channelId, sentAt, limit: olderLimit + 1 }),
        listMessagesAfter(records, { channelId, sentAt, limit: newerLimit + 1 }),
        listUnsentMessages(records, channelId),
    ]);
    const hasNewer = newer.length > newerLimit;
    return {
        anchor,
        messages: [...older.slice(0, olderLimit).reverse(), ...newer.slice(0, newerLimit), ...(hasNewer ? [] : unsent)],
        precedingMessage: older[olderLimit] ?? null,
        newerCount: newer.length,
        hasNewer,
    };
}

/** Lists the newest `limit` sent messages whose text or file name matches. SQLite cannot ignore accents. */
export async function searchMessages(records, { channelId, searchText, limit }) {
    const matchingIds = [];
    let cursor = MAX_TIMESTAMP;
    while (cursor && matchingIds.length < limit) {
        const rows = await records.selectRows(
            `SELECT id, data ->> 'sentAt' AS sentAt, data ->> 'text' AS text, data ->> '$.attachment.name' AS name
             FROM records ${SENT_MESSAGES_SQL} AND data ->> 'sentAt' < ? ORDER BY data ->> 'sentAt' DESC LIMIT ?`,
            [channelId, cursor, SEARCH_BATCH_SIZE],
        );
        matchingIds.push(
            ...rows.filter(({ text, name }) => matchesSearch(searchText, [text, name])).map(({ id }) => id),
        );
        cursor = rows[SEARCH_BATCH_SIZE - 1]?.sentAt;
    }
    return records.listRecordsById('messages', matchingIds.slice(0, limit));
}
