import { hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { getLocalDate, getLocalTime } from '@chalkline/domain/dates';

function buildPhotoName(capturedAt, timeZone) {
    const time = getLocalTime(capturedAt, timeZone) + capturedAt.slice(16, 19);
    return `IMG_${getLocalDate(capturedAt, timeZone)}_${time}.jpg`.replace(/[-:]/g, '');
}

function buildCreateWrite({ id, storageKey, capturedAt, annotations, ...file }, { projectId, userId, timeZone }) {
    const name = buildPhotoName(capturedAt, timeZone);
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
export async function buildPhotoWrites({ records, userId, profileStore }, projectId, photos) {
    const { timeZone } = profileStore.getState().organization;
    const storedPhotos = await records.listRecordsById(
        'fileItems',
        photos.map(({ id }) => id),
    );
    return photos.flatMap((photo) => {
        const storedPhoto = storedPhotos.find(({ id }) => id === photo.id);
        if (!storedPhoto) {
            return buildCreateWrite(photo, { projectId, userId, timeZone });
        }
        const payload = pickChangedFields(storedPhoto, { annotations: photo.annotations });
        return hasFields(payload) ? { op: 'update', collection: 'fileItems', docId: photo.id, payload } : [];
    });
}
