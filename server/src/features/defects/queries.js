export const VISIBLE_DEFECTS_SQL = `
    SELECT d.id, d.org_id AS "orgId", d.project_id AS "projectId", d.number, d.title, d.description,
           d.photo_ids AS "photoIds", d.priority, d.responsible_ids AS "responsibleIds", d.due_date AS "dueDate",
           d.status, d.reopen_count AS "reopenCount", d.location_note AS "locationNote", d.trade, d.pin,
           d.created_by AS "createdBy", d.created_at AS "createdAt", d.changed_at AS "updatedAt"
    FROM defects d, actor
    WHERE d.org_id = actor.org_id AND d.project_id = ANY(actor.project_ids)`;

function getDefectValues(transaction, defect) {
    return [
        transaction.orgId,
        transaction.changedAt,
        defect.id,
        defect.title,
        defect.description,
        defect.photoIds,
        defect.priority,
        defect.responsibleIds,
        defect.dueDate,
        defect.locationNote,
        defect.trade,
        defect.pin,
    ];
}

/** Returns the defect's number. The organization's lock keeps two inserts from reading the same maximum. */
export async function insertDefect(transaction, defect) {
    const { rows } = await transaction.query(
        `INSERT INTO defects (org_id, changed_at, id, title, description, photo_ids, priority, responsible_ids,
                              due_date, location_note, trade, pin, project_id, created_by, created_at, number)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15,
                 (SELECT coalesce(max(number), 0) + 1 FROM defects WHERE org_id = $1 AND project_id = $13))
         RETURNING number`,
        [...getDefectValues(transaction, defect), defect.projectId, defect.createdBy, defect.createdAt],
    );
    return rows[0].number;
}

export async function saveDefect(transaction, defect) {
    await transaction.query(
        `UPDATE defects
         SET changed_at = $2, title = $4, description = $5, photo_ids = $6, priority = $7, responsible_ids = $8,
             due_date = $9, location_note = $10, trade = $11, pin = $12, status = $13, reopen_count = $14
         WHERE org_id = $1 AND id = $3`,
        [...getDefectValues(transaction, defect), defect.status, defect.reopenCount],
    );
}

export async function isProjectPlan(transaction, projectId, planId) {
    const { rowCount } = await transaction.query(
        'SELECT FROM plans WHERE org_id = $1 AND project_id = $2 AND id = $3',
        [transaction.orgId, projectId, planId],
    );
    return rowCount > 0;
}

/** The job's scan, which runs outside row-level security. Returns at most one row per organization. */
export async function listEarliestUnremindedDueDates(pool) {
    const { rows } = await pool.query(
        `SELECT o.id AS "orgId", o.time_zone AS "timeZone", min(d.due_date) AS "dueDate"
         FROM defects d JOIN organizations o ON o.id = d.org_id
         WHERE d.status <> 'closed' AND d.due_date IS NOT NULL AND NOT EXISTS (
             SELECT FROM overdue_reminders r
             WHERE r.org_id = d.org_id AND r.defect_id = d.id AND r.due_date = d.due_date)
         GROUP BY o.id`,
    );
    return rows;
}

/** Records a reminder for each overdue defect that has none for its due date, and returns those defects. */
export async function insertOverdueReminders(transaction, today) {
    const { rows } = await transaction.query(
        `WITH reminders AS (
             INSERT INTO overdue_reminders (org_id, defect_id, due_date)
             SELECT org_id, id, due_date FROM defects WHERE org_id = $1 AND status <> 'closed' AND due_date < $2
             ON CONFLICT DO NOTHING
             RETURNING defect_id)
         SELECT d.id, d.project_id AS "projectId", d.number, d.title, d.responsible_ids AS "responsibleIds"
         FROM defects d JOIN reminders r ON r.defect_id = d.id
         WHERE d.org_id = $1`,
        [transaction.orgId, today],
    );
    return rows;
}
