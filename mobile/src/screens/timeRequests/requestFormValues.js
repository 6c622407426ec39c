import { getLocalDate } from '@chalkline/domain/dates';
import { buildProposedEntry, findTimeRangeErrors, reasonSchema } from '@chalkline/domain/timeRequests';
import { z } from 'zod';
import { findLastDateErrorCode, getRangeValues, listSelectedDates } from './absenceDates';
import { buildProposedBreaks, buildProposedRange, getBreakValues, getTimeValues } from './timeValues';

// The `context` of these functions is `{ entries, projects, timeZone, getNow }`.

const DEFAULT_TIMES = { startTime: '07:00', endTime: '15:00', endsNextDay: false };

// Only a missing entry can name a project that the user has left.
function getInitialProjectId(type, projectId, { entries, projects }) {
    if (type === 'missing' && projectId) {
        return projectId;
    }
    const project = projects.find(({ id }) => id === (projectId ?? entries[0]?.projectId));
    return project?.id ?? (projects.length === 1 ? projects[0].id : null);
}

/** `params` are those of the route. */
export function buildInitialValues(params, context) {
    const { entries, timeZone, getNow } = context;
    const type = params.type ?? (entries.length > 0 ? 'correction' : 'missing');
    const entry = entries.find(({ id }) => id === params.entryId);
    const start = params.proposedStart ?? entry?.clockIn;
    const timeValues = start
        ? getTimeValues(start, params.proposedEnd ?? entry?.clockOut, timeZone)
        : { date: getLocalDate(getNow(), timeZone), ...DEFAULT_TIMES };
    return {
        type,
        entryId: entry?.id ?? null,
        projectId: getInitialProjectId(type, params.projectId, context),
        absenceType: params.absenceType ?? 'vacation',
        ...timeValues,
        breaks: getBreakValues(params.proposedBreaks ?? [], timeZone),
        lastDate: null,
        selectionByDate: {},
        ...(params.dates && getRangeValues(params.dates)),
        reason: '',
    };
}

/** Returns the create payload of each day, without the reason. */
export function buildPayloads(values, timeZone) {
    const { type, entryId, projectId, absenceType } = values;
    const fieldsByType = {
        correction: { entryId },
        missing: { projectId, proposedBreaks: buildProposedBreaks(values, timeZone) },
        absence: { absenceType, projectId },
    };
    const dates = type === 'absence' ? listSelectedDates(values) : [values.date];
    return dates.map((date) => ({ type, ...fieldsByType[type], ...buildProposedRange({ ...values, date }, timeZone) }));
}

export function findCorrectedEntry({ type, entryId }, entries) {
    return type === 'correction' ? entries.find(({ id }) => id === entryId) : undefined;
}

function findDateErrors(values) {
    const lastDate = findLastDateErrorCode(values);
    return { lastDate, selectionByDate: !lastDate && listSelectedDates(values).length === 0 && 'required' };
}

function findBreakEndErrorCode({ startsAt, endsAt }, proposedEnd) {
    if (endsAt === null) {
        return 'required';
    }
    if (endsAt <= startsAt) {
        return 'end_before_start';
    }
    return endsAt > proposedEnd ? 'out_of_range' : null;
}

function findBreakErrors({ proposedStart, proposedEnd, proposedBreaks }) {
    return Object.fromEntries(
        proposedBreaks.flatMap((proposedBreak, index) => [
            [`breaks.${index}.startTime`, proposedBreak.startsAt < proposedStart && 'out_of_range'],
            [`breaks.${index}.endTime`, findBreakEndErrorCode(proposedBreak, proposedEnd)],
        ]),
    );
}

function findTimeErrors(values, entry, { timeZone, getNow }) {
    if (values.endTime === null) {
        return { endTime: 'required' };
    }
    const payloads = buildPayloads(values, timeZone);
    const dailyErrors = payloads.map((payload) => findTimeRangeErrors(buildProposedEntry(payload, entry), getNow()));
    const { proposedStart, proposedEnd } = Object.assign({}, ...dailyErrors);
    if (proposedStart || proposedEnd) {
        return { startTime: proposedStart, endTime: proposedEnd };
    }
    return values.type === 'missing' ? findBreakErrors(payloads[0]) : {};
}

/** Returns field path → error code for every field but `reason`. */
export function findFormErrors(values, context) {
    const entry = findCorrectedEntry(values, context.entries);
    if (values.type === 'correction' && !entry) {
        return { entryId: 'required' };
    }
    const errors = {
        projectId: values.type === 'missing' && !values.projectId && 'required',
        ...(values.type === 'absence' && findDateErrors(values)),
        ...findTimeErrors(values, entry, context),
    };
    return Object.fromEntries(Object.entries(errors).filter(([, code]) => code));
}

export function createRequestFormSchema(context) {
    return z.looseObject({ reason: reasonSchema }).superRefine((values, refinement) => {
        for (const [path, message] of Object.entries(findFormErrors(values, context))) {
            refinement.addIssue({ code: 'custom', path: path.split('.'), message });
        }
    });
}
