import { Directory, File, Paths, UploadType } from 'expo-file-system';

// Every `path` is relative to the document directory, because iOS moves the app's container in an update.
function getFile(path) {
    return new File(Paths.document, path);
}

function prepareFile(path) {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
}

function deleteIfPresent(entry) {
    if (entry.exists) {
        entry.delete();
    }
}

function getFraction(byteCount, totalBytes) {
    return totalBytes > 0 ? byteCount / totalBytes : 0;
}

export const files = {
    getUri: async (path) => getFile(path).uri,
    importFile: async (uri, path) => new File(uri).copy(prepareFile(path), { overwrite: true }),
    moveFile: async (fromPath, toPath) => getFile(fromPath).move(prepareFile(toPath), { overwrite: true }),
    deleteFile: async (path) => deleteIfPresent(getFile(path)),
    deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),

    /** `encoding` is that of `content`: 'utf8' or 'base64'. */
    async writeFile(path, content, encoding) {
        prepareFile(path).write(content, { encoding });
    },

    /** Returns null for a missing file. */
    async getSize(path) {
        const file = getFile(path);
        return file.exists ? file.size : null;
    },

    async listFileNames(path) {
        const directory = new Directory(Paths.document, path);
        return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    /** Resolves to `{ status, body }` for any HTTP status. */
    uploadFile({ url, path, fields, headers, signal, onProgress }) {
        return getFile(path).upload(url, {
            uploadType: UploadType.MULTIPART,
            fieldName: 'file',
            parameters: fields,
            headers,
            signal,
            onProgress: ({ bytesSent, totalBytes }) => onProgress(getFraction(bytesSent, totalBytes)),
        });
    },

    /** Rejects unless the status is 2xx. */
    async downloadFile({ url, path, headers, signal, onProgress }) {
        await File.downloadFileAsync(url, prepareFile(path), {
            idempotent: true,
            headers,
            signal,
            onProgress: ({ bytesWritten, totalBytes }) => onProgress(getFraction(bytesWritten, totalBytes)),
        });
    },
};
