import { downloadMedia } from '../api/files';
import { listEvictableMedia, listMissingOfflineMedia } from './queries/media';
import { isLocalKey } from './unsentMedia';

const MAX_OPTIONAL_BYTES = 500 * 1024 ** 2;
const VARIANTS_BY_SIZE = ['thumbnail', 'preview', 'original'];

export function getCacheDirectory(userId) {
    return `users/${userId}/cache`;
}

/** Copies of the server's media. Thumbnails and plans always stay; other files stay within MAX_OPTIONAL_BYTES. */
export function createMediaCache({ files, clock }, { userId, database, transfers, unsentMedia }) {
    const pendingDownloads = new Map();

    function getCachePath({ storageKey, variant, extension = 'jpg' }) {
        return `${getCacheDirectory(userId)}/${storageKey}.${variant}.${extension}`;
    }

    async function registerFile({ storageKey, variant }, path) {
        const values = [storageKey, variant, path, await files.getSize(path), clock.now()];
        await database.runBatch([['INSERT OR REPLACE INTO cached_media VALUES (?, ?, ?, ?, ?)', values]]);
        return path;
    }

    /** Concurrent calls for one file share its download. */
    function downloadFile(media) {
        const path = getCachePath(media);
        if (!pendingDownloads.has(path)) {
            const download = downloadMedia(transfers, { ...media, path }).then(() => registerFile(media, path));
            pendingDownloads.set(
                path,
                download.finally(() => pendingDownloads.delete(path)),
            );
        }
        return pendingDownloads.get(path);
    }

    /** Returns the path of the variant, or of a larger one, if it is on this phone. */
    async function findLocalPath({ storageKey, variant }) {
        if (isLocalKey(storageKey)) {
            return unsentMedia.getPath(storageKey);
        }
        const rows = await database.query('SELECT variant, path FROM cached_media WHERE storage_key = ?', [storageKey]);
        const usableVariants = VARIANTS_BY_SIZE.slice(VARIANTS_BY_SIZE.indexOf(variant));
        return usableVariants.map((name) => rows.find((row) => row.variant === name)?.path).find(Boolean) ?? null;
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
        const media = { storageKey, variant: 'original', extension: localKey.split('.').at(-1) };
        await files.moveFile(unsentMedia.getPath(localKey), getCachePath(media));
        await registerFile(media, getCachePath(media));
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
