import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_PROJECT_MEMBERS, MAX_TEXT_LENGTH } from './limits.js';
import {
    createIdListSchema,
    createRequiredTextSchema,
    createTextSchema,
    idSchema,
    timestampSchema,
} from './validation.js';

const editableFields = {
    title: createRequiredTextSchema(MAX_NAME_LENGTH),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    attendeeIds: createIdListSchema({ max: MAX_PROJECT_MEMBERS }),
    note: createTextSchema(MAX_TEXT_LENGTH),
};

export const appointmentUpdateSchema = z.object(editableFields).partial();

export const appointmentSchema = z
    .object({
        ...editableFields,
        projectId: idSchema,
        attendeeIds: editableFields.attendeeIds.default([]),
        note: editableFields.note.default(''),
    })
    .refine(({ startsAt, endsAt }) => endsAt > startsAt, { path: ['endsAt'], error: 'end_before_start' });

/** An appointment without attendees is for all members. */
export function listAttendeeIds(appointment, project) {
    return appointment.attendeeIds.length > 0 ? appointment.attendeeIds : project.memberIds;
}
