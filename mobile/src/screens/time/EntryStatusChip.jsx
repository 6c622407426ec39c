import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';

const STATUS_STYLES = {
    refused: { icon: 'alert-circle', tone: 'red' },
    absence: { icon: 'sun', tone: 'violet' },
    overdue: { icon: 'alert-triangle', tone: 'orange' },
    onBreak: { icon: 'coffee', tone: 'amber' },
    running: { icon: 'play', tone: 'green' },
};

/** Shows a status from `useEntryStatus`. A closed entry has no chip. */
export function EntryStatusChip({ status, label }) {
    const { t } = useTranslation();
    return status === 'closed' ? null : <Chip label={label ?? t(`time.status.${status}`)} {...STATUS_STYLES[status]} />;
}
