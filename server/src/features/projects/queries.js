export const VISIBLE_PROJECTS_SQL = `
    SELECT p.id, p.org_id AS "orgId", p.number, p.name, p.client, p.address, p.lat, p.lng,
           p.geofence_radius_m AS "geofenceRadiusM", p.location_check_required AS "locationCheckRequired", p.status,
           p.start_date AS "startDate", p.end_date AS "endDate", p.lead_id AS "leadId",
           p.cover_photo_id AS "coverPhotoId", p.changed_at AS "updatedAt",
           ARRAY(SELECT m.user_id FROM project_members m
                 WHERE m.org_id = p.org_id AND m.project_id = p.id ORDER BY m.user_id) AS "memberIds"
    FROM projects p, actor
    WHERE p.org_id = actor.org_id AND p.id = ANY(actor.project_ids)`;

function getProjectValues(transaction, project) {
    return [
        transaction.orgId,
        transaction.changedAt,
        project.id,
        project.number,
        project.name,
        project.client,
        project.address,
        project.lat,
        project.lng,
        project.geofenceRadiusM,
        project.locationCheckRequired,
        project.status,
        project.startDate,
        project.endDate,
        project.leadId,
        project.coverPhotoId,
    ];
}

export async function insertProject(transaction, project) {
    await transaction.query(
        `INSERT INTO projects (org_id, changed_at, id, number, name, client, address, lat, lng, geofence_radius_m,
                               location_check_required, status, start_date, end_date, lead_id, cover_photo_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)`,
        getProjectValues(transaction, project),
    );
}

export async function saveProject(transaction, project) {
    await transaction.query(
        `UPDATE projects
         SET changed_at = $2, number = $4, name = $5, client = $6, address = $7, lat = $8, lng = $9,
             geofence_radius_m = $10, location_check_required = $11, status = $12, start_date = $13, end_date = $14,
             lead_id = $15, cover_photo_id = $16
         WHERE org_id = $1 AND id = $3`,
        getProjectValues(transaction, project),
    );
}

export async function clearCoverPhoto(transaction, projectId, photoId) {
    await transaction.query(
        'UPDATE projects SET changed_at = $2, cover_photo_id = NULL WHERE org_id = $1 AND id = $3 AND cover_photo_id = $4',
        [transaction.orgId, transaction.changedAt, projectId, photoId],
    );
}

/** Returns, as text, the serial that follows the highest one among numbers of the form `<year>-<serial>`. */
export async function getNextSerial(transaction, year) {
    const { rows } = await transaction.query(
        `SELECT (coalesce(max(substring(number FROM '^' || $2::text || '-([0-9]+)$')::numeric), 0) + 1)::text AS serial
         FROM projects WHERE org_id = $1`,
        [transaction.orgId, year],
    );
    return rows[0].serial;
}

export async function insertMembers(transaction, projectId, userIds) {
    await transaction.query(
        `INSERT INTO project_members (org_id, granted_at, project_id, user_id) SELECT $1, $2, $3, unnest($4::uuid[])
         ON CONFLICT DO NOTHING`,
        [transaction.orgId, transaction.changedAt, projectId, userIds],
    );
}

export async function deleteMembers(transaction, projectId, userIds) {
    await transaction.query(
        `WITH removed AS (
             DELETE FROM project_members WHERE org_id = $1 AND project_id = $2 AND user_id = ANY($3) RETURNING *
         )
         INSERT INTO former_project_members SELECT org_id, project_id, user_id FROM removed ON CONFLICT DO NOTHING`,
        [transaction.orgId, projectId, userIds],
    );
}

export async function isFormerMember(transaction, projectId, userId) {
    const { rowCount } = await transaction.query(
        'SELECT FROM former_project_members WHERE org_id = $1 AND project_id = $2 AND user_id = $3',
        [transaction.orgId, projectId, userId],
    );
    return rowCount > 0;
}

export async function countMembers(transaction, projectId, userIds) {
    const { rows } = await transaction.query(
        'SELECT count(*) FROM project_members WHERE org_id = $1 AND project_id = $2 AND user_id = ANY($3)',
        [transaction.orgId, projectId, userIds],
    );
    return rows[0].count;
}
