import { downloadMedia } from '../api/files';
import { createEmitter } from '../utils/emitter';
import { listEvictableMedia, listMissingOfflineMedia } from './queries/media';
import { getLocalFileName, isLocalKey, sanitizeExtension } from './unsentMedia';

const MAX_OPTIONAL_BYTES = 500 * 1024 ** 2;
const VARIANTS_BY_SIZE = ['thumbnail', 'preview', 'original'];

export function getCacheDirectory(userId) {
    return `users/${userId}/cache`;
}

/** Copies of the server's media. Thumbnails and plans always stay; other files stay within MAX_OPTIONAL_BYTES. */
export function createMediaCache({ files, clock }, { userId, database, transfers, unsentMedia }) {
    const pendingDownloads = new Map();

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

    async function registerFile({ storageKey, variant }, path) {
        const values = [storageKey, variant, path, await files.getSize(path), clock.now()];
        await database.runBatch([['INSERT OR REPLACE INTO cached_media VALUES (?, ?, ?, ?, ?)', values]]);
        return path;
    }

    function startDownload(media, path) {
        const progress = createEmitter();
        const promise = downloadMedia(transfers, { ...media, path, onProgress: progress.emit })
            .then(() => registerFile(media, path))
            .finally(() => pendingDownloads.delete(path));
        return { promise, progress };
    }

    /** Concurrent calls for one file share its download and its progress. */
    function downloadFile(media) {
        const path = getCachePath(media);
        if (!pendingDownloads.has(path)) {
            pendingDownloads.set(path, startDownload(media, path));
        }
        const { promise, progress } = pendingDownloads.get(path);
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
        if (await hasFile(unsentMedia.getPath(localKey))) {
            await files.moveFile(unsentMedia.getPath(localKey), getAdoptedPath(localKey));
            await registerFile({ storageKey, variant: 'original' }, getAdoptedPath(localKey));
        }
    }

    async function evictFiles() {
        const paths = (await listEvictableMedia(database, MAX_OPTIONAL_BYTES)).map(({ path }) => path);
        await database.runBatch([
            ['DELETE FROM cached_media WHERE path IN (SELECT value FROM json_each(?))', [JSON.stringify(paths)]],
        ]);
        await Promise.all(paths.map(files.deleteFile));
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
