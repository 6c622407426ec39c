export const VISIBLE_FILE_ITEMS_SQL = `
    SELECT f.id, f.org_id AS "orgId", f.project_id AS "projectId", f.kind, f.name, f.storage_key AS "storageKey",
           f.mime_type AS "mimeType", f.size_bytes AS "sizeBytes", f.width, f.height, f.note_text AS "noteText",
           f.annotations, f.captured_at AS "capturedAt", f.created_by AS "createdBy", f.created_at AS "createdAt",
           f.changed_at AS "updatedAt"
    FROM file_items f, actor
    WHERE f.org_id = actor.org_id AND f.project_id = ANY(actor.project_ids)`;

export async function insertFileItem(transaction, item) {
    await transaction.query(
        `INSERT INTO file_items (org_id, changed_at, id, project_id, kind, name, storage_key, mime_type, size_bytes,
                                 width, height, note_text, annotations, captured_at, created_by, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)`,
        [
            transaction.orgId,
            transaction.changedAt,
            item.id,
            item.projectId,
            item.kind,
            item.name,
            item.storageKey,
            item.mimeType,
            item.sizeBytes,
            item.width,
            item.height,
            item.noteText,
            JSON.stringify(item.annotations ?? []),
            item.capturedAt,
            item.createdBy,
            item.createdAt,
        ],
    );
}

export async function saveFileItem(transaction, item) {
    await transaction.query(
        `UPDATE file_items SET changed_at = $2, name = $4, note_text = $5, size_bytes = $6, annotations = $7
         WHERE org_id = $1 AND id = $3`,
        [
            transaction.orgId,
            transaction.changedAt,
            item.id,
            item.name,
            item.noteText,
            item.sizeBytes,
            JSON.stringify(item.annotations),
        ],
    );
}

export async function deleteFileItem(transaction, id) {
    await transaction.query('DELETE FROM file_items WHERE org_id = $1 AND id = $2', [transaction.orgId, id]);
}

export async function countProjectPhotos(transaction, projectId, ids) {
    const { rows } = await transaction.query(
        `SELECT count(*) FROM file_items WHERE org_id = $1 AND project_id = $2 AND id = ANY($3) AND kind = 'photo'`,
        [transaction.orgId, projectId, ids],
    );
    return rows[0].count;
}

export async function isUsedByDefect(transaction, { id, projectId }) {
    const { rowCount } = await transaction.query(
        `SELECT FROM defects WHERE org_id = $1 AND project_id = $2 AND $3 = ANY(photo_ids)
         UNION ALL
         SELECT FROM defect_events WHERE org_id = $1 AND project_id = $2 AND photo_ids <> '{}' AND $3 = ANY(photo_ids)
         LIMIT 1`,
        [transaction.orgId, projectId, id],
    );
    return rowCount > 0;
}
