import { hasFields, pickChangedFields } from '@chalkline/domain/changes';

function buildCreateWrite({ id, storageKey, capturedAt, annotations, ...file }, { projectId, userId }) {
    const name = `IMG_${capturedAt.slice(0, 19).replace(/[-:]/g, '').replace('T', '_')}.jpg`;
    return {
        op: 'create',
        collection: 'fileItems',
        docId: id,
        payload: { projectId, kind: 'photo', name, storageKey, capturedAt, annotations },
        mediaKeys: [storageKey],
        localFields: { ...file, noteText: null, createdBy: userId, createdAt: capturedAt },
    };
}

/** Returns the writes that make a form's `photos` file items of the project: new ones, and changed markup. */
export async function buildPhotoWrites({ records, userId }, projectId, photos) {
    const storedPhotos = await records.listRecordsById(
        'fileItems',
        photos.map(({ id }) => id),
    );
    return photos.flatMap((photo) => {
        const storedPhoto = storedPhotos.find(({ id }) => id === photo.id);
        if (!storedPhoto) {
            return buildCreateWrite(photo, { projectId, userId });
        }
        const payload = pickChangedFields(storedPhoto, { annotations: photo.annotations });
        return hasFields(payload) ? { op: 'update', collection: 'fileItems', docId: photo.id, payload } : [];
    });
}
