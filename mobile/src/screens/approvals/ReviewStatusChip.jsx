import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';

const STATUS_STYLES = {
    pending: { icon: 'clock', tone: 'amber' },
    submitted: { icon: 'send', tone: 'amber' },
    approved: { icon: 'check-circle', tone: 'green' },
    rejected: { icon: 'x-circle', tone: 'red' },
};

export function ReviewStatusChip({ status }) {
    const { t } = useTranslation();
    return <Chip label={t(`approvals.status.${status}`)} {...STATUS_STYLES[status]} />;
}
