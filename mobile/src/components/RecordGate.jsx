import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useClearOpenFormOnLeave } from '../hooks/useDraftForm';
import { useSyncOnce } from '../hooks/useSyncOnce';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { QueryPlaceholder } from './QueryPlaceholder';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { DetailSkeleton } from './Skeleton';

// A link can name a record that has not synced yet, so "Not found" waits for one pull.
function MissingRecord({ query }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isSyncing = useSyncOnce();
    // A form whose record is gone must not reopen at every launch.
    useClearOpenFormOnLeave();
    if (isSyncing || query.isFetching) {
        return <DetailSkeleton />;
    }
    return (
        <EmptyState
            icon="search"
            title={t('common.notFound.title')}
            message={t('common.notFound.message')}
            action={{ label: t('common.notFound.action'), icon: 'arrow-left', onPress: () => navigation.goBack() }}
        />
    );
}

/** Renders `children(data)` once `query` has its record. Until then it is the screen: loading, error or "Not found". */
export function RecordGate({ query, title, isPermitted = true, children }) {
    if (query.data && isPermitted) {
        return children(query.data);
    }
    return (
        <Screen>
            <Header title={title} />
            <ScrollContent>
                <QueryPlaceholder query={query} skeleton={<DetailSkeleton />}>
                    <MissingRecord query={query} />
                </QueryPlaceholder>
            </ScrollContent>
        </Screen>
    );
}
