import { DEFECT_STATUSES } from '@chalkline/domain/defects';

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
    const conditionSql = 'WHERE project_id = ? AND defect_count > 0';
    const trades = await records.selectRows(
        `SELECT DISTINCT trade FROM defect_counts ${conditionSql} AND trade <> '' ORDER BY trade`,
        [projectId],
    );
    const [{ ids }] = await records.selectRows(
        `SELECT json_group_array(DISTINCT value) AS ids FROM defect_counts, json_each(responsible_ids) ${conditionSql}`,
        [projectId],
    );
    return { trades: trades.map(({ trade }) => trade), responsibleIds: JSON.parse(ids) };
}
