import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';

export const VARIANT_EDGES_PX = { thumbnail: 320, preview: 800 };

const RASTER_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

// The cache would keep deleted spool files open.
sharp.cache(false);

export function getObjectName(orgId, storageKey, variant = 'original') {
    return `${orgId}/${storageKey}.${variant}`;
}

function renderVariant(input, variant) {
    const edge = VARIANT_EDGES_PX[variant];
    return sharp(input, { autoOrient: true, failOn: 'error' })
        .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 78 })
        .toBuffer();
}

/** Returns null for an image that does not decode. It can still be stored as a document. */
async function decodeImage(filePath) {
    try {
        const { autoOrient } = await sharp(filePath).metadata();
        const preview = await renderVariant(filePath, 'preview');
        return { ...autoOrient, variants: { preview, thumbnail: await renderVariant(preview, 'thumbnail') } };
    } catch {
        return null;
    }
}

// XML gets no type, since a browser would run the scripts in an SVG or XHTML document.
async function detectMimeType(filePath) {
    const fileType = await fileTypeFromFile(filePath);
    return fileType && fileType.ext !== 'xml' ? fileType.mime : 'application/octet-stream';
}

/** Types `file` (`{ path, size }`) by its content, and stores it with its image variants under a new key. */
export async function storeMediaObject(mediaStore, orgId, file) {
    const storageKey = randomUUID();
    const mimeType = await detectMimeType(file.path);
    const image = RASTER_TYPES.includes(mimeType) ? await decodeImage(file.path) : null;

    try {
        await mediaStore.putObject(getObjectName(orgId, storageKey), createReadStream(file.path), file.size);
        for (const [variant, bytes] of Object.entries(image?.variants ?? {})) {
            await mediaStore.putObject(getObjectName(orgId, storageKey, variant), Readable.from(bytes), bytes.length);
        }
    } catch (error) {
        await deleteMediaObject(mediaStore, orgId, storageKey);
        throw error;
    }
    return { storageKey, mimeType, sizeBytes: file.size, width: image?.width ?? null, height: image?.height ?? null };
}

/** Deletes the original and the variants of `storageKey` from the store. */
export async function deleteMediaObject(mediaStore, orgId, storageKey) {
    for (const variant of ['original', ...Object.keys(VARIANT_EDGES_PX)]) {
        await mediaStore.deleteObject(getObjectName(orgId, storageKey, variant));
    }
}
