export const SUBMISSION_INDEXES = [
    `CREATE INDEX IF NOT EXISTS submissions_by_user
     ON stored_records (collection, data ->> 'userId', data ->> 'status', data ->> 'submittedAt' DESC)
     WHERE collection = 'submissions'`,
    `CREATE INDEX IF NOT EXISTS submissions_by_project
     ON stored_records (collection, project_id, data ->> 'status', data ->> 'submittedAt' DESC)
     WHERE collection = 'submissions'`,
];

const PAGE_SQL = `
    AND data ->> 'status' IN (SELECT value FROM json_each(?)) ORDER BY data ->> 'submittedAt' DESC LIMIT ?`;

export function listUserSubmissions(records, { userId, statuses, limit }) {
    return records.selectRecords(`WHERE collection = 'submissions' AND data ->> 'userId' = ? ${PAGE_SQL}`, [
        userId,
        JSON.stringify(statuses),
        limit,
    ]);
}

export function listProjectSubmissions(records, { projectId, statuses, limit }) {
    return records.selectRecords(`WHERE collection = 'submissions' AND project_id = ? ${PAGE_SQL}`, [
        projectId,
        JSON.stringify(statuses),
        limit,
    ]);
}

/** Returns the template as the server has it, without unsent edits, or null. */
export async function findSyncedTemplate(records, templateId) {
    const [row] = await records.selectRows(
        `SELECT server_data FROM stored_records WHERE collection = 'templates' AND id = ?`,
        [templateId],
    );
    return row ? JSON.parse(row.server_data) : null;
}
