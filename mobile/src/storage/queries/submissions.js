export const SUBMISSION_INDEXES = [
    `CREATE INDEX IF NOT EXISTS submissions_by_user
     ON stored_records (collection, data ->> 'userId', data ->> 'status', data ->> 'submittedAt' DESC)
     WHERE collection = 'submissions'`,
    `CREATE INDEX IF NOT EXISTS submissions_by_project
     ON stored_records (collection, project_id, data ->> 'status', data ->> 'submittedAt' DESC)
     WHERE collection = 'submissions'`,
];

/** The newest submissions of `projectId`, or without it those of `userId`. */
export function listSubmissions(records, { projectId, userId, statuses, limit }) {
    const ownerSql = projectId ? 'project_id' : `data ->> 'userId'`;
    return records.selectRecords(
        `WHERE collection = 'submissions' AND ${ownerSql} = ? AND data ->> 'status' IN (SELECT value FROM json_each(?))
         ORDER BY data ->> 'submittedAt' DESC LIMIT ?`,
        [projectId ?? userId, JSON.stringify(statuses), limit],
    );
}

/** Returns the template as the server has it, without unsent edits, or null. */
export async function findSyncedTemplate(records, templateId) {
    const [row] = await records.selectRows(
        `SELECT server_data FROM stored_records WHERE collection = 'templates' AND id = ?`,
        [templateId],
    );
    return row ? JSON.parse(row.server_data) : null;
}
