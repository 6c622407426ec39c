import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ValidationError } from '@chalkline/domain/errors';

const WORKER_URL = new URL('./pdfPageWorker.js', import.meta.url);

/**
 * Returns the bitmap `{ data, width, height, channels }` of a page, `edgePx` long on its long edge.
 * PDFium is synchronous, so each page gets a thread of its own, which can be ended after `timeoutMs`.
 */
export async function renderPdfPage({ filePath, pageNumber, edgePx, timeoutMs }) {
    const worker = new Worker(WORKER_URL, { workerData: { filePath, pageNumber, edgePx } });
    const signal = AbortSignal.timeout(timeoutMs);
    const [{ bitmap, refusal }] = await once(worker, 'message', { signal })
        .catch((error) => {
            throw signal.aborted ? new ValidationError({ file: 'pdf_too_complex' }) : error;
        })
        .finally(() => worker.terminate());
    if (refusal) {
        throw new ValidationError(refusal.fields, refusal.details);
    }
    return bitmap;
}
