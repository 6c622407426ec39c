import { addDaysToDate, countDaysBetween, getInstant, getLocalDate, getLocalTime } from '@chalkline/domain/dates';

// The form holds a local `date` and `HH:mm` times, and a request holds timestamps.

const SUGGESTED_BREAK_MS = 30 * 60_000;

function getLocalTimes(start, end, timeZone) {
    return { startTime: getLocalTime(start, timeZone), endTime: end ? getLocalTime(end, timeZone) : null };
}

/** Converts two timestamps to the form's date and time fields. `end` can be missing. */
export function getTimeValues(start, end, timeZone) {
    const date = getLocalDate(start, timeZone);
    const endsNextDay = Boolean(end) && countDaysBetween(date, getLocalDate(end, timeZone)) === 1;
    return { date, ...getLocalTimes(start, end, timeZone), endsNextDay };
}

/** Converts an entry's `breaks` to the form's. One that ends within its first minute counts as no time. */
export function getBreakValues(breaks, timeZone) {
    return breaks
        .map(({ startsAt, endsAt }) => getLocalTimes(startsAt, endsAt, timeZone))
        .filter(({ startTime, endTime }) => startTime !== endTime);
}

export function buildProposedRange({ date, startTime, endTime, endsNextDay }, timeZone) {
    return {
        proposedStart: getInstant(date, startTime, timeZone),
        proposedEnd: getInstant(endsNextDay ? addDaysToDate(date, 1) : date, endTime, timeZone),
    };
}

/** In a night shift, a time before the start of work lies on the next day. An empty `endTime` stays null. */
export function buildProposedBreaks({ date, startTime: workStartTime, endsNextDay, breaks }, timeZone) {
    const getBreakInstant = (time) =>
        getInstant(endsNextDay && time < workStartTime ? addDaysToDate(date, 1) : date, time, timeZone);
    return breaks.map(({ startTime, endTime }) => ({
        startsAt: getBreakInstant(startTime),
        endsAt: endTime && getBreakInstant(endTime),
    }));
}

/** Returns half an hour in the middle of the work that follows the last break. */
export function suggestBreak(values, timeZone) {
    const { proposedStart, proposedEnd } = buildProposedRange(values, timeZone);
    const workStart = buildProposedBreaks(values, timeZone).at(-1)?.endsAt ?? proposedStart;
    const middle = (Date.parse(workStart) + Date.parse(proposedEnd)) / 2;
    const start = middle - (middle % SUGGESTED_BREAK_MS);
    return getLocalTimes(start, start + SUGGESTED_BREAK_MS, timeZone);
}
