const UNATTACHED_LIFETIME = '7 days';

const IS_UNREFERENCED_SQL = `NOT EXISTS (
    SELECT FROM media_references r WHERE r.org_id = m.org_id AND r.storage_key = m.storage_key)`;

/** The job's scan, which runs outside row-level security. */
export async function listOrganizationsWithUnusedMedia(pool) {
    const { rows } = await pool.query(
        `SELECT DISTINCT org_id FROM media_objects m
         WHERE (m.was_attached OR m.created_at < now() - $1::interval) AND ${IS_UNREFERENCED_SQL}`,
        [UNATTACHED_LIFETIME],
    );
    return rows.map((row) => row.org_id);
}

/** Queues the media that records have released, expired unattached uploads, and those of `uploaderId` at any age. */
export async function queueMediaDeletions(transaction, uploaderId = null) {
    await transaction.query(
        `WITH deleted AS (
             DELETE FROM media_objects m
             WHERE m.org_id = $1 AND (m.was_attached OR m.created_at < now() - $2::interval OR m.uploaded_by = $3)
               AND ${IS_UNREFERENCED_SQL}
             RETURNING m.org_id, m.storage_key
         )
         INSERT INTO media_deletions (org_id, storage_key) SELECT org_id, storage_key FROM deleted`,
        [transaction.orgId, UNATTACHED_LIFETIME, uploaderId],
    );
}

/** Runs on the pool. Without `orgId`, it lists the entries of every organization. */
export async function listMediaDeletions(pool, orgId = null) {
    const { rows } = await pool.query(
        `SELECT org_id AS "orgId", storage_key AS "storageKey"
         FROM media_deletions WHERE $1::uuid IS NULL OR org_id = $1`,
        [orgId],
    );
    return rows;
}

export async function completeMediaDeletion(pool, { orgId, storageKey }) {
    await pool.query('DELETE FROM media_deletions WHERE org_id = $1 AND storage_key = $2', [orgId, storageKey]);
}
