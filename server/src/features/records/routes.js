import { randomUUID } from 'node:crypto';
import { BadRequestError, NotFoundError } from '@chalkline/domain/errors';
import { idSchema, timestampSchema } from '@chalkline/domain/validation';
import { Router } from 'express';
import { z } from 'zod';
import { collections } from '../../collections.js';
import { createCursorSchema, encodeCursor, pageSizeSchema, parseParameters } from '../../http/parameters.js';
import { readAsActor } from '../auth/actor.js';
import { applySingleWrite } from '../outbox/service.js';
import { getVisibleRecord, listRecordPage } from './service.js';

const listQuerySchema = z
    .object({
        cursor: createCursorSchema({ updatedAt: timestampSchema, id: idSchema }),
        limit: pageSizeSchema.default(200),
    })
    .catchall(z.string());

function getRecordId(request) {
    if (!idSchema.safeParse(request.params.id).success) {
        throw new NotFoundError();
    }
    return request.params.id;
}

function getPayload(request) {
    if (!request.body) {
        throw new BadRequestError('The request body must be a JSON object');
    }
    return request.body;
}

function addCollectionRoutes(router, context, collection) {
    const applyWrite = (request, write) =>
        applySingleWrite(context, request.session, { ...write, collection: collection.name });

    router.get(collection.path, async (request, response) => {
        const { cursor, limit, ...query } = parseParameters(listQuerySchema, request.query);
        const filters = collection.filterFields.filter((field) => field in query).map((field) => [field, query[field]]);
        const { items, nextPosition } = await readAsActor(context, request.session, (transaction, actor) =>
            listRecordPage(transaction, actor, collection, { filters, after: cursor, limit }),
        );
        response.json({ items, nextCursor: nextPosition && encodeCursor(nextPosition) });
    });

    router.get(`${collection.path}/:id`, async (request, response) => {
        const record = await readAsActor(context, request.session, (transaction, actor) =>
            getVisibleRecord(transaction, actor, collection, request.params.id),
        );
        response.json(record);
    });

    router.post(collection.path, async (request, response) => {
        const payload = getPayload(request);
        const docId = payload.id ?? payload.clientId ?? randomUUID();
        response.status(201).json(await applyWrite(request, { op: 'create', docId, payload }));
    });

    router.patch(`${collection.path}/:id`, async (request, response) => {
        response.json(
            await applyWrite(request, { op: 'update', docId: getRecordId(request), payload: getPayload(request) }),
        );
    });

    router.delete(`${collection.path}/:id`, async (request, response) => {
        await applyWrite(request, { op: 'delete', docId: getRecordId(request) });
        response.status(204).end();
    });
}

export function createRecordRoutes(context) {
    const router = Router();
    for (const collection of collections) {
        addCollectionRoutes(router, context, collection);
    }
    return router;
}
