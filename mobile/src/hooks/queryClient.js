import { QueryClient } from '@tanstack/react-query';
import { touchesCollections } from '../storage/recordStore';

export function createQueryClient() {
    // Queries read the phone's own storage: they run offline, and stay fresh until a write invalidates them.
    return new QueryClient({
        defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
    });
}

/** Refetches the queries that read a changed collection. Returns the function that stops it. */
export function invalidateOnChanges(queryClient, records) {
    return records.subscribe(async (changedCollections) => {
        const predicate = ({ meta }) =>
            Boolean(meta?.collections) && touchesCollections(changedCollections, meta.collections);
        // Invalidation alone would keep the result of a first read that started before the change.
        await queryClient.cancelQueries({ predicate });
        await queryClient.invalidateQueries({ predicate });
    });
}
