import { isReviewed } from '@chalkline/domain/reviews';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';

const STATUS_STYLES = {
    pending: { icon: 'clock', tone: 'amber' },
    submitted: { icon: 'send', tone: 'amber' },
    approved: { icon: 'check-circle', tone: 'green' },
    rejected: { icon: 'x-circle', tone: 'red' },
};

/** Omitted beside "Not sent", where "Submitted" would claim that the reviewer has the record. */
export function ReviewStatusChip({ record }) {
    const { t } = useTranslation();
    if (record.syncState === 'failed' && !isReviewed(record)) {
        return null;
    }
    return <Chip label={t(`approvals.status.${record.status}`)} {...STATUS_STYLES[record.status]} />;
}
