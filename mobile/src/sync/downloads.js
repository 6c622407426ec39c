import pLimit from 'p-limit';

const CONCURRENCY = 4;
// One unavailable file must not block the others, and an unreachable server must not be asked for them all.
const MAX_CONSECUTIVE_FAILURES = 8;

/** Evicts what the phone must not keep, and downloads the thumbnails and plans that it lacks. */
export async function refreshOfflineMedia({ mediaCache }) {
    await mediaCache.evictFiles();
    let failureCount = 0;
    let lastError = null;

    async function downloadFile(media) {
        if (failureCount >= MAX_CONSECUTIVE_FAILURES) {
            return;
        }
        try {
            await mediaCache.downloadFile(media);
            failureCount = 0;
        } catch (error) {
            failureCount += 1;
            lastError = error;
        }
    }

    await pLimit(CONCURRENCY).map(await mediaCache.listMissingOfflineMedia(), downloadFile);
    if (lastError) {
        throw lastError;
    }
}
