import pLimit from 'p-limit';
import { isRefusal } from '../api/errors';

const CONCURRENCY = 4;
// One unavailable file must not block the others, and an unreachable server must not be asked for them all.
const MAX_CONSECUTIVE_FAILURES = 8;

/**
 * Downloads the thumbnails and plans that the phone lacks.
 * Storage keys that the server refuses are added to `refusedKeys` and not requested again.
 */
export async function downloadOfflineMedia({ mediaCache }, refusedKeys) {
    let failureCount = 0;
    let lastError = null;

    async function downloadFile(media) {
        if (failureCount >= MAX_CONSECUTIVE_FAILURES || refusedKeys.has(media.storageKey)) {
            return;
        }
        try {
            await mediaCache.downloadFile(media);
            failureCount = 0;
        } catch (error) {
            if (isRefusal(error)) {
                refusedKeys.add(media.storageKey);
            } else {
                failureCount += 1;
                lastError = error;
            }
        }
    }

    await pLimit(CONCURRENCY).map(await mediaCache.listMissingOfflineMedia(), downloadFile);
    if (lastError) {
        throw lastError;
    }
}
