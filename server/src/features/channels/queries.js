export const VISIBLE_CHANNELS_SQL = `
    SELECT p.id, p.org_id AS "orgId", p.id AS "projectId", p.name, p.changed_at AS "updatedAt",
           ARRAY(SELECT m.user_id FROM project_members m
                 WHERE m.org_id = p.org_id AND m.project_id = p.id ORDER BY m.user_id) AS "memberIds"
    FROM projects p, actor
    WHERE p.org_id = actor.org_id AND p.id = ANY(actor.project_ids)
    UNION ALL
    SELECT o.id, o.id, NULL, o.name, greatest(o.changed_at, (SELECT max(changed_at) FROM users WHERE org_id = o.id)),
           ARRAY(SELECT id FROM users WHERE org_id = o.id AND active ORDER BY id)
    FROM organizations o, actor
    WHERE o.id = actor.org_id`;

export async function listUnmutedMemberIds(transaction, channel) {
    const { rows } = await transaction.query(
        `SELECT user_id AS id FROM project_members WHERE org_id = $1 AND project_id = $3
         UNION ALL
         SELECT id FROM users WHERE org_id = $1 AND $3::uuid IS NULL
         EXCEPT
         SELECT user_id FROM channel_states WHERE org_id = $1 AND channel_id = $2 AND muted`,
        [transaction.orgId, channel.id, channel.projectId],
    );
    return rows.map(({ id }) => id);
}
