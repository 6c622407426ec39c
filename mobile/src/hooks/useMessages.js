import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { findChannel } from '../storage/queries/channels';
import {
    findHitAnchor,
    findLatestAnchor,
    findUnreadAnchor,
    readMessageRange,
    searchMessages,
} from '../storage/queries/messages';
import { useDebouncedValue } from './useDebouncedValue';
import { usePagedRecordQuery, useRecordQuery } from './useRecords';
import { useServices } from './useRuntime';
import { useSyncState, useWorkspace } from './useWorkspace';

const PAGE_SIZE = 40;
const FIRST_PAGE_LIMITS = { olderLimit: 30, newerLimit: 30 };
const MIN_SPARE_COUNT = 20;
const SEARCH_DELAY_MS = 200;

// Read once, so that the anchor stays where it is while `lastReadAt` advances.
function useOpeningAnchor(channelId) {
    const { records, userId } = useWorkspace();
    const hasSynced = useSyncState((state) => state.lastSyncAt !== null);
    return useQuery({
        queryKey: ['openingAnchor', channelId, useId()],
        async queryFn() {
            // A cached `useChannel` result can predate the read mark of the last visit.
            const channel = await findChannel(records, { channelId });
            return findUnreadAnchor(records, { channelId, userId, lastReadAt: channel?.lastReadAt });
        },
        enabled: hasSynced,
        gcTime: 0,
    });
}

/** `data` is a `readMessageRange` result that starts around the first unread message. A jump sets a new `anchor.key`. */
export function useMessages(channelId) {
    const { records } = useWorkspace();
    const { createId } = useServices();
    const anchorQuery = useOpeningAnchor(channelId);
    const [range, setRange] = useState(FIRST_PAGE_LIMITS);
    const params = { channelId, anchor: anchorQuery.data, ...range };
    const rangeQuery = useRecordQuery({
        name: 'messageRange',
        collections: ['messages'],
        read: readMessageRange,
        params,
        enabled: Boolean(params.anchor),
        placeholderData: keepPreviousData,
        gcTime: 0,
    });
    const { data, isPlaceholderData } = rangeQuery;
    const { error, isPending, isError, refetch } = anchorQuery.isError ? anchorQuery : rangeQuery;

    function setAnchor(anchor) {
        setRange({ ...FIRST_PAGE_LIMITS, anchor: { ...anchor, key: createId() } });
    }

    function loadOlder() {
        if (!isPlaceholderData && data.precedingMessage) {
            setRange((current) => ({ ...current, olderLimit: range.olderLimit + PAGE_SIZE }));
        }
    }

    // The limit stays ahead of the channel's end, so that an incoming message falls inside the range.
    function loadNewer() {
        if (!isPlaceholderData && range.newerLimit - data.newerCount < MIN_SPARE_COUNT) {
            setRange((current) => ({ ...current, newerLimit: range.newerLimit + PAGE_SIZE }));
        }
    }

    async function loadLatest() {
        if (!data || (await rangeQuery.refetch()).data?.hasNewer) {
            setAnchor(await findLatestAnchor(records, { channelId }));
        }
    }

    async function loadHit(messageId) {
        setAnchor(await findHitAnchor(records, { channelId, messageId }));
    }

    return { data, error, isPending, isError, refetch, loadOlder, loadNewer, loadLatest, loadHit };
}

export function useMessageSearch(channelId, typedText) {
    const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
    return usePagedRecordQuery({
        name: 'messageSearch',
        collections: ['messages'],
        read: searchMessages,
        params: { channelId, searchText },
        enabled: searchText !== '',
    });
}

/** Returns the `{ code, details }` for which the message was not sent, if any. */
export function useMessageError(messageId) {
    return useSyncState(
        ({ unsentChanges }) => unsentChanges.find(({ items }) => items.some(({ docId }) => docId === messageId))?.error,
    );
}
