import { appointmentSchema, appointmentUpdateSchema, listAttendeeIds } from '../appointments.js';
import { excludeIds, hasFields, pickChangedFields } from '../changes.js';
import { ForbiddenError } from '../errors.js';
import { canManageAppointments } from '../permissions/appointments.js';
import { parseInput } from '../validation.js';
import { acceptLatestChanges } from './lastWriteWins.js';

export function assertCanManageAppointments(actor, project) {
    if (!canManageAppointments(actor, project)) {
        throw new ForbiddenError(`User ${actor.id} cannot change the appointments of project ${project.id}`);
    }
}

function buildNotification(type, { id, projectId, title, startsAt }, userIds) {
    return { userIds, type, projectId, target: { collection: 'appointments', id }, params: { title, startsAt } };
}

export function buildInvitation(project, appointment) {
    return buildNotification('appointment_created', appointment, listAttendeeIds(appointment, project));
}

export function buildCancellation(project, appointment) {
    return buildNotification('appointment_cancelled', appointment, listAttendeeIds(appointment, project));
}

export function buildAppointment(write) {
    return { ...acceptLatestChanges(write, parseInput(appointmentSchema, write.payload)), id: write.docId };
}

/** Returns `{ appointment, addedAttendeeIds, notifications }`, or null when the write changes nothing. */
export function applyAppointmentUpdate(project, previous, write) {
    const values = parseInput(appointmentUpdateSchema, write.payload);
    const changes = pickChangedFields(previous, acceptLatestChanges(write, values));
    if (!hasFields(changes)) {
        return null;
    }
    const appointment = { ...parseInput(appointmentSchema, { ...previous, ...changes }), id: previous.id };
    const previousIds = listAttendeeIds(previous, project);
    const invitedIds = excludeIds(listAttendeeIds(appointment, project), previousIds);
    return {
        appointment,
        addedAttendeeIds: excludeIds(appointment.attendeeIds, previous.attendeeIds),
        notifications: [
            buildNotification('appointment_changed', appointment, previousIds),
            buildNotification('appointment_created', appointment, invitedIds),
        ],
    };
}
