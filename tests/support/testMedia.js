import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_PHOTO_EDGE_PX } from '@chalkline/domain/limits';
import FormData from 'form-data';
import sharp from 'sharp';

export function getAssetPath(name) {
    return path.join(__dirname, '../../dev/demo/assets', name);
}

export const demoPhotoUris = ['broken-tile.jpg', 'water-stain.jpg'].map(getAssetPath);

export function createDataUri(bytes) {
    return `data:;base64,${Buffer.from(bytes).toString('base64')}`;
}

/** In tests, a URI from a picker or the camera is a data URI or a file path. */
export async function readUri(uri) {
    return uri.startsWith('data:') ? Buffer.from(uri.split(',')[1], 'base64') : readFile(uri);
}

export async function convertToJpeg(uri) {
    const { data, info } = await sharp(await readUri(uri), { autoOrient: true })
        .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
        .jpeg()
        .toBuffer({ resolveWithObject: true });
    return { uri: createDataUri(data), width: info.width, height: info.height };
}

export function createFormData(bytes, name) {
    const formData = new FormData();
    formData.append('file', Buffer.from(bytes), name);
    return formData;
}
