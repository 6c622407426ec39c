import { TooLargeError } from '@chalkline/domain/errors';
import { MAX_BATCH_ITEMS } from '@chalkline/domain/limits';
import { Router } from 'express';
import { z } from 'zod';
import { parseParameters } from '../../http/parameters.js';
import { applyBatch } from './service.js';

const batchSchema = z.object({ items: z.array(z.looseObject({})) });

export function createOutboxRoutes(context) {
    const router = Router();

    router.post('/outbox', async (request, response) => {
        const { items } = parseParameters(batchSchema, request.body);
        if (items.length > MAX_BATCH_ITEMS) {
            throw new TooLargeError(`The batch has ${items.length} items`, { maxItems: MAX_BATCH_ITEMS });
        }
        response.json({ results: await applyBatch(context, request.session, items) });
    });

    return router;
}
