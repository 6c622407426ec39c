import { DEFECT_STATUSES } from '@chalkline/domain/defects';

// Priority, then due date with undated defects last, then number with unsent defects last.
const DEFECT_ORDER_SQL = `
    CASE data ->> 'priority' WHEN 'critical' THEN 0 WHEN 'high' THEN 1 WHEN 'medium' THEN 2 ELSE 3 END,
    coalesce(data ->> 'dueDate', '9999'), coalesce(data ->> 'number', data ->> 'createdAt')`;

export const DEFECT_INDEXES = [
    `CREATE INDEX IF NOT EXISTS defects_by_project ON stored_records (collection, project_id, ${DEFECT_ORDER_SQL})
     WHERE collection = 'defects'`,
    `CREATE INDEX IF NOT EXISTS defects_by_status ON stored_records (collection, project_id, data ->> 'status')
     WHERE collection = 'defects'`,
    `CREATE INDEX IF NOT EXISTS unclosed_defects ON stored_records (collection, ${DEFECT_ORDER_SQL})
     WHERE collection = 'defects' AND data ->> 'status' <> 'closed'`,
    `CREATE INDEX IF NOT EXISTS events_by_defect ON stored_records (collection, data ->> 'defectId', data ->> 'at')
     WHERE collection = 'defectEvents'`,
];

const ASSIGNED_DEFECTS_SQL = `
    WHERE collection = 'defects' AND data ->> 'status' <> 'closed' AND instr(data ->> 'responsibleIds', ?)`;

export function listProjectDefects(records, { projectId, statuses, limit }) {
    return records.selectRecords(
        `WHERE collection = 'defects' AND project_id = ? AND instr(?, data ->> 'status')
         ORDER BY ${DEFECT_ORDER_SQL} LIMIT ?`,
        [projectId, statuses.join(), limit],
    );
}

export function listAssignedDefects(records, { userId, limit }) {
    return records.selectRecords(`${ASSIGNED_DEFECTS_SQL} ORDER BY ${DEFECT_ORDER_SQL} LIMIT ?`, [userId, limit]);
}

export async function countDefectsByStatus(records, { projectId }) {
    const rows = await records.selectRows(
        `SELECT data ->> 'status' AS status, count(*) AS count FROM records
         WHERE collection = 'defects' AND project_id = ? GROUP BY 1`,
        [projectId],
    );
    return Object.fromEntries(
        DEFECT_STATUSES.map((status) => [status, rows.find((row) => row.status === status)?.count ?? 0]),
    );
}

export function listDefectEvents(records, { defectId }) {
    return records.selectRecords(
        `WHERE collection = 'defectEvents' AND data ->> 'defectId' = ? ORDER BY data ->> 'at' DESC`,
        [defectId],
    );
}
