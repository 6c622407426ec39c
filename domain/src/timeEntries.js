import { z } from 'zod';
import { clipBreaks, mergeBreaks } from './breaks.js';
import { ApiError, ConflictError, ValidationError } from './errors.js';
import { checkLocation } from './geofence.js';
import { MAX_BREAK_COUNT, MAX_FUTURE_START_MS } from './limits.js';
import { idSchema, parseInput, timestampSchema } from './validation.js';

const MAX_OPEN_DURATION_MS = 16 * 3_600_000;

const latitudeSchema = z.number().min(-90).max(90).nullable().default(null);
const longitudeSchema = z.number().min(-180).max(180).nullable().default(null);

const breakSchema = z
    .object({ startsAt: timestampSchema, endsAt: timestampSchema.nullable().default(null) })
    .refine(({ startsAt, endsAt }) => endsAt === null || endsAt >= startsAt, 'end_before_start');

export const breaksSchema = z.array(breakSchema).max(MAX_BREAK_COUNT).default([]);

export const clockInSchema = z.object({
    projectId: idSchema,
    clockIn: timestampSchema,
    inLat: latitudeSchema,
    inLng: longitudeSchema,
    inAccuracyM: z.number().min(0).nullable().default(null),
});

const timeEntryUpdateSchema = z.object({
    breaks: breaksSchema,
    clockOut: timestampSchema.nullable().default(null),
    outLat: latitudeSchema,
    outLng: longitudeSchema,
});

export const TIME_ENTRY_DEFAULTS = {
    kind: 'work',
    absenceType: null,
    source: 'clock',
    clockOut: null,
    breaks: [],
    inLat: null,
    inLng: null,
    inAccuracyM: null,
    inDistanceM: null,
    outLat: null,
    outLng: null,
};

export function isInFuture(instant, now) {
    return new Date(instant) - new Date(now) > MAX_FUTURE_START_MS;
}

/** An entry that has been open for over 16 h most likely lacks its clock-out. */
export function isClockOutOverdue(entry, now) {
    return entry.clockOut === null && new Date(now) - new Date(entry.clockIn) > MAX_OPEN_DURATION_MS;
}

/** Returns the error code of a `clockOut` that the user enters afterwards, or null. */
export function findClockOutErrorCode(entry, clockOut, now) {
    if (clockOut <= entry.clockIn) {
        return 'end_before_start';
    }
    return new Date(clockOut) > new Date(now) ? 'in_future' : null;
}

/** Returns the entry that the `clockInSchema` `values` open, or throws the refusal. */
export function buildClockedEntry(project, values, receivedAt) {
    if (isInFuture(values.clockIn, receivedAt)) {
        throw new ValidationError({ clockIn: 'in_future' });
    }
    const position = { lat: values.inLat, lng: values.inLng, accuracyM: values.inAccuracyM };
    const { refusalCode, ...details } = checkLocation(project, position);
    if (refusalCode) {
        throw new ApiError(422, refusalCode, `The location check of project ${project.id} failed`, details);
    }
    return { ...TIME_ENTRY_DEFAULTS, ...values, inDistanceM: details.distanceM, receivedAt };
}

/**
 * Returns the open `entry` with the breaks and the clock-out of `write.payload`, or throws the refusal.
 * `nextClockIn` is the start of the user's following entry, or null.
 */
export function applyTimeEntryUpdate(entry, write, nextClockIn) {
    const { clockOut: requestedEnd, breaks: newBreaks, ...position } = parseInput(timeEntryUpdateSchema, write.payload);
    if (entry.clockOut !== null) {
        throw new ConflictError('entry_closed', { clockOut: entry.clockOut });
    }
    if (newBreaks.some(({ startsAt }) => startsAt < entry.clockIn)) {
        throw new ValidationError({ breaks: 'out_of_range' });
    }
    const breaks = mergeBreaks(entry.breaks, newBreaks);
    if (requestedEnd === null) {
        if (breaks.length > MAX_BREAK_COUNT) {
            throw new ValidationError({ breaks: 'too_many' });
        }
        return { ...entry, breaks };
    }
    if (requestedEnd < entry.clockIn) {
        throw new ValidationError({ clockOut: 'end_before_start' });
    }
    const clockOut = limitClockOut(entry, requestedEnd, { nextClockIn, receivedAt: write.receivedAt });
    return { ...entry, ...position, clockOut, breaks: clipBreaks(breaks, entry.clockIn, clockOut) };
}

// A clock-out is shortened instead of refused, which would leave the entry open.
function limitClockOut(entry, requestedEnd, { nextClockIn, receivedAt }) {
    const latestEnd = receivedAt > entry.clockIn ? receivedAt : entry.clockIn;
    const end = isInFuture(requestedEnd, receivedAt) ? latestEnd : requestedEnd;
    return nextClockIn !== null && nextClockIn < end ? nextClockIn : end;
}

export function createOverlapError({ id, clockIn, clockOut }) {
    return new ConflictError('overlap', { entryId: id, clockIn, clockOut });
}

export function createOpenEntryError({ id, clockIn }) {
    return new ConflictError('already_clocked_in', { entryId: id, clockIn });
}
