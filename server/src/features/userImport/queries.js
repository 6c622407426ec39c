import { SIGN_IN_CODE_LIFETIME } from '../users/queries.js';

/** Runs on the pool, because identifiers are unique across all organizations. */
export async function listTakenIdentifiers(pool, identifiers) {
    const { rows } = await pool.query(
        `SELECT email AS identifier FROM users WHERE email = ANY($1)
         UNION ALL
         SELECT username FROM users WHERE username = ANY($1)`,
        [identifiers],
    );
    return rows.map(({ identifier }) => identifier);
}

/** One statement keeps the organization's lock short. It skips a user whose identifier is taken. */
export async function insertUsers(transaction, users) {
    await transaction.query(
        `INSERT INTO users (org_id, changed_at, id, display_name, email, username, personnel_number, role,
                            sign_in_code_hash, sign_in_code_expires_at)
         SELECT $1, $2, id, "displayName", email, username, "personnelNumber", role, "codeHash", now() + $4::interval
         FROM json_to_recordset($3) AS imported (
             id uuid, "displayName" text, email text, username text, "personnelNumber" text, role text, "codeHash" text)
         ON CONFLICT DO NOTHING`,
        [transaction.orgId, transaction.changedAt, JSON.stringify(users), SIGN_IN_CODE_LIFETIME],
    );
}
