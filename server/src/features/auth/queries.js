const SESSION_IDLE_LIMIT = '90 days';

/** Runs on the pool, outside row-level security, when the organization is not yet known. */
export async function findActiveAccount(database, identifier) {
    const { rows } = await database.query(
        `SELECT id, org_id AS "orgId", password_hash AS "passwordHash",
                CASE WHEN sign_in_code_expires_at > now() THEN sign_in_code_hash END AS "signInCodeHash"
         FROM users WHERE (email = $1 OR username = $1) AND active`,
        [identifier],
    );
    return rows[0];
}

/** Runs on the pool, outside row-level security, when the organization is not yet known. */
export async function findSessionByRefreshToken(database, tokenHash) {
    const { rows } = await database.query(
        `SELECT s.org_id AS "orgId", s.user_id AS "userId", s.id AS "sessionId"
         FROM refresh_tokens t
         JOIN sessions s ON s.org_id = t.org_id AND s.id = t.session_id
         JOIN users u ON u.org_id = s.org_id AND u.id = s.user_id
         WHERE t.token_hash = $1 AND u.active AND s.refreshed_at > now() - $2::interval`,
        [tokenHash, SESSION_IDLE_LIMIT],
    );
    return rows[0];
}

export async function findActor(transaction, { sessionId }) {
    const { rows } = await transaction.query(
        `SELECT u.id, u.org_id AS "orgId", u.role, u.rights_changed_at AS "rightsChangedAt", s.id AS "sessionId",
                o.time_zone AS "timeZone", o.clock AS "organizationClock",
                (SELECT coalesce(json_agg(json_build_object('id', p.id, 'leadId', p.lead_id, 'grantedAt', m.granted_at)), '[]')
                 FROM projects p
                 LEFT JOIN project_members m ON m.org_id = p.org_id AND m.project_id = p.id AND m.user_id = u.id
                 WHERE p.org_id = u.org_id AND (u.role = 'admin' OR m.user_id IS NOT NULL)) AS projects
         FROM sessions s
         JOIN users u ON u.org_id = s.org_id AND u.id = s.user_id
         JOIN organizations o ON o.id = s.org_id
         WHERE s.org_id = $1 AND s.id = $2 AND u.active`,
        [transaction.orgId, sessionId],
    );
    return rows[0];
}

export async function insertSession(transaction, { sessionId, userId }, deviceName) {
    await transaction.query('INSERT INTO sessions (org_id, id, user_id, device_name) VALUES ($1, $2, $3, $4)', [
        transaction.orgId,
        sessionId,
        userId,
        deviceName,
    ]);
}

export async function listUserSessions(transaction, userId) {
    const { rows } = await transaction.query(
        `SELECT id, device_name AS "deviceName", created_at AS "createdAt", refreshed_at AS "lastActiveAt"
         FROM sessions WHERE org_id = $1 AND user_id = $2 AND refreshed_at > now() - $3::interval
         ORDER BY refreshed_at DESC`,
        [transaction.orgId, userId, SESSION_IDLE_LIMIT],
    );
    return rows;
}

/** Deletes all sessions of the user, and gives the device of `previousSessionId` the new session `sessionId`. */
export async function replaceUserSessions(transaction, { sessionId, userId }, previousSessionId) {
    await transaction.query(
        `WITH ended AS (DELETE FROM sessions WHERE org_id = $1 AND user_id = $2 RETURNING *)
         INSERT INTO sessions (org_id, id, user_id, device_name, push_token, created_at)
         SELECT org_id, $3, user_id, device_name, push_token, created_at FROM ended WHERE id = $4`,
        [transaction.orgId, userId, sessionId, previousSessionId],
    );
}

export async function markSessionRefreshed(transaction, sessionId) {
    await transaction.query('UPDATE sessions SET refreshed_at = now() WHERE org_id = $1 AND id = $2', [
        transaction.orgId,
        sessionId,
    ]);
}

export async function deleteSession(transaction, sessionId) {
    await transaction.query('DELETE FROM sessions WHERE org_id = $1 AND id = $2', [transaction.orgId, sessionId]);
}

export async function deleteUserSessions(transaction, userId) {
    await transaction.query('DELETE FROM sessions WHERE org_id = $1 AND user_id = $2', [transaction.orgId, userId]);
}

export async function insertRefreshToken(transaction, { sessionId, tokenHash, predecessorHash }) {
    await transaction.query(
        'INSERT INTO refresh_tokens (org_id, session_id, token_hash, predecessor_hash) VALUES ($1, $2, $3, $4)',
        [transaction.orgId, sessionId, tokenHash, predecessorHash],
    );
}

/** Keeps the used token and its successors, any of which the phone may hold. */
export async function deleteSupersededRefreshTokens(transaction, sessionId, usedTokenHash) {
    await transaction.query(
        `DELETE FROM refresh_tokens
         WHERE org_id = $1 AND session_id = $2 AND token_hash <> $3 AND predecessor_hash IS DISTINCT FROM $3`,
        [transaction.orgId, sessionId, usedTokenHash],
    );
}

export async function savePasswordHash(transaction, userId, passwordHash) {
    await transaction.query(
        `UPDATE users SET password_hash = $3, sign_in_code_hash = NULL, sign_in_code_expires_at = NULL, changed_at = $4
         WHERE org_id = $1 AND id = $2`,
        [transaction.orgId, userId, passwordHash, transaction.changedAt],
    );
}
