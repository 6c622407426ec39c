import { ApiError, ConflictError } from '@chalkline/domain/errors';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const DATA_EXCEPTION_CLASS = '22';

const UNIQUE_FIELDS = {
    users_email_unique: 'email',
    users_username_unique: 'username',
    projects_number_unique: 'number',
};

/** Converts a database error that the caller's input caused to an ApiError. Returns any other error unchanged. */
export function translateDatabaseError(error) {
    if (!(error instanceof pg.DatabaseError)) {
        return error;
    }
    if (error.code === UNIQUE_VIOLATION) {
        return new ConflictError('duplicate', { fields: { [UNIQUE_FIELDS[error.constraint] ?? 'id']: 'duplicate' } });
    }
    if (error.code.startsWith(DATA_EXCEPTION_CLASS)) {
        return new ApiError(422, 'invalid_values', `A value has the wrong format (${error.code})`, { fields: {} });
    }
    return error;
}
