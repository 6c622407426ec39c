import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/text';
import { EntryCard } from '../time/EntryCard';
import { useWorkday } from './useWorkday';

export function TodayEntries() {
    const { t } = useTranslation();
    const { formatDuration } = useFormatters();
    const { entries, workMinutes } = useWorkday();
    if (entries.every(({ clockOut }) => clockOut === null)) {
        return null;
    }
    return (
        <>
            <SectionHeader title={joinDetails([t('common.today'), formatDuration(workMinutes)])} />
            {entries.map((entry) => (
                <EntryCard key={entry.id} entry={entry} />
            ))}
        </>
    );
}
