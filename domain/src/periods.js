import { endOfMonth } from 'date-fns/endOfMonth';
import { getISOWeek } from 'date-fns/getISOWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { addDaysToDate, formatIsoDate, getInstant } from './dates.js';

// A period is `{ from, to }`: two `YYYY-MM-DD` days, both inclusive.

/** Returns the ISO week of a day, with its `weekNumber`. */
export function getWeek(isoDate) {
    const from = formatIsoDate(startOfISOWeek(parseISO(isoDate)));
    return { from, to: addDaysToDate(from, 6), weekNumber: getISOWeek(parseISO(isoDate)) };
}

export function getMonth(isoDate) {
    return { from: `${isoDate.slice(0, 7)}-01`, to: formatIsoDate(endOfMonth(parseISO(isoDate))) };
}

/** Returns the UTC timestamps that bound a period in `timeZone`. `end` is exclusive. */
export function getPeriodInstants({ from, to }, timeZone) {
    return { start: getInstant(from, '00:00', timeZone), end: getInstant(addDaysToDate(to, 1), '00:00', timeZone) };
}
