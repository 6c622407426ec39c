import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { unzipSync } from 'fflate';
import pLimit from 'p-limit';
import { isHeaderRow } from './columns.js';
import { createMissingHeaderError, createTableSizeError, createUnreadableError } from './errors.js';

const READER_PATH = fileURLToPath(new URL('./xlsxProcess.js', import.meta.url));
const MAX_UNPACKED_BYTES = 20 * 1024 ** 2;
const READER_HEAP_OPTION = '--max-old-space-size=128';
const READER_LIMITS = { timeout: 10_000, maxBuffer: 8 * 1024 ** 2 };
const UNCAUGHT_ERROR_EXIT_CODE = 1;

const limitReaders = pLimit(2);

/** Sums the sizes in the archive's directory, and unpacks nothing. */
function getUnpackedSize(bytes) {
    let totalBytes = 0;
    try {
        unzipSync(bytes, {
            filter({ originalSize }) {
                totalBytes += originalSize;
                return false;
            },
        });
    } catch {
        throw createUnreadableError();
    }
    return totalBytes;
}

// One value in the last cell of a sheet expands to 17 billion cells, so the reader gets its own memory and timeout.
async function readSheets(path) {
    try {
        const { stdout } = await promisify(execFile)(
            process.execPath,
            [READER_HEAP_OPTION, READER_PATH, path],
            READER_LIMITS,
        );
        return JSON.parse(stdout);
    } catch (error) {
        if (error.syscall) {
            throw error;
        }
        throw error.code === UNCAUGHT_ERROR_EXIT_CODE ? createUnreadableError() : createTableSizeError();
    }
}

/** Returns the rows of the first sheet that has a header, as lists of text, empty rows included. */
export async function readXlsxRows(path, bytes) {
    if (getUnpackedSize(bytes) > MAX_UNPACKED_BYTES) {
        throw createTableSizeError();
    }
    const sheets = await limitReaders(() => readSheets(path));
    const rows = sheets.find((sheet) => sheet.some(isHeaderRow));
    if (!rows) {
        throw createMissingHeaderError();
    }
    return rows;
}
