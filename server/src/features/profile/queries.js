export async function listPushTokens(transaction, userId) {
    const { rows } = await transaction.query(
        'SELECT DISTINCT push_token FROM sessions WHERE org_id = $1 AND user_id = $2 AND push_token IS NOT NULL',
        [transaction.orgId, userId],
    );
    return rows.map((row) => row.push_token);
}

export async function savePushToken(transaction, sessionId, pushToken) {
    await transaction.query('UPDATE sessions SET push_token = $3 WHERE org_id = $1 AND id = $2', [
        transaction.orgId,
        sessionId,
        pushToken,
    ]);
}

/** Runs on the pool, because the phone's previous user can belong to another organization. */
export async function removePushTokenFromOtherSessions(pool, sessionId, pushToken) {
    await pool.query('UPDATE sessions SET push_token = NULL WHERE push_token = $2 AND id <> $1', [
        sessionId,
        pushToken,
    ]);
}

export async function saveProfile(transaction, userId, { displayName, locale }) {
    await transaction.query(
        `UPDATE users SET changed_at = $2, display_name = coalesce($4, display_name), locale = coalesce($5, locale)
         WHERE org_id = $1 AND id = $3`,
        [transaction.orgId, transaction.changedAt, userId, displayName, locale],
    );
}

export async function getCredentials(transaction, userId) {
    const { rows } = await transaction.query(
        'SELECT email, username, password_hash AS "passwordHash" FROM users WHERE org_id = $1 AND id = $2',
        [transaction.orgId, userId],
    );
    return rows[0];
}
