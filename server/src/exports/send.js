import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { buildCsv } from './csv.js';
import { writePdf } from './pdf/document.js';

const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{L}\p{M}\p{N} ._-]+/gu;

/** Follows RFC 6266: an ASCII name for old clients, and the UTF-8 name for all others. */
function setFileHeaders(response, name, extension) {
    const fileName = `${name.replace(UNSAFE_FILE_NAME_CHARACTERS, '-')}.${extension}`;
    const asciiName = fileName.replace(/[^ -~]/gu, '_');
    response.type(extension);
    response.set(
        'Content-Disposition',
        `attachment; filename="${asciiName}"; filename*=UTF-8''${encodeURIComponent(fileName)}`,
    );
}

/** `name` is the file name without its extension. The first of `rows` holds the column labels. */
export function sendCsv(response, { name, localizer, rows }) {
    setFileHeaders(response, name, 'csv');
    response.send(buildCsv(rows, localizer));
}

/** Streams the document that `drawContent(pdf)` draws. The options besides `name` are those of `writePdf`. */
export async function sendPdf(response, { name, ...options }, drawContent) {
    setFileHeaders(response, name, 'pdf');
    // From here on an error destroys the connection, so a client never takes part of a file for all of it.
    response.flushHeaders();
    const output = new PassThrough();
    await Promise.all([pipeline(output, response), writePdf(output, options, drawContent)]);
}
