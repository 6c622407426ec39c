import { TooLargeError } from '@chalkline/domain/errors';
import { MAX_FILE_BYTES } from '@chalkline/domain/limits';

const LOCAL_KEY_PREFIX = 'local:';

/** A local key stands in a record where its storage key will be, until the file is uploaded. */
export function isLocalKey(storageKey) {
    return storageKey.startsWith(LOCAL_KEY_PREFIX);
}

export function getLocalFileName(localKey) {
    return localKey.slice(LOCAL_KEY_PREFIX.length);
}

/** An extension comes from a user's file name, and becomes part of a path and of a local key. */
export function sanitizeExtension(extension) {
    return /^\w{1,16}$/.test(extension ?? '') ? extension : 'bin';
}

/** Files that exist only on this phone. They live in the document directory, which the system never empties. */
export function createUnsentMedia({ files, photos, createId }, userId) {
    const directory = `users/${userId}/unsent`;
    const importedKeys = new Set();

    function getPath(localKey) {
        return `${directory}/${getLocalFileName(localKey)}`;
    }

    function reserveLocalKey(extension) {
        const localKey = `${LOCAL_KEY_PREFIX}${createId()}.${sanitizeExtension(extension)}`;
        importedKeys.add(localKey);
        return localKey;
    }

    /** Copies the file at `uri` and returns its `{ storageKey, sizeBytes }`. */
    async function importFile(uri, extension) {
        const storageKey = reserveLocalKey(extension);
        await files.importFile(uri, getPath(storageKey));
        const sizeBytes = await files.getSize(getPath(storageKey));
        if (sizeBytes > MAX_FILE_BYTES) {
            await files.deleteFile(getPath(storageKey));
            throw new TooLargeError(`The file has ${sizeBytes} bytes`, { maxBytes: MAX_FILE_BYTES });
        }
        return { storageKey, sizeBytes };
    }

    /** Converts the image at `uri` to a JPEG within the size limit, and imports that. */
    async function importPhoto(uri) {
        const { uri: jpegUri, width, height } = await photos.convertToJpeg(uri);
        return { ...(await importFile(jpegUri, 'jpg')), mimeType: 'image/jpeg', width, height };
    }

    /** Writes base64 `content` to a file and returns its `{ storageKey }`. `importFile` cannot read a data: URI. */
    async function importBase64(content, extension) {
        const storageKey = reserveLocalKey(extension);
        await files.writeFile(getPath(storageKey), content, 'base64');
        return { storageKey };
    }

    /** Deletes the files of earlier runs whose key does not occur in `referenceText`. */
    async function deleteUnreferencedFiles(referenceText) {
        const referencedKeys = new Set(referenceText.match(/local:[\w-]+\.\w+/g));
        for (const name of await files.listFileNames(directory)) {
            const localKey = LOCAL_KEY_PREFIX + name;
            if (!referencedKeys.has(localKey) && !importedKeys.has(localKey)) {
                await files.deleteFile(getPath(localKey));
            }
        }
    }

    return { getPath, importFile, importPhoto, importBase64, deleteUnreferencedFiles };
}
