import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

export function useProjectDates({ startDate, endDate }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const start = formatDate(startDate, 'dayMonthYear');
    return endDate ? `${start} – ${formatDate(endDate, 'dayMonthYear')}` : t('projects.fromDate', { start });
}
