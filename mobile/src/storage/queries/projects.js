export function listProjects(records) {
    return records.selectRecords(`WHERE collection = 'projects' ORDER BY data ->> 'name' COLLATE NOCASE`);
}

/** Returns user id → the count of the project's defects that the user is responsible for and that are not closed. */
export async function countOpenDefectsByUser(records, { projectId }) {
    const rows = await records.selectRows(
        `SELECT value AS userId, sum(defect_count) AS count FROM defect_counts, json_each(responsible_ids)
         WHERE project_id = ? AND status <> 'closed' GROUP BY value`,
        [projectId],
    );
    return Object.fromEntries(rows.map(({ userId, count }) => [userId, count]));
}
