export const VISIBLE_APPOINTMENTS_SQL = `
    SELECT a.id, a.org_id AS "orgId", a.project_id AS "projectId", a.title, a.starts_at AS "startsAt",
           a.ends_at AS "endsAt", a.attendee_ids AS "attendeeIds", a.note, a.changed_at AS "updatedAt"
    FROM appointments a, actor
    WHERE a.org_id = actor.org_id AND a.project_id = ANY(actor.project_ids)`;

function getAppointmentValues(transaction, { id, title, startsAt, endsAt, attendeeIds, note }) {
    return [transaction.orgId, transaction.changedAt, id, title, startsAt, endsAt, attendeeIds, note];
}

export async function insertAppointment(transaction, appointment) {
    await transaction.query(
        `INSERT INTO appointments (org_id, changed_at, id, title, starts_at, ends_at, attendee_ids, note, project_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
        [...getAppointmentValues(transaction, appointment), appointment.projectId],
    );
}

export async function saveAppointment(transaction, appointment) {
    await transaction.query(
        `UPDATE appointments SET changed_at = $2, title = $4, starts_at = $5, ends_at = $6, attendee_ids = $7, note = $8
         WHERE org_id = $1 AND id = $3`,
        getAppointmentValues(transaction, appointment),
    );
}

export async function deleteAppointment(transaction, id) {
    await transaction.query('DELETE FROM appointments WHERE org_id = $1 AND id = $2', [transaction.orgId, id]);
}
