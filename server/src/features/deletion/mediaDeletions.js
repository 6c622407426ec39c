import { getObjectName, VARIANT_EDGES_PX } from '../../media/mediaObjects.js';
import * as queries from './queries.js';

async function deleteStoredObjects(mediaStore, { orgId, storageKey }) {
    await mediaStore.deleteObject(getObjectName(orgId, storageKey));
    for (const variant of Object.keys(VARIANT_EDGES_PX)) {
        await mediaStore.deleteObject(getObjectName(orgId, storageKey, variant));
    }
}

/** Deletes the queued media of `orgId`, or of every organization. An entry that fails stays for the next job run. */
export async function deleteQueuedMedia({ pool, mediaStore, logger }, orgId) {
    for (const media of await queries.listMediaDeletions(pool, orgId)) {
        try {
            await deleteStoredObjects(mediaStore, media);
            await queries.completeMediaDeletion(pool, media);
        } catch (error) {
            logger.warn({ error, orgId: media.orgId }, 'Media deletion failed');
        }
    }
}
