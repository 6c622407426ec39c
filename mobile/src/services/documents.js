import { getDocumentAsync } from 'expo-document-picker';

export const documents = {
    /** Returns `{ uri, name, mimeType, sizeBytes }`, or null when the user cancels. */
    async pickDocument(mimeTypes = ['*/*']) {
        const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
        if (!assets) {
            return null;
        }
        const [{ uri, name, mimeType = 'application/octet-stream', size }] = assets;
        return { uri, name, mimeType, sizeBytes: size };
    },
};
