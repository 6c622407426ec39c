import { runWriteTransaction } from '../../db/transactions.js';
import { deleteMediaObject } from '../../media/mediaObjects.js';
import * as queries from './cleanupQueries.js';

/** Deletes the queued media of `orgId`, or of every organization. An entry that fails stays for the next job run. */
export async function deleteQueuedMedia({ pool, mediaStore, logger }, orgId) {
    for (const media of await queries.listMediaDeletions(pool, orgId)) {
        try {
            await deleteMediaObject(mediaStore, media.orgId, media.storageKey);
            await queries.completeMediaDeletion(pool, media);
        } catch (error) {
            logger.warn({ error, orgId: media.orgId }, 'Media deletion failed');
        }
    }
}

/** A phone that names a deleted upload is refused with `unknownStorageKeys`, and uploads the file again. */
export async function deleteUnusedMedia(context) {
    for (const orgId of await queries.listOrganizationsWithUnusedMedia(context.pool)) {
        await runWriteTransaction(context, orgId, (transaction) => queries.queueMediaDeletions(transaction));
    }
    await deleteQueuedMedia(context);
}
