export const VISIBLE_TEMPLATES_SQL = `
    SELECT t.id, t.org_id AS "orgId", t.name, v.fields, t.active, t.version, t.changed_at AS "updatedAt"
    FROM templates t
    JOIN template_versions v ON v.org_id = t.org_id AND v.template_id = t.id AND v.version = t.version, actor
    WHERE t.org_id = actor.org_id`;

export async function insertTemplate(transaction, { id, name, active, version }) {
    await transaction.query(
        'INSERT INTO templates (org_id, changed_at, id, name, active, version) VALUES ($1, $2, $3, $4, $5, $6)',
        [transaction.orgId, transaction.changedAt, id, name, active, version],
    );
}

export async function saveTemplate(transaction, { id, name, active, version }) {
    await transaction.query(
        'UPDATE templates SET changed_at = $2, name = $4, active = $5, version = $6 WHERE org_id = $1 AND id = $3',
        [transaction.orgId, transaction.changedAt, id, name, active, version],
    );
}

export async function insertTemplateVersion(transaction, { id, version, fields }) {
    await transaction.query(
        'INSERT INTO template_versions (org_id, template_id, version, fields) VALUES ($1, $2, $3, $4)',
        [transaction.orgId, id, version, JSON.stringify(fields)],
    );
}

export async function findVersionFields(transaction, templateId, version) {
    const { rows } = await transaction.query(
        'SELECT fields FROM template_versions WHERE org_id = $1 AND template_id = $2 AND version = $3',
        [transaction.orgId, templateId, version],
    );
    return rows[0]?.fields;
}
