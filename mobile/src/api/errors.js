import { ApiError } from '@chalkline/domain/errors';

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** No answer came from the Chalkline server: a timeout, a dropped connection or a Wi-Fi portal's page. */
export class NetworkError extends Error {
    constructor(message) {
        super(message);
        this.name = 'NetworkError';
        this.code = 'network';
    }
}

export function createResponseError(status, body) {
    if (typeof body?.error?.code !== 'string') {
        return new NetworkError(`The response with status ${status} is not an API error`);
    }
    return new ApiError(status, body.error.code, body.error.message, body.error.details);
}

/** A refusal is final: the same request would be refused again. Every other failure is retried. */
export function isRefusal(error) {
    return error.status >= 400 && error.status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(error.status);
}

export function isRequestError(error) {
    return error instanceof ApiError || error instanceof NetworkError;
}

/** Throws a NetworkError unless `body` has the shape that the server sends. */
export function parseResponse(schema, body) {
    const result = schema.safeParse(body);
    if (!result.success) {
        throw new NetworkError('The response body does not have the expected shape');
    }
    return result.data;
}
