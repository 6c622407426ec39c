import { ConflictError, ForbiddenError } from '../errors.js';
import { fileItemCreateSchema, fileItemUpdateSchemas } from '../fileItems.js';
import { canEditFileItem } from '../permissions/fileItems.js';
import { parseInput } from '../validation.js';
import { acceptLatestChanges } from './lastWriteWins.js';

const FILE_ITEM_DEFAULTS = { storageKey: null, width: null, height: null, noteText: null, capturedAt: null };

function describeNoteText({ noteText }) {
    return noteText ? { mimeType: 'text/plain', sizeBytes: new TextEncoder().encode(noteText).length } : {};
}

/** A photo or document still lacks the fields of its media object. */
export function buildFileItem(actor, write) {
    const values = acceptLatestChanges(write, parseInput(fileItemCreateSchema, write.payload));
    return {
        ...FILE_ITEM_DEFAULTS,
        ...values,
        ...describeNoteText(values),
        annotations: values.annotations ?? [],
        id: write.docId,
        createdBy: actor.id,
        createdAt: write.writtenAt,
    };
}

export function describeFileItemUploads({ kind, storageKey }) {
    return { storageKeys: [storageKey], field: 'storageKey', imagesOnly: kind === 'photo' };
}

export function assertCanEditFileItem(actor, project, fileItem) {
    if (!canEditFileItem(actor, project, fileItem)) {
        throw new ForbiddenError(`User ${actor.id} cannot change file item ${fileItem.id}`);
    }
}

export function applyFileItemUpdate(fileItem, write) {
    const changes = acceptLatestChanges(write, parseInput(fileItemUpdateSchemas[fileItem.kind], write.payload));
    return { ...fileItem, ...changes, ...describeNoteText(changes) };
}

export function assertFileItemUnused(isUsedByDefect) {
    if (isUsedByDefect) {
        throw new ConflictError('file_in_use');
    }
}
