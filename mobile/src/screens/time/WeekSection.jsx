import { getWeek } from '@chalkline/domain/periods';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LEAD_CARD_OVERLAP } from '../../components/Header';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { useUserEntries } from '../../hooks/useTimeEntries';
import { useEntryRequests } from '../../hooks/useTimeRequests';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { EntryCard } from './EntryCard';
import { usePeriod } from './usePeriod';
import { WeekSummary } from './WeekSummary';

function EmptyWeek({ isOwn, isCurrent, onShowCurrent }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const clockAction = isOwn && { icon: 'clock', label: t('clock.open'), onPress: () => navigation.navigate('Clock') };
    const returnAction = { icon: 'calendar', label: t('time.week.showCurrent'), onPress: onShowCurrent };
    return (
        <EmptyState
            icon="clock"
            title={t('time.week.empty.title')}
            message={isOwn ? t('time.week.empty.ownMessage') : t('time.week.empty.memberMessage')}
            action={isCurrent ? clockAction : returnAction}
        />
    );
}

/** One user's entries by week. It calls `renderHeader(headerProps, week)`. */
export function WeekSection({ userId, initialDate, renderHeader }) {
    const isOwn = useCurrentUser().id === userId;
    const { period: week, isCurrent, selectDate, selectToday } = usePeriod(getWeek, initialDate);
    const query = useUserEntries(userId, week);
    const entries = query.data ?? [];
    const { data: requests = [] } = useEntryRequests(entries.map(({ id }) => id));

    const hasPendingRequest = ({ id }) =>
        requests.some(({ entryId, status }) => entryId === id && status === 'pending');

    return (
        <Screen>
            {renderHeader({ overlap: LEAD_CARD_OVERLAP }, week)}
            <RecordList
                overlapsHeader
                query={query}
                header={<WeekSummary week={week} entries={query.data} hasError={query.isError} onChange={selectDate} />}
                renderItem={(entry) => <EntryCard entry={entry} hasPendingRequest={hasPendingRequest(entry)} />}
                emptyState={<EmptyWeek isOwn={isOwn} isCurrent={isCurrent} onShowCurrent={selectToday} />}
            />
        </Screen>
    );
}
