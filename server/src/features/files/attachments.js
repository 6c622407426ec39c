import { assertUploadsFound } from '@chalkline/domain/writes/references';
import * as queries from './queries.js';

/**
 * Attaches the actor's own uploads to a record, which lets everyone who sees the record download them.
 * Returns their media objects. `uploads` is `{ storageKeys, field, imagesOnly }`.
 */
export async function attachMedia(transaction, actor, { collection, recordId }, uploads) {
    const reference = { collection, recordId, storageKeys: uploads.storageKeys };
    const mediaObjects = await queries.insertMediaReferences(transaction, actor.id, reference);
    assertUploadsFound(uploads, mediaObjects);
    return mediaObjects;
}
