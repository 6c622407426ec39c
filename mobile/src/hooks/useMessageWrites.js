import { buildPhotoWrites } from './photoWrites';
import { useServices } from './useRuntime';
import { useWorkspace } from './useWorkspace';

export function useMessageWrites() {
    const { createId } = useServices();
    const workspace = useWorkspace();
    const { userId, serverClock, outbox, syncStore, mediaCache, unsentMedia, saveWrites } = workspace;

    /** Queues one message for each `{ text, attachment }` of `contents`, in order. */
    function sendMessages({ id: channelId, projectId }, contents) {
        const time = serverClock.now();
        const writes = contents.map(({ text = '', attachment = null }, index) => {
            const id = createId();
            return {
                op: 'create',
                collection: 'messages',
                docId: id,
                payload: { channelId, clientId: id, text, attachment },
                mediaKeys: attachment ? [attachment.storageKey] : [],
                localFields: { projectId, senderId: userId, sentAt: new Date(time + index).toISOString() },
                orderKey: `messages/${channelId}`,
            };
        });
        return saveWrites(writes);
    }

    function retryMessage({ id }) {
        const { unsentChanges } = syncStore.getState();
        return workspace.retryChanges(unsentChanges.filter(({ items }) => items.some(({ docId }) => docId === id)));
    }

    /** Takes an unsent message out of the Outbox, and deletes a sent one for everyone. */
    function deleteMessage({ id }) {
        const items = outbox.listItemsByDocId(id);
        // An attempt without an answer may have arrived.
        const mayHaveArrived = items.some(({ state, attempts }) => state !== 'refused' && attempts > 0);
        return items.length > 0 && !mayHaveArrived
            ? workspace.discardChange({ items })
            : saveWrites([{ op: 'delete', collection: 'messages', docId: id }]);
    }

    /** Returns the message's photo as a PhotoField value. Only its uploader may attach a storage key, hence the copy. */
    async function copyPhoto({ attachment: { storageKey, mimeType, width, height }, sentAt }) {
        const uri = await mediaCache.loadUri({ storageKey, variant: 'original' });
        const file = await unsentMedia.importFile(uri, 'jpg');
        return { ...file, id: createId(), mimeType, width, height, capturedAt: sentAt, annotations: [] };
    }

    async function savePhotoToProject(message) {
        await saveWrites(await buildPhotoWrites(workspace, message.projectId, [await copyPhoto(message)]));
    }

    return { sendMessages, retryMessage, deleteMessage, copyPhoto, savePhotoToProject };
}
