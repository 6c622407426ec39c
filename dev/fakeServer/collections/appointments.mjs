import {
    applyAppointmentUpdate,
    assertCanManageAppointments,
    buildAppointment,
    buildCancellation,
    buildInvitation,
} from '@chalkline/domain/writes/appointments';
import { getVisibleRecord, insertRecord, removeRecords, saveRecord } from '../store.mjs';
import { notifyUsers } from './notifications.mjs';
import { assertProjectMembers } from './projects.mjs';

function getManagedProject(store, actor, projectId) {
    const project = getVisibleRecord(store, actor, 'projects', projectId);
    assertCanManageAppointments(actor, project);
    return project;
}

export function createAppointment(store, actor, write) {
    const appointment = buildAppointment(write);
    const project = getManagedProject(store, actor, appointment.projectId);
    assertProjectMembers(project, appointment.attendeeIds, 'attendeeIds');

    insertRecord(store, 'appointments', appointment);
    notifyUsers(store, actor, buildInvitation(project, appointment));
}

export function updateAppointment(store, actor, write) {
    const previous = getVisibleRecord(store, actor, 'appointments', write.docId);
    const project = getManagedProject(store, actor, previous.projectId);
    const update = applyAppointmentUpdate(project, previous, write);
    if (update) {
        assertProjectMembers(project, update.addedAttendeeIds, 'attendeeIds');
        saveRecord(store, 'appointments', update.appointment);
        update.notifications.forEach((notification) => notifyUsers(store, actor, notification));
    }
}

export function cancelAppointment(store, actor, write) {
    const appointment = getVisibleRecord(store, actor, 'appointments', write.docId);
    const project = getManagedProject(store, actor, appointment.projectId);

    removeRecords(store, 'appointments', { id: appointment.id });
    notifyUsers(store, actor, buildCancellation(project, appointment));
}
