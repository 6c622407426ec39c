import { z } from 'zod';
import { ValidationError } from './errors.js';

// PostgreSQL stores neither U+0000 nor unpaired surrogates.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

function isSupportedYear(isoText) {
    return isoText >= '1900' && isoText < '3000';
}

export function createTextSchema(maxLength) {
    return z
        .string()
        .trim()
        .max(maxLength)
        .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'invalid_characters');
}

export function createRequiredTextSchema(maxLength) {
    return createTextSchema(maxLength).min(1);
}

export const idSchema = z.guid().toLowerCase();

export function createIdListSchema({ min = 0, max }) {
    return z
        .array(idSchema)
        .min(min)
        .max(max)
        .transform((ids) => [...new Set(ids)]);
}

export const dateSchema = z.iso.date().refine(isSupportedYear, 'out_of_range');

export const timestampSchema = z.iso
    .datetime({ offset: true })
    .refine(isSupportedYear, 'out_of_range')
    .transform((text) => new Date(text).toISOString());

/** A zod error map that yields error codes in place of sentences. */
export function getIssueCode(issue) {
    if (issue.input === undefined || issue.input === null || issue.input === '') {
        return 'required';
    }
    if (issue.code !== 'too_small' && issue.code !== 'too_big') {
        return 'invalid';
    }
    if (issue.origin !== 'string' && issue.origin !== 'array') {
        return 'out_of_range';
    }
    if (issue.code === 'too_small') {
        return issue.minimum === 1 ? 'required' : 'too_short';
    }
    return issue.origin === 'array' ? 'too_many' : 'too_long';
}

/** Returns the parsed `input`, or throws a ValidationError with the first error code of each field. */
export function parseInput(schema, input) {
    const result = schema.safeParse(input, { error: getIssueCode });
    if (result.success) {
        return result.data;
    }
    const entries = result.error.issues.map((issue) => [issue.path[0] ?? 'body', issue.message]);
    throw new ValidationError(Object.fromEntries(entries.reverse()));
}
