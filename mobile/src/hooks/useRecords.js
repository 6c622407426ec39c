import { NavigationContext } from '@react-navigation/native';
import { hashKey, keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { useWorkspace } from './useWorkspace';

const PAGE_SIZE = 40;

/**
 * Runs `read(records, params)`, and again whenever one of `collections` changes. `name` must be unique.
 * A covered screen or an inactive tab stays mounted, so it postpones those further reads until it has the focus.
 */
export function useRecordQuery({ name, collections, read, params = {}, enabled = true, ...options }) {
    const { records } = useWorkspace();
    const queryClient = useQueryClient();
    // Undefined outside a screen. `useIsFocused` would re-render every row during a transition.
    const navigation = use(NavigationContext);
    const queryKey = [name, params];
    const query = useQuery({
        queryKey,
        queryFn: () => read(records, params),
        meta: { collections },
        enabled: ({ state }) => enabled && (state.data === undefined || !navigation || navigation.isFocused()),
        ...options,
    });

    const handleFocus = useEffectEvent(() => {
        if (enabled && queryClient.getQueryState(queryKey)?.isInvalidated) {
            query.refetch({ cancelRefetch: false });
        }
    });
    useEffect(() => navigation?.addListener('focus', () => handleFocus()), [navigation]);

    return query;
}

/** Like `useRecordQuery`, with a `params.limit` that `loadMore()` raises by a page. */
export function usePagedRecordQuery({ params, ...options }) {
    const paramsKey = hashKey([params]);
    const [page, setPage] = useState({ paramsKey, limit: PAGE_SIZE });
    const limit = page.paramsKey === paramsKey ? page.limit : PAGE_SIZE;
    const { data, error, isPending, isError, refetch } = useRecordQuery({
        ...options,
        params: { ...params, limit },
        placeholderData: keepPreviousData,
    });

    function loadMore() {
        if (data?.length === limit) {
            setPage({ paramsKey, limit: limit + PAGE_SIZE });
        }
    }

    return { data, error, isPending, isError, refetch, loadMore };
}

/** `data` is null when the record is not on this phone. */
export function useRecord(collection, id) {
    return useRecordQuery({
        name: 'record',
        collections: [collection],
        params: { collection, id },
        read: (records) => records.findRecord(collection, id),
    });
}

export function useRecordsById(collection, ids) {
    return useRecordQuery({
        name: 'recordsById',
        collections: [collection],
        params: { collection, ids },
        read: (records) => records.listRecordsById(collection, ids),
    });
}
