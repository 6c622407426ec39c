import { addDaysToDate, getLocalDate } from '@chalkline/domain/dates';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useOrganization } from '../../hooks/useWorkspace';
import { useEntryTexts } from '../time/useEntryTexts';

/** "18 Jan – 22 Jan, 25 Jan" for sorted `dates`. */
function formatDateRanges(dates, formatDate) {
    const starts = dates.filter((date) => !dates.includes(addDaysToDate(date, -1)));
    const ends = dates.filter((date) => !dates.includes(addDaysToDate(date, 1)));
    return starts
        .map((start, index) =>
            start === ends[index] ? formatDate(start) : `${formatDate(start)} – ${formatDate(ends[index])}`,
        )
        .join(', ');
}

/** Returns a request group's `title`, `dateText`, `timeText` and `dates`. `dayCountText` is null for a single day. */
export function useRequestTexts({ requests, proposedEntries }) {
    const { t } = useTranslation();
    const { timeZone } = useOrganization();
    const { formatDate } = useFormatters();
    const { timeText } = useEntryTexts(proposedEntries[0]);
    const [{ type, absenceType }] = requests;
    const dates = requests.map(({ proposedStart }) => getLocalDate(proposedStart, timeZone));
    const isSingleDay = dates.length === 1;
    const hasSpecificAbsenceType = type === 'absence' && absenceType !== 'other';
    return {
        title: hasSpecificAbsenceType ? t(`time.absenceTypes.${absenceType}`) : t(`timeRequests.types.${type}`),
        dateText: isSingleDay ? formatDate(dates[0], 'weekdayDayMonth') : formatDateRanges(dates, formatDate),
        dayCountText: isSingleDay ? null : t('timeRequests.dayCount', { count: dates.length }),
        timeText,
        dates,
    };
}
