import { z } from 'zod';
import { annotationsSchema } from './annotations.js';
import { MAX_FILE_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits.js';
import { createRequiredTextSchema, idSchema, timestampSchema } from './validation.js';

export const FILE_KINDS = ['photo', 'document', 'note'];

const nameSchema = createRequiredTextSchema(MAX_FILE_NAME_LENGTH);
const noteTextSchema = createRequiredTextSchema(MAX_NOTE_LENGTH);
const commonFields = { projectId: idSchema, name: nameSchema, capturedAt: timestampSchema.nullish() };

export const fileItemCreateSchema = z.discriminatedUnion('kind', [
    z.object({ ...commonFields, kind: z.literal('note'), noteText: noteTextSchema }),
    z.object({ ...commonFields, kind: z.literal('document'), storageKey: idSchema }),
    z.object({
        ...commonFields,
        kind: z.literal('photo'),
        storageKey: idSchema,
        annotations: annotationsSchema.nullish(),
    }),
]);

export const fileItemUpdateSchemas = {
    note: z.object({ name: nameSchema, noteText: noteTextSchema }).partial(),
    document: z.object({ name: nameSchema }).partial(),
    photo: z.object({ name: nameSchema, annotations: annotationsSchema }).partial(),
};

/** Splits `name` at its last dot. `extension` is empty unless it has a letter, so "Plan v1.2" has none. */
export function splitFileName(name) {
    const [, stem = name, extension = ''] = /^(.+)\.((?=\d*[a-z])[a-z\d]{1,16})$/i.exec(name) ?? [];
    return { stem, extension };
}
