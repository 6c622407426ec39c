import { NotFoundError } from '@chalkline/domain/errors';
import { idSchema } from '@chalkline/domain/validation';
import { findCollection } from '../../collections.js';
import { deleteMediaObject, storeMediaObject } from '../../media/mediaObjects.js';
import { writeAsActor } from '../auth/actor.js';
import { listVisibleRecordsById } from '../records/service.js';
import * as queries from './queries.js';

/**
 * Stores `file`, then records it and runs `writeRecords(transaction, actor, media)` in one transaction.
 * Returns the result of `writeRecords`.
 */
export async function writeWithMedia(context, session, file, writeRecords) {
    const media = await storeMediaObject(context.mediaStore, session.orgId, file);
    try {
        return await writeAsActor(context, session, async (transaction, actor) => {
            await queries.insertMediaObject(transaction, actor.id, media);
            return writeRecords(transaction, actor, media);
        });
    } catch (error) {
        // Without a row, no later clean-up would find the bytes.
        await deleteMediaObject(context.mediaStore, session.orgId, media.storageKey);
        throw error;
    }
}

export function saveUpload(context, session, file) {
    return writeWithMedia(context, session, file, (transaction, actor, media) => media);
}

async function canReadMedia(transaction, actor, media) {
    if (!media.wasAttached) {
        return media.uploadedBy === actor.id;
    }
    for (const { collection, recordIds } of await queries.listMediaReferences(transaction, media.storageKey)) {
        const records = await listVisibleRecordsById(transaction, actor, findCollection(collection), recordIds);
        if (records.length > 0) {
            return true;
        }
    }
    return false;
}

export async function getVisibleMedia(transaction, actor, storageKey) {
    const media = idSchema.safeParse(storageKey).success && (await queries.findMediaObject(transaction, storageKey));
    if (!media || !(await canReadMedia(transaction, actor, media))) {
        throw new NotFoundError();
    }
    return media;
}
