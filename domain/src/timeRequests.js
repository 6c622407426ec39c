import { z } from 'zod';
import { clipBreaks } from './breaks.js';
import { ValidationError } from './errors.js';
import { MAX_REQUEST_SPAN_MS, MAX_TEXT_LENGTH } from './limits.js';
import { isInFuture, TIME_ENTRY_DEFAULTS } from './timeEntries.js';
import { createTextSchema, idSchema, parseInput, timestampSchema } from './validation.js';

export const ABSENCE_TYPES = ['vacation', 'sick', 'weather', 'other'];

const commonFields = {
    proposedStart: timestampSchema,
    proposedEnd: timestampSchema,
    reason: createTextSchema(MAX_TEXT_LENGTH).default(''),
};

const timeRequestSchema = z.discriminatedUnion('type', [
    z.object({ ...commonFields, type: z.literal('correction'), entryId: idSchema }),
    z.object({ ...commonFields, type: z.literal('missing'), projectId: idSchema }),
    z.object({
        ...commonFields,
        type: z.literal('absence'),
        absenceType: z.enum(ABSENCE_TYPES),
        projectId: idSchema.nullable().default(null),
        groupId: idSchema.nullable().default(null),
    }),
]);

export const TIME_REQUEST_DEFAULTS = {
    status: 'pending',
    entryId: null,
    projectId: null,
    absenceType: null,
    groupId: null,
    previousStart: null,
    previousEnd: null,
    reviewerId: null,
    reviewComment: null,
    reviewedAt: null,
};

/** Returns field → error code for the times of a request that is filed at `now`. */
export function findTimeRangeErrors({ type, proposedStart, proposedEnd }, now) {
    const spanMs = new Date(proposedEnd) - new Date(proposedStart);
    if (spanMs <= 0) {
        return { proposedEnd: 'end_before_start' };
    }
    if (spanMs > MAX_REQUEST_SPAN_MS) {
        return { proposedEnd: 'span_too_long' };
    }
    return type !== 'absence' && isInFuture(proposedStart, now) ? { proposedStart: 'in_future' } : {};
}

export function parseTimeRequest(payload, now) {
    const values = parseInput(timeRequestSchema, payload);
    const errors = findTimeRangeErrors(values, now);
    if (Object.keys(errors).length > 0) {
        throw new ValidationError(errors);
    }
    return { ...TIME_REQUEST_DEFAULTS, ...values };
}

export function getPreviousTimes(entry) {
    return { previousStart: entry.clockIn, previousEnd: entry.clockOut };
}

/** Returns `entry` with the times of an approved correction. */
export function buildCorrectedEntry(entry, { proposedStart, proposedEnd }) {
    const breaks = clipBreaks(entry.breaks, proposedStart, proposedEnd);
    return { ...entry, clockIn: proposedStart, clockOut: proposedEnd, breaks, source: 'request' };
}

/** Returns the entry that an approved missing-entry or absence request adds. */
export function buildRequestedEntry({ type, userId, projectId, absenceType, proposedStart, proposedEnd }) {
    return {
        ...TIME_ENTRY_DEFAULTS,
        userId,
        projectId,
        absenceType,
        kind: type === 'absence' ? 'absence' : 'work',
        clockIn: proposedStart,
        clockOut: proposedEnd,
        source: 'request',
    };
}
