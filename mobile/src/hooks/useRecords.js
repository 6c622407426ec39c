import { hashKey, keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWorkspace } from './useWorkspace';

const PAGE_SIZE = 40;

/** Runs `read(records, params)`, and again whenever one of `collections` changes. `name` must be unique. */
export function useRecordQuery({ name, collections, read, params = {}, ...options }) {
    const { records } = useWorkspace();
    return useQuery({
        queryKey: [name, params],
        queryFn: () => read(records, params),
        meta: { collections },
        ...options,
    });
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
