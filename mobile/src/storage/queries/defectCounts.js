import { DEFECT_STATUSES } from '@chalkline/domain/defects';

/** Adds `increment` to the group of a trigger's `row` ('old' or 'new'), if the `records` view shows that row. */
function buildIncrementSql(row, increment) {
    return `
        INSERT INTO defect_counts
        SELECT ${row}.project_id, ${row}.data ->> 'status', ${row}.data ->> 'responsibleIds',
               coalesce(${row}.data ->> 'trade', ''), ${increment}
        WHERE ${row}.server_data IS NOT NULL OR ${row}.pending_op IS 'create'
        ON CONFLICT DO UPDATE SET defect_count = defect_count + excluded.defect_count;`;
}

// count(*) visits every defect, even in an index. Triggers keep one counter per group instead.
export const DEFECT_COUNTERS = [
    `CREATE TABLE IF NOT EXISTS defect_counts (
        project_id TEXT,
        status TEXT,
        responsible_ids TEXT,
        trade TEXT,
        defect_count INTEGER NOT NULL,
        UNIQUE (project_id, status, responsible_ids, trade)
    )`,
    `CREATE TRIGGER IF NOT EXISTS count_inserted_defect AFTER INSERT ON stored_records WHEN new.collection = 'defects'
     BEGIN ${buildIncrementSql('new', 1)} END`,
    `CREATE TRIGGER IF NOT EXISTS count_updated_defect AFTER UPDATE ON stored_records WHEN new.collection = 'defects'
     BEGIN ${buildIncrementSql('old', -1)} ${buildIncrementSql('new', 1)} END`,
];

async function sumCounters(records, conditionSql, parameters) {
    const [{ total }] = await records.selectRows(
        `SELECT coalesce(sum(defect_count), 0) AS total FROM defect_counts WHERE ${conditionSql}`,
        parameters,
    );
    return total;
}

export async function countDefectsByStatus(records, { projectId }) {
    const rows = await records.selectRows(
        'SELECT status, sum(defect_count) AS total FROM defect_counts WHERE project_id = ? GROUP BY status',
        [projectId],
    );
    return Object.fromEntries(
        DEFECT_STATUSES.map((status) => [status, rows.find((row) => row.status === status)?.total ?? 0]),
    );
}

export function countAssignedDefects(records, { userId }) {
    return sumCounters(records, `status <> 'closed' AND instr(responsible_ids, ?)`, [userId]);
}

export function countDefectsToCheck(records, { projectIds }) {
    return sumCounters(records, `project_id IN (SELECT value FROM json_each(?)) AND status = 'ready_for_check'`, [
        JSON.stringify(projectIds),
    ]);
}

/** Returns the `trades` and `responsibleIds` that occur in a project's defects. */
export async function listDefectFilterOptions(records, { projectId }) {
    const rows = await records.selectRows(
        'SELECT trade, responsible_ids FROM defect_counts WHERE project_id = ? AND defect_count > 0 ORDER BY trade',
        [projectId],
    );
    return {
        trades: [...new Set(rows.map((row) => row.trade).filter(Boolean))],
        responsibleIds: [...new Set(rows.flatMap((row) => JSON.parse(row.responsible_ids)))],
    };
}
