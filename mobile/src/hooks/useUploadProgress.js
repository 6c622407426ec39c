import { useSyncState } from './useWorkspace';

/** Returns the sent fraction of the file with `localKey` while it is being uploaded, and otherwise null. */
export function useUploadProgress(localKey) {
    return useSyncState(({ activeUpload }) =>
        activeUpload && activeUpload.localKey === localKey ? activeUpload.fraction : null,
    );
}
