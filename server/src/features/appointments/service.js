import { appointmentSchema, appointmentUpdateSchema, listAttendeeIds } from '@chalkline/domain/appointments';
import { excludeIds, hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { ForbiddenError } from '@chalkline/domain/errors';
import { canManageAppointments } from '@chalkline/domain/permissions/appointments';
import { parseInput } from '@chalkline/domain/validation';
import { notifyUsers } from '../notifications/service.js';
import { acceptLatestChanges } from '../outbox/lastWriteWins.js';
import { assertProjectMembers } from '../projects/members.js';
import { getVisibleProject } from '../projects/service.js';
import { getVisibleRow } from '../records/queries.js';
import { recordRemovals } from '../records/service.js';
import * as queries from './queries.js';

async function getManagedProject(transaction, actor, projectId) {
    const project = await getVisibleProject(transaction, actor, projectId);
    if (!canManageAppointments(actor, project)) {
        throw new ForbiddenError(`User ${actor.id} cannot change the appointments of project ${projectId}`);
    }
    return project;
}

function buildNotification(type, { id, projectId, title, startsAt }) {
    return { type, projectId, target: { collection: 'appointments', id }, params: { title, startsAt } };
}

export async function createAppointment(transaction, actor, write) {
    const values = acceptLatestChanges(write, parseInput(appointmentSchema, write.payload));
    const appointment = { ...values, id: write.docId };
    const project = await getManagedProject(transaction, actor, appointment.projectId);
    await assertProjectMembers(transaction, project.id, appointment.attendeeIds, 'attendeeIds');

    await queries.insertAppointment(transaction, appointment);
    const notification = buildNotification('appointment_created', appointment);
    await notifyUsers(transaction, actor, listAttendeeIds(appointment, project), notification);
}

export async function updateAppointment(transaction, actor, write) {
    const previous = await getVisibleRow(transaction, actor, queries.VISIBLE_APPOINTMENTS_SQL, write.docId);
    const project = await getManagedProject(transaction, actor, previous.projectId);
    const values = parseInput(appointmentUpdateSchema, write.payload);
    const changes = pickChangedFields(previous, acceptLatestChanges(write, values));
    if (!hasFields(changes)) {
        return;
    }
    const appointment = { ...parseInput(appointmentSchema, { ...previous, ...changes }), id: previous.id };
    const addedIds = excludeIds(appointment.attendeeIds, previous.attendeeIds);
    await assertProjectMembers(transaction, project.id, addedIds, 'attendeeIds');

    await queries.saveAppointment(transaction, appointment);
    const previousIds = listAttendeeIds(previous, project);
    const invitedIds = excludeIds(listAttendeeIds(appointment, project), previousIds);
    await notifyUsers(transaction, actor, previousIds, buildNotification('appointment_changed', appointment));
    await notifyUsers(transaction, actor, invitedIds, buildNotification('appointment_created', appointment));
}

export async function cancelAppointment(transaction, actor, write) {
    const appointment = await getVisibleRow(transaction, actor, queries.VISIBLE_APPOINTMENTS_SQL, write.docId);
    const project = await getManagedProject(transaction, actor, appointment.projectId);

    await queries.deleteAppointment(transaction, appointment.id);
    await recordRemovals(transaction, 'appointments', [{ id: appointment.id, projectId: project.id }]);
    const notification = buildNotification('appointment_cancelled', appointment);
    await notifyUsers(transaction, actor, listAttendeeIds(appointment, project), notification);
}
