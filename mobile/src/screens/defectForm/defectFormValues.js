import { DEFECT_DEFAULTS, defectFieldsSchema } from '@chalkline/domain/defects';
import { MAX_PHOTO_COUNT } from '@chalkline/domain/limits';
import { z } from 'zod';

export const defectFormSchema = defectFieldsSchema
    .omit({ photoIds: true })
    .extend({ id: z.string(), photos: z.array(z.any()).min(1).max(MAX_PHOTO_COUNT) });

export function toFormValues(defect, photos) {
    return {
        ...Object.fromEntries(Object.keys(defectFormSchema.shape).map((field) => [field, defect[field]])),
        photos,
    };
}

export function buildEmptyValues(id, project) {
    return { ...DEFECT_DEFAULTS, id, title: '', photos: [], priority: 'medium', responsibleIds: [project.leadId] };
}

/** The values that "Save and next" copies to the next defect. */
export function pickRepeatedValues({ locationNote, trade, responsibleIds, dueDate }) {
    return { locationNote, trade, responsibleIds, dueDate };
}
