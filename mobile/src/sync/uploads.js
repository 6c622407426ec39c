import { ApiError } from '@chalkline/domain/errors';
import { isRefusal } from '../api/errors';
import { uploadMedia } from '../api/files';

// A file that keeps failing must not block other actions, and an unreachable server must not be offered every file.
const MAX_FAILURES_PER_RUN = 3;

function findNextUpload(outbox, skippedGroupIds) {
    for (const item of outbox.iterateUploads()) {
        if (item.state === 'waiting' && !skippedGroupIds.has(item.groupId)) {
            return item;
        }
    }
    return null;
}

async function sendUpload({ files, transfers, unsentMedia, syncStore }, item) {
    const path = unsentMedia.getPath(item.docId);
    if ((await files.getSize(path)) === null) {
        throw new ApiError(410, 'file_missing', `The file of upload ${item.id} is not on this phone`);
    }
    const onProgress = (fraction) => syncStore.setState({ activeUpload: { localKey: item.docId, fraction } });
    onProgress(0);
    try {
        return await uploadMedia(transfers, { path, onProgress });
    } finally {
        syncStore.setState({ activeUpload: null });
    }
}

/** Saves the storage key or the refusal. Throws if the upload must be tried again. */
async function attemptUpload(context, item, countsAttempt) {
    const { outbox, onRefusal } = context;
    try {
        await outbox.markUploaded(item, await sendUpload(context, item));
    } catch (error) {
        if (!isRefusal(error)) {
            await outbox.recordFailedAttempt(countsAttempt() ? [item] : [], error);
            throw error;
        }
        await outbox.markRefused(item, error);
        onRefusal({ item, error });
    }
}

/** Uploads the waiting files in order. Each storage key is saved at once, so a retry starts at the file that failed. */
export async function uploadFiles(context, { countsAttempt, onUploaded }) {
    const failedGroupIds = new Set();
    let retryError = null;
    let item = findNextUpload(context.outbox, failedGroupIds);
    while (item && failedGroupIds.size < MAX_FAILURES_PER_RUN) {
        try {
            await attemptUpload(context, item, countsAttempt);
            onUploaded();
        } catch (error) {
            failedGroupIds.add(item.groupId);
            retryError = error;
        }
        item = findNextUpload(context.outbox, failedGroupIds);
    }
    if (retryError) {
        throw retryError;
    }
}
