import { z } from 'zod';
import { clipBreaks, mergeBreaks } from './breaks.js';
import { MAX_REQUEST_SPAN_MS, MAX_TEXT_LENGTH } from './limits.js';
import { breaksSchema, isInFuture, TIME_ENTRY_DEFAULTS } from './timeEntries.js';
import { createTextSchema, idSchema, parseInput, timestampSchema } from './validation.js';

const MINUTE_MS = 60_000;

export const TIME_REQUEST_TYPES = ['correction', 'missing', 'absence'];
export const ABSENCE_TYPES = ['vacation', 'sick', 'weather', 'other'];

export const reasonSchema = createTextSchema(MAX_TEXT_LENGTH).default('');

const commonFields = {
    proposedStart: timestampSchema,
    proposedEnd: timestampSchema,
    reason: reasonSchema,
};

const timeRequestSchema = z.discriminatedUnion('type', [
    z.object({ ...commonFields, type: z.literal('correction'), entryId: idSchema }),
    z.object({ ...commonFields, type: z.literal('missing'), projectId: idSchema, proposedBreaks: breaksSchema }),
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
    proposedBreaks: [],
    previousStart: null,
    previousEnd: null,
    reviewerId: null,
    reviewComment: null,
    reviewedAt: null,
};

export function parseTimeRequest(payload) {
    return { ...TIME_REQUEST_DEFAULTS, ...parseInput(timeRequestSchema, payload) };
}

export function getPreviousTimes(entry) {
    return { previousStart: entry.clockIn, previousEnd: entry.clockOut };
}

/** Returns the entry that approving `request` results in. `correctedEntry` is null unless it is a correction. */
export function buildProposedEntry(request, correctedEntry) {
    const { type, userId, projectId, absenceType, proposedStart, proposedEnd, proposedBreaks = [] } = request;
    const kind = type === 'absence' ? 'absence' : 'work';
    const entry = correctedEntry ?? { ...TIME_ENTRY_DEFAULTS, userId, projectId, absenceType, kind };
    const breaks = clipBreaks(mergeBreaks(entry.breaks, proposedBreaks), proposedStart, proposedEnd);
    return { ...entry, clockIn: proposedStart, clockOut: proposedEnd, breaks, source: 'request' };
}

/** Returns request field → error code for a proposed entry that is requested at `now`. */
export function findTimeRangeErrors({ kind, clockIn, clockOut }, now) {
    const spanMs = new Date(clockOut) - new Date(clockIn);
    if (spanMs <= 0) {
        return { proposedEnd: 'end_before_start' };
    }
    if (spanMs > MAX_REQUEST_SPAN_MS) {
        return { proposedEnd: 'span_too_long' };
    }
    return kind === 'work' && isInFuture(clockIn, now) ? { proposedStart: 'in_future' } : {};
}

/** Finds the entry among one user's `entries` that blocks `proposedEntry`. An open entry occupies only its start. */
export function findOverlappingEntry(proposedEntry, entries) {
    const { id, kind, clockIn: start, clockOut: end } = proposedEntry;
    return entries
        .filter((entry) => entry.id !== id && entry.kind === kind && entry.clockIn < end)
        .find(({ clockIn, clockOut }) =>
            clockOut === null ? clockIn >= start : clockOut > start && clockOut > clockIn,
        );
}

/**
 * Users enter whole minutes, but the clock records seconds. If another of `entries` ends within the first minute of
 * `proposedEntry`, returns that end, so that the two touch. Otherwise returns the proposed start.
 */
export function getAlignedStart(proposedEntry, entries) {
    const { clockIn } = proposedEntry;
    const nextMinute = new Date(Date.parse(clockIn) + MINUTE_MS).toISOString();
    const endedEntries = entries.filter(({ clockOut }) => clockOut !== null && clockOut < nextMinute);
    return findOverlappingEntry(proposedEntry, endedEntries)?.clockOut ?? clockIn;
}
