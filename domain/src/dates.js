import { tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

const MAX_CACHED_OFFSET_COUNT = 10_000;
const midnightOffsetCache = new Map();

function getMidnightOffset(dayIndex, timeZone) {
    const key = `${timeZone} ${dayIndex}`;
    if (!midnightOffsetCache.has(key)) {
        if (midnightOffsetCache.size >= MAX_CACHED_OFFSET_COUNT) {
            midnightOffsetCache.clear();
        }
        midnightOffsetCache.set(key, tzOffset(timeZone, new Date(dayIndex * millisecondsInDay)));
    }
    return midnightOffsetCache.get(key);
}

// `tzOffset` is slow through the phone's Intl polyfill. Only a UTC day with a clock change needs a call per instant.
function getOffsetMs(timestampMs, timeZone) {
    const dayIndex = Math.floor(timestampMs / millisecondsInDay);
    const startOffset = getMidnightOffset(dayIndex, timeZone);
    const hasClockChange = startOffset !== getMidnightOffset(dayIndex + 1, timeZone);
    return (hasClockChange ? tzOffset(timeZone, new Date(timestampMs)) : startOffset) * millisecondsInMinute;
}

/** Returns the calendar day of a Date as `YYYY-MM-DD`, in that Date's own zone. */
export function formatIsoDate(date) {
    return formatISO(date, { representation: 'date' });
}

function formatWallClock(instant, timeZone) {
    const timestampMs = new Date(instant).getTime();
    return new Date(timestampMs + getOffsetMs(timestampMs, timeZone)).toISOString();
}

/** Returns the `YYYY-MM-DD` day on which `instant` falls in `timeZone`. */
export function getLocalDate(instant, timeZone) {
    return formatWallClock(instant, timeZone).slice(0, 10);
}

export function addDaysToDate(isoDate, dayCount) {
    return formatIsoDate(addDays(parseISO(isoDate), dayCount));
}

export function countDaysBetween(fromIsoDate, toIsoDate) {
    return differenceInCalendarDays(parseISO(toIsoDate), parseISO(fromIsoDate));
}

/** Returns the `HH:mm` time of `instant` in `timeZone`. */
export function getLocalTime(instant, timeZone) {
    return formatWallClock(instant, timeZone).slice(11, 16);
}

/**
 * Returns the UTC timestamp of an `HH:mm` time on a `YYYY-MM-DD` day in `timeZone`. A time that a clock change
 * repeats means its first occurrence, and one that it skips moves forward by the skipped duration.
 */
export function getInstant(isoDate, time, timeZone) {
    const wallClockMs = Date.parse(`${isoDate}T${time}:00Z`);
    const earlierOffsetMs = getOffsetMs(wallClockMs - millisecondsInDay, timeZone);
    const laterOffsetMs = getOffsetMs(wallClockMs + millisecondsInDay, timeZone);
    const isInEffect = (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs;
    const offsetMs = [earlierOffsetMs, laterOffsetMs].find(isInEffect) ?? earlierOffsetMs;
    return new Date(wallClockMs - offsetMs).toISOString();
}
