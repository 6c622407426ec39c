import { appendToState } from './deviceState';

export function createSharingStandIn(deviceState, disk) {
    return {
        shareFile: async ({ path, name, mimeType }) =>
            appendToState(deviceState, 'sharedItems', { name, mimeType, bytes: await disk.get(path) }),
        shareText: async (text) => appendToState(deviceState, 'sharedItems', { text }),
        // This stand-in makes no copies.
        deleteSharedCopies: async () => {},
    };
}
