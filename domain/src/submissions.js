import { z } from 'zod';
import { isDeletedUser } from './deletion.js';
import { MAX_PHOTO_COUNT, MAX_TEXT_LENGTH } from './limits.js';
import { parseDecimal } from './numbers.js';
import { createIdListSchema, createTextSchema, dateSchema, idSchema } from './validation.js';

const MEDIA_TYPES = ['photo', 'signature'];

export const submissionCreateSchema = z.object({
    templateId: idSchema,
    templateVersion: z.int32().min(1),
    projectId: idSchema,
    values: z.looseObject({}),
    photoKeys: createIdListSchema({ max: MAX_PHOTO_COUNT }).default([]),
    signatureKey: idSchema.nullable().default(null),
});

/** 0 is an answer. Blank text, an unticked checkbox and an empty list of photos are not. */
export function isFilled(answer) {
    if (typeof answer === 'string') {
        return answer.trim() !== '';
    }
    return Array.isArray(answer) ? answer.length > 0 : answer !== undefined && answer !== null && answer !== false;
}

function createFilledAnswerSchema(field, mediaKeySchema) {
    const schemas = {
        text: () => createTextSchema(MAX_TEXT_LENGTH),
        number: () =>
            z.preprocess(
                (answer) => (typeof answer === 'string' ? parseDecimal(answer) : answer),
                z.number({ error: ({ input }) => (input === null ? 'required' : 'not_a_number') }),
            ),
        checkbox: () => z.boolean(),
        select: () => z.enum(field.options),
        date: () => dateSchema,
        photo: () =>
            z
                .array(mediaKeySchema)
                .max(MAX_PHOTO_COUNT)
                .transform((keys) => [...new Set(keys)]),
        signature: () => mediaKeySchema,
    };
    return schemas[field.type]();
}

const EMPTY_ANSWERS = { checkbox: false, photo: [] };

function createAnswerSchema(field, mediaKeySchema) {
    const schema = createFilledAnswerSchema(field, mediaKeySchema);
    return z
        .preprocess((answer) => (isFilled(answer) ? answer : null), field.required ? schema : schema.nullable())
        .transform((answer) => answer ?? EMPTY_ANSWERS[field.type] ?? null);
}

/** The schema of a submission's `values`. The phone passes a `mediaKeySchema` that accepts its local keys. */
export function createAnswersSchema(fields, mediaKeySchema = idSchema) {
    return z.object(Object.fromEntries(fields.map((field) => [field.key, createAnswerSchema(field, mediaKeySchema)])));
}

/** Returns each field of the submission with its `value`. */
export function listAnswers({ fields, values }) {
    return fields.map((field) => ({ ...field, value: values[field.key] }));
}

/** Returns the photos and the signature that were added beyond the template's fields, in the shape of answers. */
export function listAttachments({ photoKeys, signatureKey }) {
    return [
        { key: 'photos', type: 'photo', value: photoKeys },
        { key: 'signature', type: 'signature', value: signatureKey },
    ].filter(({ value }) => isFilled(value));
}

/** Counts the filled fields other than photos and signatures. */
export function countAnswers(submission) {
    return listAnswers(submission).filter(({ type, value }) => !MEDIA_TYPES.includes(type) && isFilled(value)).length;
}

/** Adds `isErased` to each of `answers`. The deletion of the `author`'s data erases any signature among them. */
export function markErasedAnswers(answers, author) {
    const isAuthorDeleted = Boolean(author) && isDeletedUser(author);
    return answers.map((answer) => ({ ...answer, isErased: isAuthorDeleted && answer.type === 'signature' }));
}

function listMediaKeys(submission, type) {
    return [...listAnswers(submission), ...listAttachments(submission)]
        .filter((answer) => answer.type === type)
        .flatMap(({ value }) => value ?? []);
}

export function listPhotoKeys(submission) {
    return listMediaKeys(submission, 'photo');
}

export function listSignatureKeys(submission) {
    return listMediaKeys(submission, 'signature');
}

export function clearSignatures(submission) {
    const signatureFields = submission.fields.filter(({ type }) => type === 'signature');
    const clearedAnswers = Object.fromEntries(signatureFields.map(({ key }) => [key, null]));
    return { ...submission, values: { ...submission.values, ...clearedAnswers }, signatureKey: null };
}
