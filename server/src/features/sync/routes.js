import { MAX_PAGE_SIZE } from '@chalkline/domain/limits';
import { idSchema, timestampSchema } from '@chalkline/domain/validation';
import { Router } from 'express';
import { z } from 'zod';
import { createCursorSchema, encodeCursor, pageSizeSchema, parseParameters } from '../../http/parameters.js';
import { readAsActor } from '../auth/actor.js';
import { readSyncPage, SOURCE_NAMES } from './service.js';

const syncQuerySchema = z.object({
    since: timestampSchema.optional(),
    limit: pageSizeSchema.default(MAX_PAGE_SIZE),
    cursor: createCursorSchema({
        until: timestampSchema,
        isReset: z.boolean(),
        source: z.enum(SOURCE_NAMES),
        after: z.object({ updatedAt: timestampSchema, id: idSchema }),
    }),
});

export function createSyncRoutes(context) {
    const router = Router();

    router.get('/sync', async (request, response) => {
        const query = parseParameters(syncQuerySchema, request.query);
        const { nextPosition, ...page } = await readAsActor(context, request.session, (transaction, actor) =>
            readSyncPage(transaction, actor, query),
        );
        response.json({
            ...page,
            nextCursor: nextPosition && encodeCursor(nextPosition),
            serverTime: new Date().toISOString(),
        });
    });

    return router;
}
