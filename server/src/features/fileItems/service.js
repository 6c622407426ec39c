import { ConflictError, ForbiddenError, ValidationError } from '@chalkline/domain/errors';
import { fileItemCreateSchema, fileItemUpdateSchemas } from '@chalkline/domain/fileItems';
import { canEditFileItem } from '@chalkline/domain/permissions/fileItems';
import { parseInput } from '@chalkline/domain/validation';
import { getActorProject } from '../auth/actor.js';
import { attachMedia } from '../files/attachments.js';
import { acceptLatestChanges } from '../outbox/lastWriteWins.js';
import { clearCoverPhoto } from '../projects/queries.js';
import { getVisibleRow } from '../records/queries.js';
import { recordRemovals } from '../records/service.js';
import * as queries from './queries.js';

function describeNote(noteText) {
    return { mimeType: 'text/plain', sizeBytes: Buffer.byteLength(noteText) };
}

async function attachFile(transaction, actor, recordId, { kind, storageKey }) {
    const [media] = await attachMedia(transaction, actor, {
        collection: 'fileItems',
        recordId,
        storageKeys: [storageKey],
        field: 'storageKey',
        imagesOnly: kind === 'photo',
    });
    return media;
}

async function getEditableFileItem(transaction, actor, id) {
    const fileItem = await getVisibleRow(transaction, actor, queries.VISIBLE_FILE_ITEMS_SQL, id);
    if (!canEditFileItem(actor, getActorProject(actor, fileItem.projectId), fileItem)) {
        throw new ForbiddenError(`User ${actor.id} cannot change file item ${id}`);
    }
    return fileItem;
}

export async function assertProjectPhotos(transaction, projectId, photoIds, field = 'photoIds') {
    if (photoIds.length > 0 && (await queries.countProjectPhotos(transaction, projectId, photoIds)) < photoIds.length) {
        throw new ValidationError({ [field]: 'unknown_photo' });
    }
}

export async function createFileItem(transaction, actor, write) {
    const values = acceptLatestChanges(write, parseInput(fileItemCreateSchema, write.payload));
    const project = getActorProject(actor, values.projectId);
    const content =
        values.kind === 'note'
            ? describeNote(values.noteText)
            : await attachFile(transaction, actor, write.docId, values);
    await queries.insertFileItem(transaction, {
        ...values,
        ...content,
        id: write.docId,
        projectId: project.id,
        createdBy: actor.id,
        createdAt: write.writtenAt,
    });
}

export async function updateFileItem(transaction, actor, write) {
    const fileItem = await getEditableFileItem(transaction, actor, write.docId);
    const changes = acceptLatestChanges(write, parseInput(fileItemUpdateSchemas[fileItem.kind], write.payload));
    const content = changes.noteText ? describeNote(changes.noteText) : {};
    await queries.saveFileItem(transaction, { ...fileItem, ...changes, ...content });
}

export async function deleteFileItem(transaction, actor, write) {
    const { id, projectId } = await getEditableFileItem(transaction, actor, write.docId);
    if (await queries.isUsedByDefect(transaction, { id, projectId })) {
        throw new ConflictError('file_in_use');
    }
    await clearCoverPhoto(transaction, projectId, id);
    await queries.deleteFileItem(transaction, id);
    await recordRemovals(transaction, 'fileItems', [{ id, projectId }]);
}
