import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_PHOTO_COUNT, MAX_PROJECT_MEMBERS, MAX_TEXT_LENGTH } from './limits.js';
import { createIdListSchema, createRequiredTextSchema, createTextSchema, dateSchema, idSchema } from './validation.js';

export const DEFECT_PRIORITIES = ['low', 'medium', 'high', 'critical'];
export const DEFECT_STATUSES = ['open', 'in_progress', 'ready_for_check', 'closed'];
export const DEFECT_DEFAULTS = { description: '', dueDate: null, locationNote: '', trade: '', pin: null };

const NEXT_STATUSES = {
    open: ['in_progress'],
    in_progress: ['ready_for_check'],
    ready_for_check: ['closed', 'open'],
    closed: ['open'],
};

export function isDefectTransition(fromStatus, toStatus) {
    return NEXT_STATUSES[fromStatus].includes(toStatus);
}

/** Lists the single transitions that lead from `fromStatus` to `toStatus`, in order. */
export function listStatusSteps(fromStatus, toStatus) {
    if (isDefectTransition(fromStatus, toStatus)) {
        return [toStatus];
    }
    return DEFECT_STATUSES.slice(DEFECT_STATUSES.indexOf(fromStatus) + 1, DEFECT_STATUSES.indexOf(toStatus) + 1);
}

/** `today` is the current `YYYY-MM-DD` day in the organization's time zone. */
export function isDefectOverdue(defect, today) {
    return defect.status !== 'closed' && defect.dueDate !== null && defect.dueDate < today;
}

const pinSchema = z.object({ planId: idSchema, x: z.number().min(0).max(1), y: z.number().min(0).max(1) });

export const defectFieldsSchema = z.object({
    title: createRequiredTextSchema(MAX_NAME_LENGTH),
    photoIds: createIdListSchema({ min: 1, max: MAX_PHOTO_COUNT }),
    priority: z.enum(DEFECT_PRIORITIES),
    responsibleIds: createIdListSchema({ min: 1, max: MAX_PROJECT_MEMBERS }),
    description: createTextSchema(MAX_TEXT_LENGTH).optional(),
    dueDate: dateSchema.nullish(),
    locationNote: createTextSchema(MAX_NAME_LENGTH).optional(),
    trade: createTextSchema(MAX_NAME_LENGTH).optional(),
    pin: pinSchema.nullish(),
});

export const defectCreateSchema = defectFieldsSchema.extend({ projectId: idSchema });

export const defectUpdateSchema = defectFieldsSchema
    .extend({ status: z.enum(DEFECT_STATUSES), reopenCount: z.int().min(0) })
    .partial()
    .refine((update) => !update.status || update.reopenCount !== undefined, {
        path: ['reopenCount'],
        error: 'required',
    });

export const commentTextSchema = createTextSchema(MAX_TEXT_LENGTH);

export const defectCommentSchema = z
    .object({
        defectId: idSchema,
        type: z.literal('comment'),
        text: commentTextSchema.default(''),
        photoIds: createIdListSchema({ max: MAX_PHOTO_COUNT }).default([]),
    })
    .refine((comment) => comment.text || comment.photoIds.length > 0, { path: ['text'], error: 'required' });
