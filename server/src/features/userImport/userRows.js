import { readFile } from 'node:fs/promises';
import { ConflictError } from '@chalkline/domain/errors';
import { MAX_IMPORT_ROWS } from '@chalkline/domain/userImport';
import { userCreateSchema } from '@chalkline/domain/users';
import { parseInput } from '@chalkline/domain/validation';
import { isHeaderRow, listColumnFields, readUserValues } from './columns.js';
import { readCsvRows } from './csv.js';
import { createExtraCellsError, createNoUsersError, createTableSizeError } from './errors.js';
import { readXlsxRows } from './xlsx.js';

const ZIP_SIGNATURE = 'PK\x03\x04';

async function readTable(path) {
    const bytes = await readFile(path);
    const isArchive = bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
    return isArchive ? readXlsxRows(path, bytes) : readCsvRows(bytes);
}

// A printed list repeats its header on every page.
function listFilledRows(table) {
    const headerIndex = table.findIndex(isHeaderRow);
    const columnFields = listColumnFields(table[headerIndex]);
    return table.flatMap((cells, index) => {
        const user = index > headerIndex && readUserValues(columnFields, cells);
        const hasExtraCells = cells.slice(columnFields.length).some(Boolean);
        return user && !isHeaderRow(cells) ? [{ rowNumber: index + 1, user, hasExtraCells }] : [];
    });
}

function validateRow({ hasExtraCells, ...row }) {
    // An unquoted delimiter in a value shifts the later values into columns where they can still be valid.
    if (hasExtraCells) {
        return { ...row, error: createExtraCellsError(row.rowNumber) };
    }
    try {
        return { ...row, user: parseInput(userCreateSchema, row.user), error: null };
    } catch (error) {
        return { ...row, error };
    }
}

export function listIdentifiers({ email, username }) {
    return [email, username].filter(Boolean);
}

function markRepeatedRows(rows) {
    const rowNumbersByIdentifier = new Map();
    return rows.map((row) => {
        const identifiers = row.error ? [] : listIdentifiers(row.user);
        const firstRowNumber = identifiers.map((identifier) => rowNumbersByIdentifier.get(identifier)).find(Boolean);
        if (firstRowNumber) {
            return { ...row, error: new ConflictError('duplicate_row', { firstRowNumber }) };
        }
        identifiers.forEach((identifier) => rowNumbersByIdentifier.set(identifier, row.rowNumber));
        return row;
    });
}

/** Reads the CSV or .xlsx file at `path` as `{ rowNumber, user, error }`, numbered as a spreadsheet shows it. */
export async function readUserRows(path) {
    const rows = listFilledRows(await readTable(path));
    if (rows.length === 0) {
        throw createNoUsersError();
    }
    if (rows.length > MAX_IMPORT_ROWS) {
        throw createTableSizeError();
    }
    return markRepeatedRows(rows.map(validateRow));
}
