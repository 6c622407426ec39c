import { z } from 'zod';
import { MAX_NAME_LENGTH } from './limits.js';
import { createRequiredTextSchema } from './validation.js';

export const PDF_MIME_TYPE = 'application/pdf';
export const PLAN_MIME_TYPES = [PDF_MIME_TYPE, 'image/png', 'image/jpeg'];

export const planNameSchema = z.object({ name: createRequiredTextSchema(MAX_NAME_LENGTH) });

/** The text fields that accompany a plan's file. */
export const planUploadSchema = planNameSchema.extend({ pageNumber: z.coerce.number().int().min(1).default(1) });
