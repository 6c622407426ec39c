export const VISIBLE_CHANNEL_STATES_SQL = `
    SELECT s.channel_id AS id, s.org_id AS "orgId", s.user_id AS "userId", s.project_id AS "projectId",
           s.last_read_at AS "lastReadAt", s.muted, s.changed_at AS "updatedAt"
    FROM channel_states s, actor
    WHERE s.org_id = actor.org_id AND s.user_id = actor.id
      AND (s.project_id IS NULL OR s.project_id = ANY(actor.project_ids))`;

/** `lastReadAt` only advances, so a late write from another phone marks nothing unread. Returns the stored value. */
export async function saveChannelState(transaction, userId, channel, { lastReadAt, muted }) {
    const { rows } = await transaction.query(
        `INSERT INTO channel_states AS s (org_id, changed_at, user_id, channel_id, project_id, last_read_at, muted)
         VALUES ($1, $2, $3, $4, $5, $6, coalesce($7, false))
         ON CONFLICT (org_id, user_id, channel_id) DO UPDATE
         SET changed_at = $2, last_read_at = greatest(s.last_read_at, $6), muted = coalesce($7, s.muted)
         RETURNING last_read_at AS "lastReadAt"`,
        [transaction.orgId, transaction.changedAt, userId, channel.id, channel.projectId, lastReadAt, muted],
    );
    return rows[0].lastReadAt;
}

/** Deletes the states of `userIds` in the channel `channelId`, or in every channel if that is null. */
export async function deleteChannelStates(transaction, userIds, channelId) {
    const { rows } = await transaction.query(
        `DELETE FROM channel_states WHERE org_id = $1 AND user_id = ANY($2) AND channel_id = coalesce($3, channel_id)
         RETURNING channel_id AS id, user_id AS "userId"`,
        [transaction.orgId, userIds, channelId],
    );
    return rows;
}
