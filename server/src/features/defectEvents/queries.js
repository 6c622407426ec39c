export const VISIBLE_DEFECT_EVENTS_SQL = `
    SELECT e.id, e.org_id AS "orgId", e.project_id AS "projectId", e.defect_id AS "defectId", e.user_id AS "userId",
           e.type, e.text, e.photo_ids AS "photoIds", e.changes, e.at, e.changed_at AS "updatedAt"
    FROM defect_events e, actor
    WHERE e.org_id = actor.org_id AND e.project_id = ANY(actor.project_ids)`;

export async function insertDefectEvent(transaction, { text = '', photoIds = [], changes = {}, ...event }) {
    await transaction.query(
        `INSERT INTO defect_events (org_id, changed_at, id, project_id, defect_id, user_id, type, at, text,
                                    photo_ids, changes)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
        [
            transaction.orgId,
            transaction.changedAt,
            event.id,
            event.projectId,
            event.defectId,
            event.userId,
            event.type,
            event.at,
            text,
            photoIds,
            changes,
        ],
    );
}

export async function listCommenterIds(transaction, defectId) {
    const { rows } = await transaction.query(
        `SELECT DISTINCT user_id AS "userId" FROM defect_events
         WHERE org_id = $1 AND defect_id = $2 AND type = 'comment'`,
        [transaction.orgId, defectId],
    );
    return rows.map((row) => row.userId);
}
