import { canEditFileItem } from '@chalkline/domain/permissions/fileItems';
import { useRecord, useRecordsById } from './useRecords';
import { useCurrentUser, useWorkspace } from './useWorkspace';

/** Replaces each of `photos` that is a saved file item with its current record. */
export function useLivePhotos(photos) {
    const { data: fileItems = [] } = useRecordsById('fileItems', photos.map(({ id }) => id).filter(Boolean));
    return photos.map((photo) => fileItems.find(({ id }) => id === photo.id) ?? photo);
}

/** `canEdit` is true when `photo` is a saved file item whose markup this user may change. */
export function useSavedPhoto(photo) {
    const user = useCurrentUser();
    const { saveWrites } = useWorkspace();
    const { data: project } = useRecord('projects', photo.projectId);
    return {
        isSaved: Boolean(photo.projectId),
        canEdit: Boolean(project) && canEditFileItem(user, project, photo),
        saveAnnotations: (annotations) =>
            saveWrites([{ op: 'update', collection: 'fileItems', docId: photo.id, payload: { annotations } }]),
    };
}
