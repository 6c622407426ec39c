import { MAX_IMPORT_ROWS } from '@chalkline/domain/userImport';
import { parse } from 'csv-parse/sync';
import { isHeaderRow } from './columns.js';
import { createMissingHeaderError, createQuoteError, createTableSizeError, createUnreadableError } from './errors.js';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROWS = 100;
// Bounds the parser's work, and leaves room for empty rows between users.
const MAX_PARSED_ROWS = 5 * MAX_IMPORT_ROWS;
// Excel reads this line as an instruction, and does not count it as a row.
const SEPARATOR_HINT = /^sep=.\r?\n/i;
const TRAILING_EMPTY_CELLS = /(?<![\s,;])[\s,;]+$/;

function decodeText(bytes) {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        throw createUnreadableError();
    }
}

function parseRows(text, options) {
    try {
        return parse(text, {
            record_delimiter: ['\r\n', '\n', '\r'],
            relax_column_count: true,
            relax_quotes: true,
            ltrim: true,
            ...options,
        });
    } catch (error) {
        throw createQuoteError(error.records + 1);
    }
}

// A title can hold any punctuation, so the delimiter is the one that yields a header.
function findDelimiter(text) {
    return DELIMITERS.find((delimiter) =>
        parseRows(text, { delimiter, to: HEADER_SEARCH_ROWS, skip_records_with_error: true }).some(isHeaderRow),
    );
}

/** Returns the rows of a CSV file as lists of text, empty rows included. */
export function readCsvRows(bytes) {
    const text = decodeText(bytes).replace(SEPARATOR_HINT, '').replace(TRAILING_EMPTY_CELLS, '');
    const delimiter = findDelimiter(text);
    if (!delimiter) {
        throw createMissingHeaderError();
    }
    const rows = parseRows(text, { delimiter, to: MAX_PARSED_ROWS + 1 });
    if (rows.length > MAX_PARSED_ROWS) {
        throw createTableSizeError();
    }
    return rows;
}
