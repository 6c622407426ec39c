const NOTIFICATIONS_SQL = `
    SELECT n.id, n.org_id AS "orgId", n.user_id AS "userId", n.project_id AS "projectId", n.type, n.params,
           json_build_object('collection', n.target_collection, 'id', n.target_id) AS target,
           n.created_at AS "createdAt", n.read_at AS "readAt", n.changed_at AS "updatedAt"
    FROM notifications n`;

export const VISIBLE_NOTIFICATIONS_SQL = `
    ${NOTIFICATIONS_SQL}, actor
    WHERE n.org_id = actor.org_id AND n.user_id = actor.id
      AND (n.project_id IS NULL OR n.project_id = ANY(actor.project_ids))`;

/** Skips users who are disabled or cannot see the project. A chat notification replaces that channel's last one. */
export async function insertNotifications(transaction, userIds, { type, projectId, params, target }) {
    await transaction.query(
        `INSERT INTO notifications (org_id, changed_at, created_at, user_id, project_id, type, params,
                                    target_collection, target_id)
         SELECT u.org_id, $2, $2, u.id, $4::uuid, $5, $6, $7, $8
         FROM users u
         WHERE u.org_id = $1 AND u.id = ANY($3) AND u.active
           AND ($4::uuid IS NULL OR u.role = 'admin' OR EXISTS (
               SELECT FROM project_members m WHERE m.org_id = u.org_id AND m.project_id = $4 AND m.user_id = u.id))
         ON CONFLICT (org_id, target_id, user_id) WHERE type = 'chat_message'
         DO UPDATE SET changed_at = $2, created_at = $2, params = $6, read_at = NULL`,
        [transaction.orgId, transaction.changedAt, userIds, projectId, type, params, target.collection, target.id],
    );
}

export async function listCreatedNotifications(transaction, userIds, { createdAt, targetId }) {
    const { rows } = await transaction.query(
        `${NOTIFICATIONS_SQL}
         WHERE n.org_id = $1 AND n.user_id = ANY($2) AND n.changed_at = $3 AND n.created_at = $3 AND n.target_id = $4`,
        [transaction.orgId, userIds, createdAt, targetId],
    );
    return rows;
}

export async function saveNotification(transaction, { id, readAt }) {
    await transaction.query('UPDATE notifications SET changed_at = $2, read_at = $4 WHERE org_id = $1 AND id = $3', [
        transaction.orgId,
        transaction.changedAt,
        id,
        readAt,
    ]);
}

export async function markChatNotificationRead(transaction, userId, channelId) {
    await transaction.query(
        `UPDATE notifications SET changed_at = $2, read_at = $2
         WHERE org_id = $1 AND type = 'chat_message' AND user_id = $3 AND target_id = $4 AND read_at IS NULL`,
        [transaction.orgId, transaction.changedAt, userId, channelId],
    );
}

export async function deleteProjectNotifications(transaction, projectId, userIds) {
    const { rows } = await transaction.query(
        `DELETE FROM notifications WHERE org_id = $1 AND project_id = $2 AND user_id = ANY($3)
         RETURNING id, user_id AS "userId"`,
        [transaction.orgId, projectId, userIds],
    );
    return rows;
}
