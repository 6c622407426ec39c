import {
    applyFileItemUpdate,
    assertCanEditFileItem,
    assertFileItemUnused,
    buildFileItem,
    describeFileItemUploads,
} from '@chalkline/domain/writes/fileItems';
import { assertPhotosFound } from '@chalkline/domain/writes/references';
import { findRecord, getVisibleRecord, insertRecord, listRecords, removeRecords, saveRecord } from '../store.mjs';
import { getOwnMedia } from '../uploads.mjs';

export function assertProjectPhotos(store, projectId, photoIds, field = 'photoIds') {
    const photos = listRecords(store, 'fileItems', { projectId, kind: 'photo' });
    assertPhotosFound(photoIds, photos.filter(({ id }) => photoIds.includes(id)).length, field);
}

function getEditableFileItem(store, actor, id) {
    const fileItem = getVisibleRecord(store, actor, 'fileItems', id);
    assertCanEditFileItem(actor, findRecord(store, 'projects', fileItem.projectId), fileItem);
    return fileItem;
}

export function createFileItem(store, actor, write) {
    const fileItem = buildFileItem(actor, write);
    const project = getVisibleRecord(store, actor, 'projects', fileItem.projectId);
    const [media] = fileItem.storageKey ? getOwnMedia(store, actor, describeFileItemUploads(fileItem)) : [];
    insertRecord(store, 'fileItems', { ...fileItem, ...media, projectId: project.id });
}

export function updateFileItem(store, actor, write) {
    saveRecord(store, 'fileItems', applyFileItemUpdate(getEditableFileItem(store, actor, write.docId), write));
}

export function deleteFileItem(store, actor, write) {
    const { id } = getEditableFileItem(store, actor, write.docId);
    const defectsAndEvents = [...listRecords(store, 'defects'), ...listRecords(store, 'defectEvents')];
    assertFileItemUnused(defectsAndEvents.some(({ photoIds }) => photoIds.includes(id)));

    for (const project of listRecords(store, 'projects', { coverPhotoId: id })) {
        saveRecord(store, 'projects', { ...project, coverPhotoId: null });
    }
    removeRecords(store, 'fileItems', { id });
}
