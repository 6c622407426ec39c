import { randomUUID } from 'node:crypto';
import { BadRequestError, TooLargeError } from '@chalkline/domain/errors';
import { MAX_BATCH_ITEMS, MAX_NAME_LENGTH, MAX_PAGE_SIZE } from '@chalkline/domain/limits';
import { createTextSchema, timestampSchema } from '@chalkline/domain/validation';
import {
    createCursorSchema,
    encodeCursor,
    pageSizeSchema,
    parseParameters,
} from '@chalkline/server/src/http/parameters.js';
import { Router } from 'express';
import { readAsActor } from '../actor.mjs';
import { COLLECTION_NAMES } from '../collections/index.mjs';
import { applyBatch, applySingleWrite } from '../outbox.mjs';
import { getVisibleRecord, readRowPage, toVisibleRecord } from '../store.mjs';
import { readSyncPage } from '../sync.mjs';

const timeSchema = timestampSchema.optional();
const cursorSchema = createCursorSchema({
    since: timeSchema,
    until: timeSchema,
    afterKey: createTextSchema(MAX_NAME_LENGTH),
});

function parseQuery({ since, cursor, limit = MAX_PAGE_SIZE, ...filter }) {
    return {
        since: parseParameters(timeSchema, since),
        cursor: parseParameters(cursorSchema, cursor),
        limit: parseParameters(pageSizeSchema, limit),
        filter,
    };
}

function readListPage(store, actor, collection, { cursor, limit, filter }) {
    const matchesFilter = (record) => Object.entries(filter).every(([field, text]) => String(record[field]) === text);
    const matchesRow = (row) => row.collection === collection && !row.isRemoved && matchesFilter(row.record);
    const { rows, lastKey } = readRowPage(store, actor, { matchesRow, afterKey: cursor?.afterKey, limit });
    return {
        items: rows.map((row) => toVisibleRecord(actor, row)),
        nextCursor: lastKey && encodeCursor({ afterKey: lastKey }),
    };
}

function addCollectionRoutes(router, context, collection) {
    const path = `/${collection.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
    const applyWrite = (session, write) => applySingleWrite(context, session, { ...write, collection });

    router.get(path, ({ session, query }, response) => {
        const readPage = (store, actor) => readListPage(store, actor, collection, parseQuery(query));
        response.json(readAsActor(context, session, readPage));
    });
    router.get(`${path}/:id`, ({ session, params }, response) => {
        const readRecord = (store, actor) => getVisibleRecord(store, actor, collection, params.id);
        response.json(readAsActor(context, session, readRecord));
    });
    router.post(path, ({ session, body }, response) => {
        const docId = body?.id ?? body?.clientId ?? randomUUID();
        response.status(201).json(applyWrite(session, { op: 'create', docId, payload: body }));
    });
    router.patch(`${path}/:id`, ({ session, params, body }, response) => {
        response.json(applyWrite(session, { op: 'update', docId: params.id, payload: body }));
    });
    router.delete(`${path}/:id`, ({ session, params }, response) => {
        applyWrite(session, { op: 'delete', docId: params.id });
        response.status(204).end();
    });
}

export function createRecordRoutes(context) {
    const router = Router();

    router.get('/sync', ({ session, query }, response) => {
        response.json(readAsActor(context, session, (store, actor) => readSyncPage(store, actor, parseQuery(query))));
    });
    router.post('/outbox', ({ session, body }, response) => {
        if (!Array.isArray(body?.items)) {
            throw new BadRequestError('The body must hold an array "items"');
        }
        if (body.items.length > MAX_BATCH_ITEMS) {
            throw new TooLargeError(`The batch has ${body.items.length} items`, { maxItems: MAX_BATCH_ITEMS });
        }
        response.json({ results: applyBatch(context, session, body.items) });
    });
    COLLECTION_NAMES.forEach((collection) => addCollectionRoutes(router, context, collection));
    return router;
}
