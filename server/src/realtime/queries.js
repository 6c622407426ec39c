/** Returns the ids of the open sessions of everyone in `audience`. */
export async function listAudienceSessionIds(transaction, { scope, projectId, userId }) {
    const { rows } = await transaction.query(
        `SELECT s.id
         FROM sessions s JOIN users u ON u.org_id = s.org_id AND u.id = s.user_id
         WHERE s.org_id = $1 AND u.active AND CASE $2::text
             WHEN 'organization' THEN true
             WHEN 'project' THEN u.role = 'admin'
                 OR u.id IN (SELECT user_id FROM project_members WHERE org_id = $1 AND project_id = $3)
             WHEN 'reviewers' THEN u.role = 'admin' OR u.id = $4
                 OR (u.role = 'lead' AND u.id = (SELECT lead_id FROM projects WHERE org_id = $1 AND id = $3))
             WHEN 'user' THEN u.id = $4
         END`,
        [transaction.orgId, scope, projectId, userId],
    );
    return new Set(rows.map((row) => row.id));
}
