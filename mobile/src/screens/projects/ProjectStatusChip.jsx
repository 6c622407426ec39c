import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';

const STATUS_STYLES = {
    planned: { icon: 'calendar', tone: 'blue' },
    active: { icon: 'play', tone: 'green' },
    paused: { icon: 'pause', tone: 'amber' },
    completed: { icon: 'check', tone: 'gray' },
};

export function ProjectStatusChip({ status }) {
    const { t } = useTranslation();
    return <Chip label={t(`projects.status.${status}`)} {...STATUS_STYLES[status]} />;
}
