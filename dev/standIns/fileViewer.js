import { appendToState } from './deviceState';

/** Acts like Android: it embeds nothing, and another app opens every file. */
export function createFileViewerStandIn(deviceState, disk) {
    return {
        canEmbedFile: () => false,
        async openFile({ path, name, mimeType }) {
            appendToState(deviceState, 'openedFiles', { name, mimeType, bytes: await disk.get(path) });
            return true;
        },
    };
}
