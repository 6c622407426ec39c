/** Counting stops here in each channel, so a long unread history costs no more than a short one. */
const MAX_UNREAD_COUNT = 100;

// A project stands in for its channel, so one that was created or renamed offline has its chat at once.
// A pending read mark never hides a later one from another phone.
const CHANNELS_SQL = `
    SELECT source.id, source.project_id, source.data, state.data ->> 'muted' IS TRUE AS muted,
           max(coalesce(state.data ->> 'lastReadAt', ''), coalesce(state.server_data ->> 'lastReadAt', '')) AS last_read_at
    FROM (
        SELECT id, project_id, data FROM records WHERE collection = 'projects'
        UNION ALL
        SELECT id, project_id, data FROM records WHERE collection = 'channels' AND project_id IS NULL
    ) source
    LEFT JOIN stored_records state ON state.collection = 'channelStates' AND state.id = source.id`;

// The unary plus removes the column's affinity, which would rule out the expression index.
const CHANNEL_MESSAGES_SQL = `FROM records WHERE collection = 'messages' AND data ->> 'channelId' = +channel.id`;

const UNREAD_COUNT_SQL = `
    SELECT count(*) FROM (
        SELECT 1 ${CHANNEL_MESSAGES_SQL} AND data ->> 'sentAt' > +channel.last_read_at AND data ->> 'senderId' <> ?
        LIMIT ${MAX_UNREAD_COUNT}
    )`;

const LAST_MESSAGE_SQL = `
    SELECT json_set(data, '$.syncState', sync_state) ${CHANNEL_MESSAGES_SQL} ORDER BY data ->> 'sentAt' DESC LIMIT 1`;

function toChannel(row) {
    const { name, memberIds, coverPhotoId = null } = JSON.parse(row.data);
    return {
        id: row.id,
        projectId: row.project_id,
        name,
        memberIds,
        coverPhotoId,
        muted: Boolean(row.muted),
        lastReadAt: row.last_read_at || null,
    };
}

function compareChannels(first, second) {
    const getLastTime = ({ lastMessage }) => (lastMessage ? Date.parse(lastMessage.sentAt) : 0);
    return (
        Number(first.projectId !== null) - Number(second.projectId !== null) ||
        getLastTime(second) - getLastTime(first) ||
        first.name.localeCompare(second.name)
    );
}

export async function findChannel(records, { channelId }) {
    const [row] = await records.selectRows(`${CHANNELS_SQL} WHERE source.id = ?`, [channelId]);
    return row ? toChannel(row) : null;
}

/** Lists the organization's channel, then the others by their `lastMessage`. Each has its `unreadCount`. */
export async function listChannels(records, { userId }) {
    const rows = await records.selectRows(
        `SELECT *, (${UNREAD_COUNT_SQL}) AS unread_count, (${LAST_MESSAGE_SQL}) AS last_message
         FROM (${CHANNELS_SQL}) channel`,
        [userId],
    );
    return rows
        .map((row) => ({ ...toChannel(row), unreadCount: row.unread_count, lastMessage: JSON.parse(row.last_message) }))
        .sort(compareChannels);
}

/** Omits muted channels. */
export async function countUnreadMessages(records, { userId }) {
    const [{ total }] = await records.selectRows(
        `SELECT coalesce(sum((${UNREAD_COUNT_SQL})), 0) AS total FROM (${CHANNELS_SQL}) channel WHERE NOT muted`,
        [userId],
    );
    return total;
}
