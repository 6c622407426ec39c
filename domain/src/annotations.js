import { z } from 'zod';
import { MAX_NAME_LENGTH } from './limits.js';
import { createRequiredTextSchema } from './validation.js';

export const ANNOTATION_TYPES = ['arrow', 'circle', 'pen', 'text'];
export const ANNOTATION_COLORS = { red: '#FF3B30', yellow: '#FFD60A', green: '#30D158', white: '#FFFFFF' };
export const MAX_ANNOTATION_COUNT = 50;
export const MAX_POINT_COUNT = 500;

const fractionSchema = z.number().min(0).max(1);

/** Photo markup. Each point is `[x, y]` as fractions of the photo's width and height. */
export const annotationsSchema = z
    .array(
        z.object({
            type: z.enum(ANNOTATION_TYPES),
            color: z.enum(Object.keys(ANNOTATION_COLORS)),
            points: z
                .array(z.tuple([fractionSchema, fractionSchema]))
                .min(1)
                .max(MAX_POINT_COUNT),
            text: createRequiredTextSchema(MAX_NAME_LENGTH).optional(),
        }),
    )
    .max(MAX_ANNOTATION_COUNT);
