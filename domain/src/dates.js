import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the calendar day of a Date as `YYYY-MM-DD`, in that Date's own zone. */
export function formatIsoDate(date) {
    return formatISO(date, { representation: 'date' });
}

function formatWallClock(instant, timeZone) {
    const date = new Date(instant);
    return addMinutes(date, tzOffset(timeZone, date)).toISOString();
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

/** Returns the UTC timestamp of an `HH:mm` time on a `YYYY-MM-DD` day in `timeZone`. */
export function getInstant(isoDate, time, timeZone) {
    const [year, month, day] = isoDate.split('-').map(Number);
    const [hours, minutes] = time.split(':').map(Number);
    return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime()).toISOString();
}
