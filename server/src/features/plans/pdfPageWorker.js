// The thread of pdfPage.js. Ending the thread frees all of PDFium's memory.
import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { PDFiumLibrary } from '@hyzyla/pdfium';

const RGBA_CHANNEL_COUNT = 4;

async function renderPage(document, { pageNumber, edgePx }) {
    const pageCount = document.getPageCount();
    if (pageNumber > pageCount) {
        return { refusal: { fields: { pageNumber: 'page_out_of_range' }, details: { pageCount } } };
    }
    const page = document.getPage(pageNumber - 1);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = edgePx / Math.max(originalWidth, originalHeight);
    if (!Number.isFinite(scale)) {
        throw new Error(`Page ${pageNumber} has no size`);
    }
    const { data, width, height } = await page.render({
        render: 'bitmap',
        width: Math.max(1, Math.round(originalWidth * scale)),
        height: Math.max(1, Math.round(originalHeight * scale)),
    });
    return { bitmap: { data, width, height, channels: RGBA_CHANNEL_COUNT } };
}

// The library tells its errors apart only by their messages.
function describeFailure(error) {
    const isEncrypted = /password|security/i.test(error.message);
    return { refusal: { fields: { file: isEncrypted ? 'password_protected_pdf' : 'broken_pdf' } } };
}

const library = await PDFiumLibrary.init();
const result = await library
    .loadDocument(await readFile(workerData.filePath))
    .then((document) => renderPage(document, workerData))
    .catch(describeFailure);
parentPort.postMessage(result, result.bitmap ? [result.bitmap.data.buffer] : []);
