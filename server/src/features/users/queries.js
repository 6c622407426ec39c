export const SIGN_IN_CODE_LIFETIME = '7 days';

// `private` holds the fields that only the user and admins can see; it is null for everyone else.
export const VISIBLE_USERS_SQL = `
    SELECT u.id, u.display_name AS "displayName", u.role, u.active, u.changed_at AS "updatedAt",
           CASE WHEN actor.is_admin OR u.id = actor.id THEN json_build_object(
               'orgId', u.org_id, 'email', u.email, 'username', u.username, 'personnelNumber', u.personnel_number,
               'locale', u.locale, 'hasPassword', u.password_hash IS NOT NULL,
               'deletionRequestedAt', to_char(u.deletion_requested_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
           ) END AS private
    FROM users u, actor
    WHERE u.org_id = actor.org_id`;

function getUserValues(transaction, user) {
    return [
        transaction.orgId,
        transaction.changedAt,
        user.id,
        user.displayName,
        user.email,
        user.username,
        user.personnelNumber,
        user.role,
    ];
}

export async function insertUser(transaction, user) {
    await transaction.query(
        `INSERT INTO users (org_id, changed_at, id, display_name, email, username, personnel_number, role)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
        getUserValues(transaction, user),
    );
}

export async function saveUser(transaction, user) {
    await transaction.query(
        `UPDATE users
         SET changed_at = $2, display_name = $4, email = $5, username = $6, personnel_number = $7, role = $8, active = $9
         WHERE org_id = $1 AND id = $3`,
        [...getUserValues(transaction, user), user.active],
    );
}

export async function listActiveAdmins(transaction) {
    const { rows } = await transaction.query(
        `SELECT id, role, active FROM users WHERE org_id = $1 AND role = 'admin' AND active ORDER BY display_name, id`,
        [transaction.orgId],
    );
    return rows;
}

/** Makes `successorId` the lead, and a member, of every project that `leadId` leads. */
export async function reassignLedProjects(transaction, leadId, successorId) {
    await transaction.query(
        `WITH reassigned AS (
             UPDATE projects SET changed_at = $2, lead_id = $4 WHERE org_id = $1 AND lead_id = $3 RETURNING id
         )
         INSERT INTO project_members (org_id, granted_at, project_id, user_id) SELECT $1, $2, id, $4 FROM reassigned
         ON CONFLICT DO NOTHING`,
        [transaction.orgId, transaction.changedAt, leadId, successorId],
    );
}

export async function saveSignInCodeHash(transaction, userId, codeHash) {
    await transaction.query(
        `UPDATE users SET sign_in_code_hash = $3, sign_in_code_expires_at = now() + $4::interval
         WHERE org_id = $1 AND id = $2`,
        [transaction.orgId, userId, codeHash, SIGN_IN_CODE_LIFETIME],
    );
}

/** Makes the next pull of each of these users a reset. */
export async function markRightsChanged(transaction, userIds) {
    await transaction.query('UPDATE users SET rights_changed_at = $2 WHERE org_id = $1 AND id = ANY($3)', [
        transaction.orgId,
        transaction.changedAt,
        userIds,
    ]);
}

/** For an operator command, outside row-level security. */
export async function listUserIdsByOrganization(pool) {
    const { rows } = await pool.query(
        'SELECT org_id AS "orgId", array_agg(id) AS "userIds" FROM users GROUP BY org_id',
    );
    return rows;
}
