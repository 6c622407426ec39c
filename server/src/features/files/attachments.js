import { excludeIds } from '@chalkline/domain/changes';
import { ValidationError } from '@chalkline/domain/errors';
import * as queries from './queries.js';

/**
 * Attaches the actor's own uploads to a record, which lets everyone who sees the record download them.
 * Returns their media objects. `field` names the payload field in a refusal.
 */
export async function attachMedia(
    transaction,
    actor,
    { collection, recordId, storageKeys, field, imagesOnly = false },
) {
    const mediaObjects = await queries.insertMediaReferences(transaction, actor.id, {
        collection,
        recordId,
        storageKeys,
    });
    const unknownStorageKeys = excludeIds(
        storageKeys,
        mediaObjects.map(({ storageKey }) => storageKey),
    );
    if (unknownStorageKeys.length > 0) {
        // The phone uploads these files again if it still has them.
        throw new ValidationError({ [field]: 'unknown_file' }, { unknownStorageKeys });
    }
    if (imagesOnly && mediaObjects.some(({ width }) => width === null)) {
        throw new ValidationError({ [field]: 'not_an_image' });
    }
    return mediaObjects;
}
