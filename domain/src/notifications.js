import { z } from 'zod';
import { timestampSchema } from './validation.js';

export const notificationUpdateSchema = z.object({ readAt: timestampSchema.nullish() });
