import { RateLimitError, ValidationError } from '@chalkline/domain/errors';
import { PDF_MIME_TYPE, PLAN_MIME_TYPES } from '@chalkline/domain/plans';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { renderPdfPage } from './pdfPage.js';

const PLAN_EDGE_PX = 4096;
const PDF_TIMEOUT_MS = 60_000;
const MAX_PNG_BYTES = 4 * 1024 ** 2;
// One rendering holds about 200 MB.
const MAX_CONCURRENT_RENDERINGS = 2;
const MAX_QUEUED_RENDERINGS = 20;
const RETRY_AFTER_S = 30;

const limitConcurrency = pLimit(MAX_CONCURRENT_RENDERINGS);

async function decodeImage(filePath) {
    try {
        const { data, info } = await sharp(filePath, { autoOrient: true, failOn: 'error' })
            .resize(PLAN_EDGE_PX, PLAN_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
            .raw()
            .toBuffer({ resolveWithObject: true });
        return { data, width: info.width, height: info.height, channels: info.channels };
    } catch {
        throw new ValidationError({ file: 'broken_image' });
    }
}

/** Line drawings are small and sharpest as PNG. Scans and photos are not, and become JPEG. */
async function encodeBitmap({ data, ...raw }) {
    const image = sharp(data, { raw }).flatten({ background: 'white' });
    const png = await image.png().toBuffer();
    return png.length <= MAX_PNG_BYTES ? png : image.jpeg({ quality: 85 }).toBuffer();
}

/** Returns the bytes of the upright image of a PNG, a JPEG or page `pageNumber` of a PDF. */
export async function renderPlanImage(filePath, pageNumber) {
    const mimeType = (await fileTypeFromFile(filePath))?.mime;
    if (!PLAN_MIME_TYPES.includes(mimeType)) {
        throw new ValidationError({ file: 'unsupported_plan_type' });
    }
    if (limitConcurrency.pendingCount >= MAX_QUEUED_RENDERINGS) {
        throw new RateLimitError(RETRY_AFTER_S);
    }
    return limitConcurrency(async () => {
        const bitmap =
            mimeType === PDF_MIME_TYPE
                ? await renderPdfPage({ filePath, pageNumber, edgePx: PLAN_EDGE_PX, timeoutMs: PDF_TIMEOUT_MS })
                : await decodeImage(filePath);
        return encodeBitmap(bitmap);
    });
}
