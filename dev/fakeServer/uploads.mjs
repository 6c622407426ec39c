import { buffer } from 'node:stream/consumers';
import { NotFoundError } from '@chalkline/domain/errors';
import { assertUploadsFound } from '@chalkline/domain/writes/references';
import { getObjectName, storeMediaObject } from '@chalkline/server/src/media/mediaObjects.js';
import { readAsActor } from './actor.mjs';
import { isVisible } from './store.mjs';

/** Keeps `file` (`{ path, size }`) and its image variants in memory, and returns its media object. */
export async function saveUpload(context, session, file) {
    const bytesByObjectName = new Map();
    const mediaStore = {
        putObject: async (name, stream) => bytesByObjectName.set(name, await buffer(stream)),
        deleteObject: async (name) => bytesByObjectName.delete(name),
    };
    const media = await storeMediaObject(mediaStore, session.orgId, file);
    readAsActor(context, session, (store, actor) =>
        store.uploadsByStorageKey.set(media.storageKey, { media, bytesByObjectName, uploadedBy: actor.id }),
    );
    return media;
}

/** Returns the media objects of `uploads`, which is `{ storageKeys, field, imagesOnly }`, or throws the refusal. */
export function getOwnMedia(store, actor, uploads) {
    const mediaObjects = uploads.storageKeys
        .map((storageKey) => store.uploadsByStorageKey.get(storageKey))
        .filter((upload) => upload?.uploadedBy === actor.id)
        .map(({ media }) => media);
    assertUploadsFound(uploads, mediaObjects);
    return mediaObjects;
}

function listStorageKeys({ storageKey, attachment, storageKeys = [] }) {
    return [storageKey, attachment?.storageKey, ...storageKeys];
}

function canReadUpload(store, actor, { media, uploadedBy }) {
    const rows = [...store.rows.values()].filter(({ record }) => listStorageKeys(record).includes(media.storageKey));
    if (rows.length === 0) {
        return uploadedBy === actor.id;
    }
    return rows.some((row) => !row.isRemoved && isVisible(store, actor, row));
}

/** Returns `{ bytes, mimeType }`. Answers 404 when the file or its `variant` is missing or invisible. */
export function readUpload(store, actor, storageKey, variant) {
    const upload = store.uploadsByStorageKey.get(storageKey);
    const bytes = upload?.bytesByObjectName.get(getObjectName(actor.orgId, storageKey, variant));
    if (!bytes || !canReadUpload(store, actor, upload)) {
        throw new NotFoundError();
    }
    return { bytes, mimeType: variant ? 'image/jpeg' : upload.media.mimeType };
}
