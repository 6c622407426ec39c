export const VISIBLE_PLANS_SQL = `
    SELECT p.id, p.org_id AS "orgId", p.project_id AS "projectId", p.name, p.storage_key AS "storageKey",
           p.width, p.height, p.changed_at AS "updatedAt"
    FROM plans p, actor
    WHERE p.org_id = actor.org_id AND p.project_id = ANY(actor.project_ids)`;

export async function insertPlan(transaction, { id, projectId, name, storageKey, width, height }) {
    await transaction.query(
        `INSERT INTO plans (org_id, changed_at, id, project_id, name, storage_key, width, height)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
        [transaction.orgId, transaction.changedAt, id, projectId, name, storageKey, width, height],
    );
}

export async function savePlan(transaction, { id, name }) {
    await transaction.query('UPDATE plans SET changed_at = $2, name = $4 WHERE org_id = $1 AND id = $3', [
        transaction.orgId,
        transaction.changedAt,
        id,
        name,
    ]);
}

export async function deletePlan(transaction, id) {
    await transaction.query('DELETE FROM plans WHERE org_id = $1 AND id = $2', [transaction.orgId, id]);
}

export async function countPins(transaction, { id, projectId }) {
    const { rows } = await transaction.query(
        'SELECT count(*) FROM defects WHERE org_id = $1 AND project_id = $2 AND plan_id = $3',
        [transaction.orgId, projectId, id],
    );
    return rows[0].count;
}
