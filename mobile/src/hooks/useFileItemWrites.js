import { hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { includeDependents } from '../storage/outboxItems';
import { buildPhotoWrites } from './photoWrites';
import { useWorkspace } from './useWorkspace';

/** Returns the queued create of file item `id` if it is not on its way to the server and no other record needs it. */
function findDiscardableCreate(outbox, id) {
    const create = outbox.listItemsByDocId(id).find(({ op }) => op === 'create');
    if (!create) {
        return null;
    }
    const awaitsUpload = outbox
        .listDependencies(create)
        .some(({ op, state }) => op === 'upload' && state !== 'uploaded');
    const isNeeded = includeDependents(outbox.listItems(), [create]).some(({ docId }) => docId !== id);
    return (awaitsUpload || outbox.findFailedItem(create)?.state === 'refused') && !isNeeded ? create : null;
}

export function useFileItemWrites() {
    const workspace = useWorkspace();
    const { userId, records, outbox, serverClock, saveWrites, discardChange } = workspace;

    function createFileItem({ localFields, ...write }) {
        const authorship = { createdBy: userId, createdAt: serverClock.getTimestamp() };
        return saveWrites([
            { op: 'create', collection: 'fileItems', localFields: { ...localFields, ...authorship }, ...write },
        ]);
    }

    /** Sends those of `values` that differ from `baseValues`. */
    async function updateFileItem(id, baseValues, values) {
        const payload = pickChangedFields(baseValues, values);
        if (hasFields(payload)) {
            await saveWrites([{ op: 'update', collection: 'fileItems', docId: id, payload }]);
        }
    }

    async function addPhoto(projectId, photo) {
        await saveWrites(await buildPhotoWrites(workspace, projectId, [photo]));
    }

    function addDocument(projectId, { id, name, storageKey, mimeType, sizeBytes }) {
        return createFileItem({
            docId: id,
            payload: { projectId, kind: 'document', name, storageKey },
            mediaKeys: [storageKey],
            localFields: { mimeType, sizeBytes, noteText: null },
        });
    }

    async function addNote(projectId, { id, ...values }) {
        // The draft outlives its note if the app is killed between saving one and removing the other.
        const savedNote = await records.findRecord('fileItems', id);
        return savedNote
            ? updateFileItem(id, savedNote, values)
            : createFileItem({ docId: id, payload: { projectId, kind: 'note', ...values } });
    }

    /** A file that never reached the server is dropped here, so it is not uploaded only to be deleted. */
    function deleteFileItem(id) {
        const create = findDiscardableCreate(outbox, id);
        return create
            ? discardChange({ items: [create] })
            : saveWrites([{ op: 'delete', collection: 'fileItems', docId: id }]);
    }

    return { addPhoto, addDocument, addNote, updateFileItem, deleteFileItem };
}
