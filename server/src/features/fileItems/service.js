import {
    applyFileItemUpdate,
    assertCanEditFileItem,
    assertFileItemUnused,
    buildFileItem,
    describeFileItemUploads,
} from '@chalkline/domain/writes/fileItems';
import { assertPhotosFound } from '@chalkline/domain/writes/references';
import { getActorProject } from '../auth/actor.js';
import { attachMedia } from '../files/attachments.js';
import { clearCoverPhoto } from '../projects/queries.js';
import { getVisibleRow } from '../records/queries.js';
import { recordRemovals } from '../records/service.js';
import * as queries from './queries.js';

async function attachFile(transaction, actor, fileItem) {
    const owner = { collection: 'fileItems', recordId: fileItem.id };
    const [media] = await attachMedia(transaction, actor, owner, describeFileItemUploads(fileItem));
    return { ...fileItem, ...media };
}

async function getEditableFileItem(transaction, actor, id) {
    const fileItem = await getVisibleRow(transaction, actor, queries.VISIBLE_FILE_ITEMS_SQL, id);
    assertCanEditFileItem(actor, getActorProject(actor, fileItem.projectId), fileItem);
    return fileItem;
}

export async function assertProjectPhotos(transaction, projectId, photoIds, field = 'photoIds') {
    if (photoIds.length > 0) {
        assertPhotosFound(photoIds, await queries.countProjectPhotos(transaction, projectId, photoIds), field);
    }
}

export async function createFileItem(transaction, actor, write) {
    const values = buildFileItem(actor, write);
    const project = getActorProject(actor, values.projectId);
    const fileItem = values.storageKey ? await attachFile(transaction, actor, values) : values;
    await queries.insertFileItem(transaction, { ...fileItem, projectId: project.id });
}

export async function updateFileItem(transaction, actor, write) {
    const fileItem = await getEditableFileItem(transaction, actor, write.docId);
    await queries.saveFileItem(transaction, applyFileItemUpdate(fileItem, write));
}

export async function deleteFileItem(transaction, actor, write) {
    const { id, projectId } = await getEditableFileItem(transaction, actor, write.docId);
    assertFileItemUnused(await queries.isUsedByDefect(transaction, { id, projectId }));
    await clearCoverPhoto(transaction, projectId, id);
    await queries.deleteFileItem(transaction, id);
    await recordRemovals(transaction, 'fileItems', [{ id, projectId }]);
}
