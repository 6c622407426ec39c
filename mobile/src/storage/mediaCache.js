import { downloadMedia } from '../api/files';
import { createEmitter } from '../utils/emitter';
import { listEvictableMedia, listMissingOfflineMedia } from './queries/media';
import { getLocalFileName, isLocalKey, sanitizeExtension } from './unsentMedia';

const MAX_OPTIONAL_BYTES = 500 * 1024 ** 2;
// 'upload' is the original that this phone sent. It has a row of its own, because a download can run beside it.
const VARIANTS_BY_SIZE = ['thumbnail', 'preview', 'original', 'upload'];

export function getCacheDirectory(userId) {
    return `users/${userId}/cache`;
}

/** Copies of the server's media. Thumbnails and plans always stay; other files stay within MAX_OPTIONAL_BYTES. */
export function createMediaCache({ files, clock }, { userId, database, transfers, unsentMedia }) {
    const pendingFiles = new Map();

    function getCachePath({ storageKey, variant, extension = 'jpg' }) {
        return `${getCacheDirectory(userId)}/${storageKey}.${variant}.${sanitizeExtension(extension)}`;
    }

    // An upload keeps its file name in the cache, because a draft may still hold its local key.
    function getAdoptedPath(localKey) {
        return `${getCacheDirectory(userId)}/${getLocalFileName(localKey)}`;
    }

    async function hasFile(path) {
        return (await files.getSize(path)) !== null;
    }

    // A file has a row before it exists, so a crash leaves no file that eviction cannot find.
    async function writeRegisteredFile({ storageKey, variant }, path, writeFile) {
        const insertSql = 'INSERT OR REPLACE INTO cached_media VALUES (?, ?, ?, ?, ?)';
        const incompleteKey = [storageKey, `incomplete ${variant}`];
        await database.runBatch([[insertSql, [...incompleteKey, path, 0, clock.now()]]]);
        await writeFile();
        await database.runBatch([
            ['DELETE FROM cached_media WHERE storage_key = ? AND variant = ?', incompleteKey],
            [insertSql, [storageKey, variant, path, await files.getSize(path), clock.now()]],
        ]);
        return path;
    }

    /** Calls `writeFile(onProgress)` unless `path` is already being written. Returns `{ promise, progress }`. */
    function addFile(media, path, writeFile) {
        if (!pendingFiles.has(path)) {
            const progress = createEmitter();
            const promise = writeRegisteredFile(media, path, () => writeFile(progress.emit));
            pendingFiles.set(path, { promise: promise.finally(() => pendingFiles.delete(path)), progress });
        }
        return pendingFiles.get(path);
    }

    /** Concurrent calls for one file share its download and its progress. */
    function downloadFile(media) {
        const path = getCachePath(media);
        const { promise, progress } = addFile(media, path, (onProgress) =>
            downloadMedia(transfers, { ...media, path, onProgress }),
        );
        if (media.onProgress) {
            progress.subscribe(media.onProgress);
        }
        return promise;
    }

    /** Returns the path of the variant, or of a larger one, if it is on this phone. */
    async function findLocalPath({ storageKey, variant }) {
        if (isLocalKey(storageKey)) {
            const adoptedPath = getAdoptedPath(storageKey);
            return (await hasFile(adoptedPath)) ? adoptedPath : unsentMedia.getPath(storageKey);
        }
        const rows = await database.query('SELECT variant, path FROM cached_media WHERE storage_key = ?', [storageKey]);
        const usableVariants = VARIANTS_BY_SIZE.slice(VARIANTS_BY_SIZE.indexOf(variant));
        const path = usableVariants.map((name) => rows.find((row) => row.variant === name)?.path).find(Boolean);
        return path && (await hasFile(path)) ? path : null;
    }

    /** Returns the path of `{ storageKey, variant, extension, onProgress }`, and downloads it if necessary. */
    async function loadPath(media) {
        const path = await findLocalPath(media);
        if (!path) {
            return downloadFile(media);
        }
        if (media.variant !== 'thumbnail') {
            await database.runBatch([
                ['UPDATE cached_media SET used_at = ? WHERE storage_key = ?', [clock.now(), media.storageKey]],
            ]);
        }
        return path;
    }

    /** Moves a file whose record has reached the server into the cache, which saves its download. */
    async function adoptUpload(localKey, storageKey) {
        const unsentPath = unsentMedia.getPath(localKey);
        const path = getAdoptedPath(localKey);
        if (await hasFile(unsentPath)) {
            await addFile({ storageKey, variant: 'upload' }, path, () => files.moveFile(unsentPath, path)).promise;
        }
    }

    async function evictFiles() {
        const paths = (await listEvictableMedia(database, MAX_OPTIONAL_BYTES)).map(({ path }) => path);
        if (paths.length === 0) {
            return;
        }
        // A file that is still being written would otherwise appear after its deletion.
        await Promise.allSettled(paths.map((path) => pendingFiles.get(path)?.promise));
        await Promise.all(paths.map(files.deleteFile));
        await database.runBatch([
            ['DELETE FROM cached_media WHERE path IN (SELECT value FROM json_each(?))', [JSON.stringify(paths)]],
        ]);
    }

    return {
        loadPath,
        loadUri: async (media) => files.getUri(await loadPath(media)),
        findLocalPath,
        downloadFile,
        adoptUpload,
        evictFiles,
        listMissingOfflineMedia: () => listMissingOfflineMedia(database),
    };
}
