/** An error that the API reports as `{ code, message, details }`. The app words its own text from `code`. */
export class ApiError extends Error {
    constructor(status, code, message, details = {}) {
        super(message);
        this.name = 'ApiError';
        this.status = status;
        this.code = code;
        this.details = details;
    }

    toJSON() {
        return { code: this.code, message: this.message, details: this.details };
    }
}

export class BadRequestError extends ApiError {
    constructor(message, details) {
        super(400, 'bad_request', message, details);
    }
}

export class UnauthorizedError extends ApiError {
    constructor(code, message) {
        super(401, code, message);
    }
}

export class ForbiddenError extends ApiError {
    constructor(message) {
        super(403, 'forbidden', message);
    }
}

export class InactiveAccountError extends ApiError {
    constructor() {
        super(403, 'account_inactive', 'Your account is not active in any organization.');
    }
}

/** Takes no arguments, so that an invisible record cannot be told from a missing one. */
export class NotFoundError extends ApiError {
    constructor() {
        super(404, 'not_found', 'Not found');
    }
}

export class ConflictError extends ApiError {
    constructor(code, details) {
        super(409, code, `The request conflicts with the current state: ${code}`, details);
    }
}

export class TooLargeError extends ApiError {
    constructor(message, details) {
        super(413, 'too_large', message, details);
    }
}

export class ValidationError extends ApiError {
    /** `fields` maps each invalid field to its error code. */
    constructor(fields, details = {}) {
        super(422, 'invalid_values', `Invalid values in: ${Object.keys(fields).join(', ')}`, { ...details, fields });
    }
}

export class RateLimitError extends ApiError {
    constructor(retryAfterS) {
        super(429, 'rate_limited', `Too many requests; retry after ${retryAfterS} s`, { retryAfterS });
    }
}
