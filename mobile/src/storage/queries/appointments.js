import { isRelevantToUser } from '@chalkline/domain/appointments';
import { listTargetNotifications } from './notifications';

export const APPOINTMENT_INDEXES = [
    `CREATE INDEX IF NOT EXISTS appointments_by_end ON stored_records (collection, data ->> 'endsAt')
     WHERE collection = 'appointments'`,
    `CREATE INDEX IF NOT EXISTS appointments_by_project ON stored_records (collection, project_id, data ->> 'endsAt')
     WHERE collection = 'appointments'`,
];

const PERIOD_SQL = {
    upcoming: `data ->> 'endsAt' > ? ORDER BY data ->> 'startsAt', data ->> 'endsAt'`,
    past: `data ->> 'endsAt' <= ? ORDER BY data ->> 'endsAt' DESC`,
};

/** `dayStart` separates the 'past' `period` from the 'upcoming' one. Without `projectId`, it lists all projects. */
export function listAppointments(records, { projectId, period, dayStart, limit }) {
    const [projectSql, projectParameters] = projectId ? ['AND project_id = ?', [projectId]] : ['', []];
    return records.selectRecords(`WHERE collection = 'appointments' ${projectSql} AND ${PERIOD_SQL[period]} LIMIT ?`, [
        ...projectParameters,
        dayStart,
        limit,
    ]);
}

/** Lists the appointments between `dayStart` and `dayEnd` that `user` attends or manages. */
export async function listDayAppointments(records, { user, dayStart, dayEnd }) {
    const appointments = await records.selectRecords(
        `WHERE collection = 'appointments' AND data ->> 'startsAt' < ? AND ${PERIOD_SQL.upcoming}`,
        [dayEnd, dayStart],
    );
    const projects = await records.listRecordsById(
        'projects',
        appointments.map(({ projectId }) => projectId),
    );
    return appointments.filter((appointment) => {
        const project = projects.find(({ id }) => id === appointment.projectId);
        return project && isRelevantToUser(user, project, appointment);
    });
}

/**
 * Returns `{ appointment }`, `{ lastNotification }` for a cancelled one, or null. A pull brings an appointment before
 * its notifications and drops both with their project, so a notification without its appointment means a cancellation.
 */
export async function findAppointmentState(records, { appointmentId }) {
    const appointment = await records.findRecord('appointments', appointmentId);
    if (appointment) {
        return { appointment };
    }
    const [lastNotification] = await listTargetNotifications(records, appointmentId);
    return lastNotification ? { lastNotification } : null;
}
