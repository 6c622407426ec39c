import { z } from 'zod';
import { parseResponse } from './errors';

const uploadSchema = z.object({ storageKey: z.string() });

export async function uploadMedia(transfers, { path, onProgress }) {
    return parseResponse(uploadSchema, await transfers.uploadFile({ url: '/files', path, onProgress })).storageKey;
}

export function downloadMedia(transfers, { storageKey, variant, path, onProgress }) {
    const query = variant === 'original' ? '' : `?variant=${variant}`;
    return transfers.downloadFile({ url: `/files/${storageKey}${query}`, path, onProgress });
}
