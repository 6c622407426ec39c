import { hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { getLocalDate } from '@chalkline/domain/dates';
import { getPeriodInstants } from '@chalkline/domain/periods';
import { findAppointmentState, listAppointments, listDayAppointments } from '../storage/queries/appointments';
import { useNow } from './useNow';
import { usePagedRecordQuery, useRecordQuery } from './useRecords';
import { useCurrentUser, useOrganization, useWorkspace } from './useWorkspace';

function useTodayRange() {
    const { timeZone } = useOrganization();
    const today = getLocalDate(useNow(), timeZone);
    const { start, end } = getPeriodInstants({ from: today, to: today }, timeZone);
    return { dayStart: start, dayEnd: end };
}

/** `period` is 'upcoming', which includes all of today, or 'past'. Without `projectId`, it covers all projects. */
export function useAppointments({ projectId, period }) {
    return usePagedRecordQuery({
        name: 'appointments',
        collections: ['appointments'],
        read: listAppointments,
        params: { projectId, period, dayStart: useTodayRange().dayStart },
    });
}

export function useMyAppointmentsToday() {
    return useRecordQuery({
        name: 'myAppointmentsToday',
        collections: ['appointments', 'projects'],
        read: listDayAppointments,
        params: { user: useCurrentUser(), ...useTodayRange() },
    });
}

export function useAppointmentState(appointmentId) {
    return useRecordQuery({
        name: 'appointmentState',
        collections: ['appointments', 'notifications'],
        read: findAppointmentState,
        params: { appointmentId },
    });
}

export function useAppointmentWrites() {
    const { records, saveWrites } = useWorkspace();
    const saveWrite = (op, docId, payload) => saveWrites([{ op, collection: 'appointments', docId, payload }]);

    async function updateAppointment(values, baseValues) {
        const payload = pickChangedFields(baseValues, values);
        // Conflicts resolve per field, so one time alone could combine with another user's into an invalid range.
        if (payload.startsAt || payload.endsAt) {
            Object.assign(payload, { startsAt: values.startsAt, endsAt: values.endsAt });
        }
        if (hasFields(payload)) {
            await saveWrite('update', values.id, payload);
        }
    }

    async function createAppointment(values) {
        const { id, ...payload } = values;
        // The draft outlives its appointment if the app is killed between saving one and removing the other.
        const savedAppointment = await records.findRecord('appointments', id);
        return savedAppointment ? updateAppointment(values, savedAppointment) : saveWrite('create', id, payload);
    }

    return { createAppointment, updateAppointment, cancelAppointment: (id) => saveWrite('delete', id) };
}
