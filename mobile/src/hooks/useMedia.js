import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useWorkspace } from './useWorkspace';

const DOWNLOAD_RETRY_MS = 10_000;

function getProgressKey({ storageKey, variant }) {
    return ['downloadProgress', storageKey, variant];
}

/** `data` is the file's URI on this phone. A missing file is downloaded, and a failed download is repeated. */
export function useMediaUri({ storageKey, variant, extension }) {
    const { mediaCache } = useWorkspace();
    const queryClient = useQueryClient();
    const setProgress = (fraction) => queryClient.setQueryData(getProgressKey({ storageKey, variant }), fraction);

    async function loadUri() {
        try {
            return await mediaCache.loadUri({ storageKey, variant, extension, onProgress: setProgress });
        } catch (error) {
            setProgress(0);
            throw error;
        }
    }

    return useQuery({
        queryKey: ['mediaUri', storageKey, variant],
        queryFn: loadUri,
        enabled: Boolean(storageKey),
        refetchInterval: ({ state }) => state.status === 'error' && DOWNLOAD_RETRY_MS,
    });
}

/** Returns the fraction of `media` that its `useMediaUri` has downloaded. */
export function useDownloadProgress(media) {
    return useQuery({ queryKey: getProgressKey(media), queryFn: skipToken }).data ?? 0;
}
