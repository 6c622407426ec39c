import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserLookup } from '../../hooks/useUsers';

const STATUS_STYLES = {
    pending: { icon: 'clock', tone: 'amber' },
    approved: { icon: 'rotate-ccw', tone: 'gray' },
    rejected: { icon: 'x-circle', tone: 'red' },
};

// An approved correction shows the times that it replaced. Any other shows the times that it asks for.
function CorrectionRow({ request }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const getUser = useUserLookup();
    const { formatTime, formatTimeRange } = useFormatters();
    const [start, end] =
        request.status === 'approved'
            ? [request.previousStart, request.previousEnd]
            : [request.proposedStart, request.proposedEnd];
    return (
        <ListRow
            {...STATUS_STYLES[request.status]}
            title={end ? formatTimeRange(start, end) : t('time.since', { time: formatTime(start) })}
            subtitle={t(`time.entry.corrections.${request.status}`, { name: getUser(request.reviewerId).displayName })}
            onPress={() => navigation.navigate('TimeRequestDetail', { requestId: request.id })}
        />
    );
}

export function EntryCorrections({ corrections }) {
    const { t } = useTranslation();
    if (corrections.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title={t('time.entry.corrections.title')} />
            <RowGroup>
                {corrections.map((request) => (
                    <CorrectionRow key={request.id} request={request} />
                ))}
            </RowGroup>
        </>
    );
}
