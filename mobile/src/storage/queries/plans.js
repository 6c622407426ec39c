export const PLAN_INDEXES = [
    `CREATE INDEX IF NOT EXISTS defects_by_plan
     ON stored_records (collection, project_id, data ->> '$.pin.planId', data ->> 'createdAt', id)
     WHERE collection = 'defects'`,
];

export async function listProjectPlans(records, { projectId }) {
    const plans = await records.selectRecords(`WHERE collection = 'plans' AND project_id = ?`, [projectId]);
    // SQLite would put "Level 10" before "Level 2".
    return plans.sort((first, second) => first.name.localeCompare(second.name, undefined, { numeric: true }));
}

/** The order is stable, so that an edit does not regroup the clusters. */
export function listPinnedDefects(records, { projectId, planId }) {
    return records.selectRecords(
        `WHERE collection = 'defects' AND project_id = ? AND data ->> '$.pin.planId' = ? ORDER BY data ->> 'createdAt', id`,
        [projectId, planId],
    );
}

export async function countPinsByPlan(records, { projectId }) {
    const rows = await records.selectRows(
        `SELECT data ->> '$.pin.planId' AS planId, count(*) AS count FROM records
         WHERE collection = 'defects' AND project_id = ? AND planId IS NOT NULL GROUP BY 1`,
        [projectId],
    );
    return Object.fromEntries(rows.map(({ planId, count }) => [planId, count]));
}
