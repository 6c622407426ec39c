import sharp from 'sharp';
import { getObjectName } from '../media/mediaObjects.js';

/** Reads an organization's images as JPEG bytes. An unreadable image is logged and yields null. */
export function createImageReader({ mediaStore, logger }, orgId) {
    function readObject(storageKey, variant) {
        return mediaStore.readObject(getObjectName(orgId, storageKey, variant));
    }

    async function resizeOriginal(storageKey, edgePx) {
        return sharp(await readObject(storageKey), { autoOrient: true })
            .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
            .flatten({ background: 'white' })
            .jpeg({ optimizeCoding: false })
            .toBuffer();
    }

    function logUnreadableImage(error) {
        logger.warn({ error }, 'An image of an export could not be read');
        return null;
    }

    return {
        /** The preview was made at upload, and goes into a PDF without being decoded. */
        readPreview: (storageKey) => readObject(storageKey, 'preview').catch(logUnreadableImage),
        readResizedOriginal: (storageKey, edgePx) => resizeOriginal(storageKey, edgePx).catch(logUnreadableImage),
    };
}
