import { parseDecimal } from '@chalkline/domain/numbers';
import { findProjectErrors, projectCreateSchema } from '@chalkline/domain/projects';
import { idSchema } from '@chalkline/domain/validation';
import { z } from 'zod';

const NUMBER_FIELDS = ['lat', 'lng', 'geofenceRadiusM'];

function mapNumberFields(getValue) {
    return Object.fromEntries(NUMBER_FIELDS.map((field) => [field, getValue(field)]));
}

const siteSchema = z.object(
    mapNumberFields((field) => z.string().transform(parseDecimal).pipe(projectCreateSchema.shape[field])),
);

export const projectFormSchema = projectCreateSchema
    .omit({ coverPhotoId: true })
    .extend({
        id: idSchema,
        coverPhotos: z.array(z.looseObject({ id: idSchema })).max(1),
        ...siteSchema.shape,
    })
    .superRefine((project, context) => {
        for (const [field, code] of Object.entries(findProjectErrors(project))) {
            context.addIssue({ code: 'custom', path: [field], message: code });
        }
    })
    .transform((project) => ({ ...project, memberIds: [...new Set([...project.memberIds, project.leadId])] }));

/** The form holds numbers as the text that is typed, and the cover as a list of one photo or none. */
export function toFormValues(project) {
    const coverPhotos = project.coverPhotoId ? [{ id: project.coverPhotoId }] : [];
    return { ...project, coverPhotos, ...mapNumberFields((field) => String(project[field] ?? '')) };
}

/** Returns the typed `{ lat, lng, geofenceRadiusM }` as numbers, or null unless all are present and valid. */
export function parseSite(values) {
    const { data: site } = siteSchema.safeParse(values);
    return site && site.lat !== null && site.lng !== null ? site : null;
}
