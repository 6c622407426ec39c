import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from './useWorkspace';

const DOWNLOAD_RETRY_MS = 10_000;

/** `data` is the file's URI on this phone. A missing file is downloaded, and a failed download is repeated. */
export function useMediaUri({ storageKey, variant, extension }) {
    const { mediaCache } = useWorkspace();
    return useQuery({
        queryKey: ['mediaUri', storageKey, variant],
        queryFn: () => mediaCache.loadUri({ storageKey, variant, extension }),
        enabled: Boolean(storageKey),
        refetchInterval: ({ state }) => state.status === 'error' && DOWNLOAD_RETRY_MS,
    });
}
