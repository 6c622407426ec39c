import { useShallow } from 'zustand/react/shallow';
import { useAction } from './useAction';
import { useUploadProgress } from './useUploadProgress';
import { useSyncState, useWorkspace } from './useWorkspace';

const UPLOAD_STATES_BY_SYNC_STATE = { pending: 'local', failed: 'failed' };

/** `uploadState` is 'local', 'uploading', 'uploaded' or 'failed'. `progress` is a fraction while it is 'uploading'. */
export function useFileUpload({ storageKey, syncState }) {
    const progress = useUploadProgress(storageKey);
    const uploadState = progress === null ? (UPLOAD_STATES_BY_SYNC_STATE[syncState] ?? 'uploaded') : 'uploading';
    return { uploadState, progress };
}

/** The failed changes that hold a file item's write for which `matchesItem` is true, and the action that retries them. */
export function useFailedFileChanges(matchesItem) {
    const { retryChanges } = useWorkspace();
    const isMatch = (item) => item.collection === 'fileItems' && matchesItem(item);
    const changes = useSyncState(
        useShallow((state) => state.unsentChanges.filter(({ error, items }) => error && items.some(isMatch))),
    );
    return {
        error: changes[0]?.error,
        itemCount: changes.flatMap(({ items }) => items.filter(isMatch)).length,
        retry: useAction(() => retryChanges(changes)),
    };
}
