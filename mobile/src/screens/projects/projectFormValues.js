import { parseDecimal } from '@chalkline/domain/numbers';
import { findProjectErrors, projectCreateSchema } from '@chalkline/domain/projects';
import { idSchema } from '@chalkline/domain/validation';
import { z } from 'zod';

const NUMBER_FIELDS = ['lat', 'lng', 'geofenceRadiusM'];

function mapNumberFields(getValue) {
    return Object.fromEntries(NUMBER_FIELDS.map((field) => [field, getValue(field)]));
}

export const projectFormSchema = projectCreateSchema
    .extend({
        id: idSchema,
        ...mapNumberFields((field) => z.string().transform(parseDecimal).pipe(projectCreateSchema.shape[field])),
    })
    .superRefine((project, context) => {
        for (const [field, code] of Object.entries(findProjectErrors(project))) {
            context.addIssue({ code: 'custom', path: [field], message: code });
        }
    })
    .transform((project) => ({ ...project, memberIds: [...new Set([...project.memberIds, project.leadId])] }));

/** The form holds numbers as the text that is typed. */
export function toFormValues(project) {
    return { ...project, ...mapNumberFields((field) => String(project[field] ?? '')) };
}
