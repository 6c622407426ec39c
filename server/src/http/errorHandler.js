import { ApiError, BadRequestError, TooLargeError } from '@chalkline/domain/errors';
import { translateDatabaseError } from '../db/errors.js';

/** Converts any error to the ApiError that the client receives, and logs those that are not the client's fault. */
export function toApiError(thrownError, logger) {
    const error = translateDatabaseError(thrownError);
    if (error instanceof ApiError) {
        return error;
    }
    if (error.type === 'entity.too.large') {
        return new TooLargeError(`The request body exceeds ${error.limit} bytes`, { maxBytes: error.limit });
    }
    if (error.status >= 400 && error.status < 500) {
        return new BadRequestError(`Malformed request: ${error.type ?? error.name}`);
    }
    logger.error({ error }, 'Request failed');
    return new ApiError(500, 'server_error', 'Internal server error');
}

export function createErrorHandler(logger) {
    // Express recognizes an error handler by its four parameters.
    return (error, request, response, _next) => {
        if (request.socket.destroyed) {
            return;
        }
        const apiError = toApiError(error, logger);
        if (response.headersSent) {
            response.destroy();
            return;
        }
        if (apiError.details.retryAfterS) {
            response.set('Retry-After', String(apiError.details.retryAfterS));
        }
        response.status(apiError.status).json({ error: apiError });
    };
}
