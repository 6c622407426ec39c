import { z } from 'zod';
import { getLocalDate } from './dates.js';
import { MAX_NAME_LENGTH, MAX_PROJECT_MEMBERS, MAX_TEXT_LENGTH } from './limits.js';
import { canManageAppointments } from './permissions/appointments.js';
import {
    createIdListSchema,
    createRequiredTextSchema,
    createTextSchema,
    idSchema,
    timestampSchema,
} from './validation.js';

const DEFAULT_DURATION_MS = 3_600_000;
const START_STEP_MS = 1_800_000;

const editableFields = {
    title: createRequiredTextSchema(MAX_NAME_LENGTH),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    attendeeIds: createIdListSchema({ max: MAX_PROJECT_MEMBERS }),
    note: createTextSchema(MAX_TEXT_LENGTH),
};

export const appointmentUpdateSchema = z.object(editableFields).partial();

export const appointmentSchema = z
    .object({
        ...editableFields,
        projectId: idSchema,
        attendeeIds: editableFields.attendeeIds.default([]),
        note: editableFields.note.default(''),
    })
    .refine(({ startsAt, endsAt }) => endsAt > startsAt, { path: ['endsAt'], error: 'end_before_start' });

/** An appointment without attendees is for all members. */
export function listAttendeeIds(appointment, project) {
    return appointment.attendeeIds.length > 0 ? appointment.attendeeIds : project.memberIds;
}

/** True for the attendees, and for those who manage the project's appointments. */
export function isRelevantToUser(user, project, appointment) {
    return canManageAppointments(user, project) || listAttendeeIds(appointment, project).includes(user.id);
}

function addDuration(instant, durationMs) {
    return new Date(Date.parse(instant) + durationMs).toISOString();
}

export function getDurationMs({ startsAt, endsAt }) {
    return Date.parse(endsAt) - Date.parse(startsAt);
}

/** Returns the hour that starts at the next half hour after `now`, which is in epoch milliseconds. */
export function getDefaultTimes(now) {
    const startsAt = new Date((Math.floor(now / START_STEP_MS) + 1) * START_STEP_MS).toISOString();
    return { startsAt, endsAt: addDuration(startsAt, DEFAULT_DURATION_MS) };
}

/** Returns the end that keeps the duration from `startsAt`. An end before the old start has no duration, and stays. */
export function getEndForStart(appointment, startsAt) {
    const durationMs = getDurationMs(appointment);
    return durationMs > 0 ? addDuration(startsAt, durationMs) : appointment.endsAt;
}

/** Returns the first and last `YYYY-MM-DD` day. An end at midnight belongs to the day before. */
export function getDateRange({ startsAt, endsAt }, timeZone) {
    return { firstDate: getLocalDate(startsAt, timeZone), lastDate: getLocalDate(Date.parse(endsAt) - 1, timeZone) };
}

/** Returns the day of the appointment that is nearest to `today`. Lists show it under that day. */
export function getNearestDate(appointment, today, timeZone) {
    const { firstDate, lastDate } = getDateRange(appointment, timeZone);
    if (today < firstDate) {
        return firstDate;
    }
    return today > lastDate ? lastDate : today;
}

/** Returns 'upcoming', 'running' or 'ended' at `now`, which is in epoch milliseconds. */
export function getPhase({ startsAt, endsAt }, now) {
    if (now < Date.parse(startsAt)) {
        return 'upcoming';
    }
    return now < Date.parse(endsAt) ? 'running' : 'ended';
}
