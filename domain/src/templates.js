import { dequal } from 'dequal';
import { z } from 'zod';
import { MAX_FIELD_COUNT, MAX_NAME_LENGTH, MAX_OPTION_COUNT } from './limits.js';
import { createRequiredTextSchema } from './validation.js';

export const FIELD_TYPES = ['text', 'number', 'checkbox', 'select', 'date', 'photo', 'signature'];

function hasUniqueValues(values) {
    return new Set(values).size === values.length;
}

// A key names a property of the answers, so it must not be one that every object inherits.
const keySchema = z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .refine((key) => !(key in Object.prototype), 'invalid');

export const templateFieldSchema = z
    .object({
        key: keySchema,
        label: createRequiredTextSchema(MAX_NAME_LENGTH),
        type: z.enum(FIELD_TYPES),
        required: z.boolean().default(false),
        options: z
            .array(createRequiredTextSchema(MAX_NAME_LENGTH))
            .max(MAX_OPTION_COUNT)
            .refine(hasUniqueValues, 'duplicate_options')
            .default([]),
    })
    .refine(({ type, options }) => type !== 'select' || options.length > 0, {
        path: ['options'],
        error: 'options_required',
    });

const templateFields = {
    name: createRequiredTextSchema(MAX_NAME_LENGTH),
    fields: z
        .array(templateFieldSchema)
        .min(1)
        .max(MAX_FIELD_COUNT)
        .refine((fields) => hasUniqueValues(fields.map(({ key }) => key)), 'duplicate'),
    active: z.boolean(),
};

export const templateCreateSchema = z.object({ ...templateFields, active: templateFields.active.default(true) });
export const templateUpdateSchema = z.object(templateFields).partial();

/** Returns `template` with `changes`. A change to its fields raises its version. */
export function applyTemplateChanges(template, changes) {
    const hasNewFields = changes.fields !== undefined && !dequal(changes.fields, template.fields);
    return { ...template, ...changes, version: template.version + (hasNewFields ? 1 : 0) };
}
