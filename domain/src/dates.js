import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the calendar day of a Date as `YYYY-MM-DD`, in that Date's own zone. */
export function formatIsoDate(date) {
    return formatISO(date, { representation: 'date' });
}

/** Returns the `YYYY-MM-DD` day on which `instant` falls in `timeZone`. */
export function getLocalDate(instant, timeZone) {
    return formatIsoDate(new TZDate(new Date(instant), timeZone));
}

export function addDaysToDate(isoDate, dayCount) {
    return formatIsoDate(addDays(parseISO(isoDate), dayCount));
}

export function countDaysBetween(fromIsoDate, toIsoDate) {
    return differenceInCalendarDays(parseISO(toIsoDate), parseISO(fromIsoDate));
}
