import { useSyncState, useWorkspace } from '../hooks/useWorkspace';
import { ErrorState } from './ErrorState';
import { CardListSkeleton } from './Skeleton';

/** Stands in for a local `query` without results. The children, its empty state, show only once that is certain. */
export function QueryPlaceholder({ query, skeleton = <CardListSkeleton />, children }) {
    const { sync } = useWorkspace();
    const hasSynced = useSyncState((state) => state.lastSyncAt !== null);
    const isUnreachable = useSyncState((state) => !state.isOnline || state.lastError !== null);

    if (query.isError) {
        return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    if (!hasSynced && isUnreachable) {
        return <ErrorState error={{ code: 'network' }} onRetry={sync.syncNow} />;
    }
    return query.isPending || !hasSynced ? skeleton : children;
}
