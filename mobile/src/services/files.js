import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { AppState } from 'react-native';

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

// An iOS background session continues after the screen locks, but defers tasks that start in the background.
function getUploadSessionType() {
    return AppState.currentState === 'background' ? 'foreground' : 'background';
}

// The library reports the status only in its message: "response has status 404", with a colon on Android.
function findHttpStatus(error) {
    const match = /response has status:? (\d{3})/.exec(error.message);
    return match && Number(match[1]);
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
            sessionType: getUploadSessionType(),
            fieldName: 'file',
            parameters: fields,
            headers,
            signal,
            onProgress: ({ bytesSent, totalBytes }) => onProgress(getFraction(bytesSent, totalBytes)),
        });
    },

    /** Resolves to `{ status }` for any HTTP status. Only a complete, successful response is saved at `path`. */
    async downloadFile({ url, path, headers, signal, onProgress }) {
        // Android writes straight to the destination, and leaves a truncated file there when the connection drops.
        const partialPath = `${path}.part`;
        try {
            await File.downloadFileAsync(url, prepareFile(partialPath), {
                idempotent: true,
                headers,
                signal,
                onProgress: ({ bytesWritten, totalBytes }) => onProgress(getFraction(bytesWritten, totalBytes)),
            });
        } catch (error) {
            await files.deleteFile(partialPath);
            const status = findHttpStatus(error);
            if (!status) {
                throw error;
            }
            return { status };
        }
        await files.moveFile(partialPath, path);
        return { status: 200 };
    },
};
