/** Runs on the pool: the organization does not exist yet, so there is no row to lock. */
export async function insertOrganizationWithAdmin(pool, { name, timeZone, adminName, adminEmail }) {
    const { rows } = await pool.query(
        `WITH organization AS (
             INSERT INTO organizations (id, name, time_zone) VALUES (gen_random_uuid(), $1, $2) RETURNING id, clock
         )
         INSERT INTO users (org_id, id, display_name, email, role, changed_at)
         SELECT id, gen_random_uuid(), $3, $4, 'admin', clock FROM organization
         RETURNING org_id AS "orgId", id AS "adminId"`,
        [name, timeZone, adminName, adminEmail],
    );
    return rows[0];
}

export async function getOrganization(transaction) {
    const { rows } = await transaction.query(
        'SELECT id, name, time_zone AS "timeZone", created_at AS "createdAt" FROM organizations WHERE id = $1',
        [transaction.orgId],
    );
    return rows[0];
}

export async function saveOrganization(transaction, { name, timeZone }) {
    await transaction.query(
        `UPDATE organizations SET changed_at = $2, name = coalesce($3, name), time_zone = coalesce($4, time_zone)
         WHERE id = $1`,
        [transaction.orgId, transaction.changedAt, name, timeZone],
    );
}
