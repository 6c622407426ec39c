import { countDaysBetween, getLocalDate, getLocalTime } from '@chalkline/domain/dates';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { pl } from 'date-fns/locale/pl';
import { parseISO } from 'date-fns/parseISO';

export const DATE_LOCALES = { en: enGB, de, pl, es };

/** Formats in the reader's `language` and the organization's `timeZone`. Patterns are under `common.formats`. */
export function createFormatters({ t, language, timeZone, getNow }) {
    const getToday = () => getLocalDate(getNow(), timeZone);

    function applyPattern(date, patternName) {
        return format(date, t(`common.formats.${patternName}`), { locale: DATE_LOCALES[language] });
    }

    /** Formats a `YYYY-MM-DD` day, which is the same day in every zone. Another year is always named. */
    function formatDate(isoDate, patternName = 'dayMonth') {
        const isThisYear = isoDate.slice(0, 4) === getToday().slice(0, 4);
        return applyPattern(parseISO(isoDate), isThisYear ? patternName : 'dayMonthYear');
    }

    /** "07:05" in every language. */
    function formatTime(instant) {
        return getLocalTime(instant, timeZone);
    }

    /** "Today", "Yesterday", "Tomorrow" or "Tue 5 Jan". */
    function formatRelativeDate(isoDate) {
        const relativeKeys = { [-1]: 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };
        const key = relativeKeys[countDaysBetween(getToday(), isoDate)];
        return key ? t(key) : formatDate(isoDate, 'weekdayDayMonth');
    }

    function formatDateTime(instant) {
        return `${formatRelativeDate(getLocalDate(instant, timeZone))} ${formatTime(instant)}`;
    }

    function formatNumber(value, options) {
        return new Intl.NumberFormat(language, options).format(value);
    }

    /** "2 h 43 min". */
    function formatDuration(minuteCount) {
        const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
        if (hours === 0) {
            return t('common.duration.minutes', { minutes });
        }
        return t(minutes === 0 ? 'common.duration.hours' : 'common.duration.hoursMinutes', { hours, minutes });
    }

    /** "8:45". */
    function formatHoursMinutes(minuteCount) {
        return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
    }

    /** "Week 1 · 4 Jan – 10 Jan" for a week, and "January 2027" for a month. */
    function formatPeriod({ from, to, weekNumber }) {
        if (!weekNumber) {
            return applyPattern(parseISO(from), 'monthYear');
        }
        return t('common.period.week', {
            weekNumber,
            from: applyPattern(parseISO(from), 'dayMonth'),
            to: formatDate(to),
        });
    }

    /** "07:00 – 15:30". */
    function formatTimeRange(start, end) {
        return `${formatTime(start)} – ${formatTime(end)}`;
    }

    function formatFileSize(sizeBytes) {
        const kilobytes = Math.ceil(sizeBytes / 1024);
        return kilobytes < 1000
            ? `${kilobytes} KB`
            : `${formatNumber(kilobytes / 1024, { maximumFractionDigits: 1 })} MB`;
    }

    return {
        formatDuration,
        formatHoursMinutes,
        formatPeriod,
        formatTimeRange,
        formatFileSize,
        getToday,
        applyPattern,
        formatDate,
        formatTime,
        formatRelativeDate,
        formatDateTime,
        formatNumber,
    };
}
