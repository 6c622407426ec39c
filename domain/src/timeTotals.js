import { clipBreaks } from './breaks.js';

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
