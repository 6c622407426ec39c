import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const documents = {
    /** Returns `{ uri, name, mimeType, sizeBytes }`, or null when the user cancels. */
    async pickDocument(mimeTypes = ['*/*']) {
        const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
        if (!assets) {
            return null;
        }
        // An Android document provider may report null for the type and the size.
        const [{ uri, name, mimeType, size }] = assets;
        return { uri, name, mimeType: mimeType ?? 'application/octet-stream', sizeBytes: size ?? new File(uri).size };
    },
};
