import { findRunningBreak } from '@chalkline/domain/breaks';
import { getLocalDate } from '@chalkline/domain/dates';
import { getEntryDurations } from '@chalkline/domain/timeTotals';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useFormatters } from '../../hooks/useFormatters';
import { useNowSelector } from '../../hooks/useNowSelector';
import { useOrganization } from '../../hooks/useWorkspace';
import { joinDetails } from '../../utils/text';
import { EntryStatusChip } from '../time/EntryStatusChip';
import { useEntryTexts } from '../time/useEntryTexts';

/** "Clocked in · Hall 3". */
export function OpenEntryChip({ entry, status }) {
    const { t } = useTranslation();
    const { title } = useEntryTexts(entry);
    const stateText = status === 'onBreak' ? t('time.status.onBreak') : t('clock.clockedIn');
    return <EntryStatusChip status={status} label={joinDetails([stateText, title])} />;
}

/** "Since 06:58 · 30 min break", or when the running break started. */
export function OpenEntryCaption({ entry, status, centered }) {
    const { t } = useTranslation();
    const { timeZone } = useOrganization();
    const { formatDate, formatDuration, formatTime, getToday } = useFormatters();
    const today = useNowSelector(getToday);
    const breakMinutes = useNowSelector((now) => getEntryDurations(entry, now).breakMinutes);
    const start = status === 'onBreak' ? findRunningBreak(entry.breaks).startsAt : entry.clockIn;
    const date = getLocalDate(start, timeZone);
    const time = date === today ? formatTime(start) : `${formatDate(date, 'weekdayDayMonth')} ${formatTime(start)}`;
    const showsBreak = breakMinutes > 0 && status !== 'overdue';
    return (
        <AppText variant="caption" secondary centered={centered}>
            {joinDetails([
                t('time.since', { time }),
                showsBreak && t('time.breakDuration', { duration: formatDuration(breakMinutes) }),
            ])}
        </AppText>
    );
}
