import { ApiError, ValidationError } from '@chalkline/domain/errors';
import { MAX_IMPORT_ROWS } from '@chalkline/domain/userImport';

function createFileError(code, message) {
    return Object.assign(new ValidationError({ file: code }), { message });
}

export function createUnreadableError() {
    return createFileError('unreadable_spreadsheet', 'The file cannot be read. Save it as CSV UTF-8 or .xlsx.');
}

export function createMissingHeaderError() {
    return createFileError('missing_header', 'No row has the headings Name, and Email or Username');
}

export function createNoUsersError() {
    return createFileError('no_user_rows', 'The file has no rows below its header');
}

export function createQuoteError(rowNumber) {
    return new ApiError(422, 'misplaced_quote', `Row ${rowNumber} has a misplaced quotation mark`, { rowNumber });
}

export function createExtraCellsError(rowNumber) {
    return new ApiError(422, 'extra_cells', `Row ${rowNumber} has more cells than the header`);
}

export function createTableSizeError() {
    return new ApiError(413, 'table_too_large', `The file exceeds ${MAX_IMPORT_ROWS} rows or has too many cells`, {
        maxRows: MAX_IMPORT_ROWS,
    });
}
