import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { describeError } from '../../i18n/errorText';

/** Words a stored `{ code, details }`, and names the time entry that it conflicts with, if any. */
export function useRefusalText(error) {
    const { t } = useTranslation();
    const { formatDateTime, formatTime } = useFormatters();
    const reason = describeError(t, error);
    const { clockIn, clockOut } = error.details ?? {};
    if (!clockIn) {
        return reason;
    }
    const times = `${formatDateTime(clockIn)} – ${clockOut ? formatTime(clockOut) : '…'}`;
    return t('sync.conflictingEntry', { reason, times });
}
