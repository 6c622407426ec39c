import { clipBreaks } from './breaks.js';
import { addDaysToDate, getLocalDate } from './dates.js';

const MINUTE_MS = 60_000;

// Times count in whole clock minutes, so that the start, end, break and net time that people see add up.
function countMinutes(start, end) {
    return Math.max(0, Math.floor(new Date(end) / MINUTE_MS) - Math.floor(new Date(start) / MINUTE_MS));
}

/** Returns `{ breakMinutes, netMinutes }`. An open entry runs until `now`, and counts as 0 without `now`. */
export function getEntryDurations(entry, now = entry.clockIn) {
    const end = entry.clockOut ?? new Date(now).toISOString();
    const breakMinutes = clipBreaks(entry.breaks, entry.clockIn, end).reduce(
        (sum, { startsAt, endsAt }) => sum + countMinutes(startsAt, endsAt),
        0,
    );
    return { breakMinutes, netMinutes: countMinutes(entry.clockIn, end) - breakMinutes };
}

/** Returns the net `{ workMinutes, absenceMinutes }` of `entries`. Open entries count only with `now`. */
export function sumEntries(entries, now) {
    const sumKind = (kind) =>
        entries
            .filter((entry) => entry.kind === kind)
            .reduce((sum, entry) => sum + getEntryDurations(entry, now).netMinutes, 0);
    return { workMinutes: sumKind('work'), absenceMinutes: sumKind('absence') };
}

/** Returns `{ date, workMinutes, absenceMinutes, isRunning }` for each day of `week`. An entry counts on its first day. */
export function listDailyTotals(entries, week, { now, timeZone }) {
    return Array.from({ length: 7 }, (_, dayIndex) => {
        const date = addDaysToDate(week.from, dayIndex);
        const dayEntries = entries.filter(({ clockIn }) => getLocalDate(clockIn, timeZone) === date);
        return {
            date,
            ...sumEntries(dayEntries, now),
            isRunning: dayEntries.some(({ clockOut }) => clockOut === null),
        };
    });
}

/** Returns the whole seconds worked in the open `entry` until `now`. */
export function countNetSeconds(entry, now) {
    const breakMs = clipBreaks(entry.breaks, entry.clockIn, new Date(now).toISOString()).reduce(
        (sum, { startsAt, endsAt }) => sum + (new Date(endsAt) - new Date(startsAt)),
        0,
    );
    return Math.max(0, Math.floor((new Date(now) - new Date(entry.clockIn) - breakMs) / 1000));
}
