export async function saveDeletionRequestedAt(transaction, userId, requestedAt) {
    await transaction.query(
        'UPDATE users SET changed_at = $2, deletion_requested_at = $4 WHERE org_id = $1 AND id = $3',
        [transaction.orgId, transaction.changedAt, userId, requestedAt],
    );
}

export async function getAccountState(transaction, userId) {
    const { rows } = await transaction.query(
        'SELECT id, role, active, deletion_requested_at AS "deletionRequestedAt" FROM users WHERE org_id = $1 AND id = $2',
        [transaction.orgId, userId],
    );
    return rows[0];
}

/** Runs on the pool, because the job serves every organization. */
export async function listOpenRequests(pool) {
    const { rows } = await pool.query(
        `SELECT org_id AS "orgId", id AS "userId", deletion_requested_at AS "requestedAt"
         FROM users WHERE deletion_requested_at IS NOT NULL ORDER BY deletion_requested_at`,
    );
    return rows;
}

export async function clearUserFields(transaction, userId, displayName) {
    await transaction.query(
        `UPDATE users
         SET changed_at = $2, display_name = $4, role = 'worker', active = false, email = NULL, username = NULL,
             personnel_number = NULL, locale = NULL, password_hash = NULL, sign_in_code_hash = NULL,
             sign_in_code_expires_at = NULL, deletion_requested_at = NULL
         WHERE org_id = $1 AND id = $3`,
        [transaction.orgId, transaction.changedAt, userId, displayName],
    );
}

export async function deleteOwnNotifications(transaction, userId) {
    await transaction.query('DELETE FROM notifications WHERE org_id = $1 AND user_id = $2', [
        transaction.orgId,
        userId,
    ]);
}

export async function deleteNotificationsAboutUser(transaction, userId) {
    const { rows } = await transaction.query(
        `DELETE FROM notifications WHERE org_id = $1 AND target_collection = 'users' AND target_id = $2
         RETURNING id, user_id AS "userId"`,
        [transaction.orgId, userId],
    );
    return rows;
}
