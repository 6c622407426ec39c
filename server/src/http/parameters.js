import { BadRequestError } from '@chalkline/domain/errors';
import { MAX_PAGE_SIZE } from '@chalkline/domain/limits';
import { z } from 'zod';

/** Parses the structure of a request, and answers 400 when it is malformed. Record values use `parseInput`. */
export function parseParameters(schema, input) {
    const result = schema.safeParse(input);
    if (!result.success) {
        const [issue] = result.error.issues;
        throw new BadRequestError(`Invalid ${issue.path.join('.') || 'body'}: ${issue.message}`);
    }
    return result.data;
}

export const pageSizeSchema = z.coerce.number().int().min(1).max(MAX_PAGE_SIZE);

export function encodeCursor(position) {
    return Buffer.from(JSON.stringify(position)).toString('base64url');
}

function decodeCursor(text) {
    try {
        return JSON.parse(Buffer.from(text, 'base64url').toString());
    } catch {
        return null;
    }
}

export function createCursorSchema(shape) {
    return z.string().transform(decodeCursor).pipe(z.object(shape)).optional();
}
