import { templateCreateSchema, templateFieldSchema } from '@chalkline/domain/templates';
import { z } from 'zod';

// The form keeps blank option rows, and the options of a field whose type was changed. Neither is saved.
function removeUnusedOptions(field) {
    return { ...field, options: field.type === 'select' ? field.options.filter((option) => option.trim()) : [] };
}

export const templateFormSchema = templateCreateSchema.extend({
    id: z.string(),
    fields: z.preprocess((fields) => fields.map(removeUnusedOptions), templateCreateSchema.shape.fields),
});

export function isFieldValid(field) {
    return templateFieldSchema.safeParse(removeUnusedOptions(field)).success;
}
