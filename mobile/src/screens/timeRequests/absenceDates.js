import { addDaysToDate, countDaysBetween } from '@chalkline/domain/dates';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';

export const MAX_ABSENCE_DAYS = 42;

/** Returns the error code of `lastDate`, or null. A null `lastDate` means a single day. */
export function findLastDateErrorCode({ date, lastDate }) {
    const dayCount = countDaysBetween(date, lastDate ?? date) + 1;
    if (dayCount < 1) {
        return 'last_day_before_first';
    }
    return dayCount > MAX_ABSENCE_DAYS ? 'too_many' : null;
}

/** Lists every day from `date` to `lastDate`, or none if that range is invalid. */
export function listRangeDates({ date, lastDate }) {
    const length = findLastDateErrorCode({ date, lastDate }) ? 0 : countDaysBetween(date, lastDate ?? date) + 1;
    return Array.from({ length }, (_, index) => addDaysToDate(date, index));
}

/** `selectionByDate` holds the user's choices. Any other day is selected, unless it is a weekend inside the range. */
export function listSelectedDates({ date, lastDate, selectionByDate }) {
    const rangeDates = listRangeDates({ date, lastDate });
    const isSelectedByDefault = (day) => day === date || day === lastDate || !isWeekend(parseISO(day));
    return rangeDates.length === 1
        ? rangeDates
        : rangeDates.filter((day) => selectionByDate[day] ?? isSelectedByDefault(day));
}

/** The inverse of `listSelectedDates`, for sorted `dates`. */
export function getRangeValues(dates) {
    const range = { date: dates[0], lastDate: dates.length > 1 ? dates.at(-1) : null };
    const selectionByDate = Object.fromEntries(listRangeDates(range).map((day) => [day, dates.includes(day)]));
    return { ...range, selectionByDate };
}
