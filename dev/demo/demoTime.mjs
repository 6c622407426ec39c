import { addDaysToDate, getLocalDate } from '@chalkline/domain/dates';
import { TZDate } from '@date-fns/tz';

export const TIME_ZONE = 'Europe/Berlin';

/** Returns the `YYYY-MM-DD` day that is `dayOffset` days from today. */
export function getDemoDate(dayOffset) {
    return addDaysToDate(getLocalDate(Date.now(), TIME_ZONE), dayOffset);
}

/** Returns the instant of the local `HH:mm` time on that day. */
export function getDemoTime(dayOffset, time) {
    const [year, month, day] = getDemoDate(dayOffset).split('-').map(Number);
    const [hours, minutes] = time.split(':').map(Number);
    return new Date(new TZDate(year, month - 1, day, hours, minutes, TIME_ZONE).getTime()).toISOString();
}
