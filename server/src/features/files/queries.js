const MEDIA_COLUMNS_SQL = `storage_key AS "storageKey", mime_type AS "mimeType", size_bytes AS "sizeBytes", width, height`;

export async function insertMediaObject(transaction, userId, media) {
    await transaction.query(
        `INSERT INTO media_objects (org_id, uploaded_by, storage_key, mime_type, size_bytes, width, height)
         VALUES ($1, $2, $3, $4, $5, $6, $7)`,
        [transaction.orgId, userId, media.storageKey, media.mimeType, media.sizeBytes, media.width, media.height],
    );
}

export async function findMediaObject(transaction, storageKey) {
    const { rows } = await transaction.query(
        `SELECT ${MEDIA_COLUMNS_SQL}, uploaded_by AS "uploadedBy", was_attached AS "wasAttached"
         FROM media_objects WHERE org_id = $1 AND storage_key = $2`,
        [transaction.orgId, storageKey],
    );
    return rows[0];
}

export async function listMediaReferences(transaction, storageKey) {
    const { rows } = await transaction.query(
        `SELECT collection, array_agg(record_id) AS "recordIds"
         FROM media_references WHERE org_id = $1 AND storage_key = $2 GROUP BY collection`,
        [transaction.orgId, storageKey],
    );
    return rows;
}

/** References those of `storageKeys` that `userId` uploaded, and returns their media objects. */
export async function insertMediaReferences(transaction, userId, { collection, recordId, storageKeys }) {
    const { rows } = await transaction.query(
        `WITH attached AS (
             UPDATE media_objects SET was_attached = true
             WHERE org_id = $1 AND uploaded_by = $2 AND storage_key = ANY($3) RETURNING *
         ), inserted AS (
             INSERT INTO media_references (org_id, storage_key, collection, record_id)
             SELECT org_id, storage_key, $4, $5 FROM attached ON CONFLICT DO NOTHING
         )
         SELECT ${MEDIA_COLUMNS_SQL} FROM attached`,
        [transaction.orgId, userId, storageKeys, collection, recordId],
    );
    return rows;
}

export async function deleteMediaReferences(transaction, collectionName, recordIds) {
    await transaction.query(
        'DELETE FROM media_references WHERE org_id = $1 AND collection = $2 AND record_id = ANY($3)',
        [transaction.orgId, collectionName, recordIds],
    );
}

export async function deleteKeyReferences(transaction, collectionName, storageKeys) {
    await transaction.query(
        'DELETE FROM media_references WHERE org_id = $1 AND collection = $2 AND storage_key = ANY($3)',
        [transaction.orgId, collectionName, storageKeys],
    );
}
