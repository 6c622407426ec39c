import {
    applyAppointmentUpdate,
    assertCanManageAppointments,
    buildAppointment,
    buildCancellation,
    buildInvitation,
} from '@chalkline/domain/writes/appointments';
import { notifyUsers } from '../notifications/service.js';
import { assertProjectMembers } from '../projects/members.js';
import { getVisibleProject } from '../projects/service.js';
import { getVisibleRow } from '../records/queries.js';
import { recordRemovals } from '../records/service.js';
import * as queries from './queries.js';

async function getManagedProject(transaction, actor, projectId) {
    const project = await getVisibleProject(transaction, actor, projectId);
    assertCanManageAppointments(actor, project);
    return project;
}

export async function createAppointment(transaction, actor, write) {
    const appointment = buildAppointment(write);
    const project = await getManagedProject(transaction, actor, appointment.projectId);
    await assertProjectMembers(transaction, project.id, appointment.attendeeIds, 'attendeeIds');

    await queries.insertAppointment(transaction, appointment);
    await notifyUsers(transaction, actor, buildInvitation(project, appointment));
}

export async function updateAppointment(transaction, actor, write) {
    const previous = await getVisibleRow(transaction, actor, queries.VISIBLE_APPOINTMENTS_SQL, write.docId);
    const project = await getManagedProject(transaction, actor, previous.projectId);
    const update = applyAppointmentUpdate(project, previous, write);
    if (!update) {
        return;
    }
    await assertProjectMembers(transaction, project.id, update.addedAttendeeIds, 'attendeeIds');

    await queries.saveAppointment(transaction, update.appointment);
    for (const notification of update.notifications) {
        await notifyUsers(transaction, actor, notification);
    }
}

export async function cancelAppointment(transaction, actor, write) {
    const appointment = await getVisibleRow(transaction, actor, queries.VISIBLE_APPOINTMENTS_SQL, write.docId);
    const project = await getManagedProject(transaction, actor, appointment.projectId);

    await queries.deleteAppointment(transaction, appointment.id);
    await recordRemovals(transaction, 'appointments', [{ id: appointment.id, projectId: project.id }]);
    await notifyUsers(transaction, actor, buildCancellation(project, appointment));
}
