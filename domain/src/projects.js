import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_PROJECT_MEMBERS } from './limits.js';
import { createIdListSchema, createRequiredTextSchema, createTextSchema, dateSchema, idSchema } from './validation.js';

export const PROJECT_STATUSES = ['planned', 'active', 'paused', 'completed'];

export const PROJECT_DEFAULTS = {
    number: '',
    client: '',
    address: '',
    lat: null,
    lng: null,
    geofenceRadiusM: 200,
    locationCheckRequired: false,
    status: 'planned',
    endDate: null,
    coverPhotoId: null,
    memberIds: [],
};

const memberIdsSchema = createIdListSchema({ max: MAX_PROJECT_MEMBERS }).optional();

const projectFieldsSchema = z
    .object({
        name: createRequiredTextSchema(MAX_NAME_LENGTH),
        number: createTextSchema(50),
        client: createTextSchema(MAX_NAME_LENGTH),
        address: createTextSchema(500),
        lat: z.number().min(-90).max(90).nullable(),
        lng: z.number().min(-180).max(180).nullable(),
        geofenceRadiusM: z.int().min(1).max(100_000),
        locationCheckRequired: z.boolean(),
        status: z.enum(PROJECT_STATUSES),
        startDate: dateSchema,
        endDate: dateSchema.nullable(),
        leadId: idSchema,
        coverPhotoId: idSchema.nullable(),
    })
    .partial();

export const projectCreateSchema = projectFieldsSchema.required({ name: true }).extend({ memberIds: memberIdsSchema });

export const projectUpdateSchema = projectFieldsSchema.extend({
    addMemberIds: memberIdsSchema,
    removeMemberIds: memberIdsSchema,
});

/** Checks the rules that span fields of a whole `project`. Returns field → error code. */
export function findProjectErrors(project) {
    const errors = {};
    if (project.endDate && project.endDate < project.startDate) {
        errors.endDate = 'end_before_start';
    }
    if ((project.lat === null) !== (project.lng === null)) {
        errors[project.lat === null ? 'lat' : 'lng'] = 'required';
    }
    return errors;
}
