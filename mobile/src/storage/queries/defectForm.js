const RECENT_DEFECT_COUNT = 200;

export const DEFECT_FORM_INDEXES = [
    `CREATE INDEX IF NOT EXISTS defects_by_creation ON stored_records (collection, project_id, data ->> 'createdAt')
     WHERE collection = 'defects'`,
];

/** Lists the distinct texts of `field` in the project's latest defects, newest first. */
export async function listRecentDefectTexts(records, { projectId, field }) {
    const rows = await records.selectRows(
        `SELECT data ->> ? AS text FROM records WHERE collection = 'defects' AND project_id = ?
         ORDER BY data ->> 'createdAt' DESC LIMIT ?`,
        [field, projectId, RECENT_DEFECT_COUNT],
    );
    return [...new Set(rows.map(({ text }) => text).filter(Boolean))];
}

export async function hasProjectPlans(records, { projectId }) {
    const rows = await records.selectRows(
        `SELECT 1 FROM records WHERE collection = 'plans' AND project_id = ? LIMIT 1`,
        [projectId],
    );
    return rows.length > 0;
}
