import { getLocalDate } from './dates.js';
import { sumEntries } from './timeTotals.js';

const MINUTE_MS = 60_000;
const MAX_DAY_MINUTES = 10 * 60;
const MAX_STRETCH_MS = 6 * 60 * MINUTE_MS;
const MAX_ONLINE_DELAY_MS = 5 * MINUTE_MS;

function wasRecordedOffline({ source, clockIn, receivedAt }) {
    return source === 'clock' && new Date(receivedAt) - new Date(clockIn) > MAX_ONLINE_DELAY_MS;
}

/** Returns the `[start, end]` times in epoch milliseconds between an entry's breaks. */
function listWorkIntervals({ clockIn, clockOut, breaks }, now) {
    const starts = [clockIn, ...breaks.map(({ endsAt }) => endsAt ?? now)];
    const ends = [...breaks.map(({ startsAt }) => startsAt), clockOut ?? now];
    return starts.map((start, index) => [new Date(start).getTime(), new Date(ends[index]).getTime()]);
}

// A switch of project starts a new entry, but is no break.
function hasLongStretch(entries, now) {
    let [stretchStart, stretchEnd] = [0, 0];
    for (const [start, end] of entries.flatMap((entry) => listWorkIntervals(entry, now))) {
        stretchStart = start - stretchEnd < MINUTE_MS ? stretchStart : start;
        stretchEnd = end;
        if (stretchEnd - stretchStart > MAX_STRETCH_MS) {
            return true;
        }
    }
    return false;
}

function hasLongDay(entries, { now, timeZone }) {
    const minutesByDate = new Map();
    for (const entry of entries) {
        const date = getLocalDate(entry.clockIn, timeZone);
        minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + sumEntries([entry], now).workMinutes);
    }
    return [...minutesByDate.values()].some((minutes) => minutes > MAX_DAY_MINUTES);
}

/** Lists what needs a look in one person's `entries`, which are sorted by their start. */
export function listTimeFlags(entries, { now, timeZone }) {
    const workEntries = entries.filter(({ kind }) => kind === 'work');
    const flags = {
        open: workEntries.some(({ clockOut }) => clockOut === null),
        longDay: hasLongDay(workEntries, { now, timeZone }),
        noBreak: hasLongStretch(workEntries, now),
        offline: workEntries.some(wasRecordedOffline),
    };
    return Object.keys(flags).filter((name) => flags[name]);
}
