export const VISIBLE_MESSAGES_SQL = `
    SELECT m.id, m.org_id AS "orgId", m.channel_id AS "channelId", m.project_id AS "projectId",
           m.sender_id AS "senderId", m.text, m.attachment, m.id AS "clientId", m.sent_at AS "sentAt",
           m.changed_at AS "updatedAt"
    FROM messages m, actor
    WHERE m.org_id = actor.org_id AND (m.project_id IS NULL OR m.project_id = ANY(actor.project_ids))`;

/** `sent_at` rises strictly within a channel, so it orders the messages of one batch too. */
export async function insertMessage(transaction, { id, channelId, projectId, senderId, text, attachment }) {
    await transaction.query(
        `INSERT INTO messages (org_id, changed_at, id, channel_id, project_id, sender_id, text, attachment, sent_at)
         SELECT $1, $2, $3, $4, $5, $6, $7, $8, greatest($2, max(sent_at) + interval '1 millisecond')
         FROM messages WHERE org_id = $1 AND channel_id = $4`,
        [transaction.orgId, transaction.changedAt, id, channelId, projectId, senderId, text, attachment],
    );
}

export async function hasSentMessage(transaction, senderId, id) {
    const { rowCount } = await transaction.query(
        'SELECT FROM messages WHERE org_id = $1 AND sender_id = $2 AND id = $3',
        [transaction.orgId, senderId, id],
    );
    return rowCount > 0;
}

export async function findLatestSentAt(transaction, channelId) {
    const { rows } = await transaction.query(
        'SELECT max(sent_at) AS "sentAt" FROM messages WHERE org_id = $1 AND channel_id = $2',
        [transaction.orgId, channelId],
    );
    return rows[0].sentAt;
}

export async function deleteMessage(transaction, id) {
    await transaction.query('DELETE FROM messages WHERE org_id = $1 AND id = $2', [transaction.orgId, id]);
}

export async function deleteSenderMessages(transaction, senderId) {
    const { rows } = await transaction.query(
        'DELETE FROM messages WHERE org_id = $1 AND sender_id = $2 RETURNING id, project_id AS "projectId"',
        [transaction.orgId, senderId],
    );
    return rows;
}
