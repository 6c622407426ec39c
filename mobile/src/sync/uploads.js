import { ApiError } from '@chalkline/domain/errors';
import { isRefusal } from '../api/errors';
import { uploadMedia } from '../api/files';

function findNextUpload(outbox) {
    return outbox.listItems().find((item) => item.op === 'upload' && item.state === 'waiting');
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

/** Uploads the waiting files in order. Each storage key is saved at once, so a retry starts at the file that failed. */
export async function uploadFiles(context, { countsAttempt, onUploaded }) {
    const { outbox, onRefusal } = context;
    for (let item = findNextUpload(outbox); item; item = findNextUpload(outbox)) {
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
        onUploaded();
    }
}
