import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useFormatters } from '../../hooks/useFormatters';
import { useEntryTexts } from '../time/useEntryTexts';

export function OverlapWarning({ entry }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const { title, timeText, date } = useEntryTexts(entry);
    const message = t('timeRequests.overlap.message', { title, date: formatDate(date), times: timeText });
    return <Banner tone="orange" icon="alert-triangle" message={message} />;
}
