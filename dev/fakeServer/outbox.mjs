import { randomUUID } from 'node:crypto';
import { parseInput } from '@chalkline/domain/validation';
import {
    addToHistory,
    buildWrite,
    createItemSchema,
    createUnsupportedOperationError,
} from '@chalkline/domain/writes/outbox';
import { toApiError } from '@chalkline/server/src/http/errorHandler.js';
import { writeAsActor } from './actor.mjs';
import { COLLECTION_NAMES, OPERATIONS_BY_COLLECTION } from './collections/index.mjs';
import { findVisibleRecord, getVisibleRecord } from './store.mjs';

const itemSchema = createItemSchema(COLLECTION_NAMES);

function applyItem(store, actor, item, { context, receivedAt }) {
    const { appliedItemIds } = actor.account;
    if (appliedItemIds.includes(item.id)) {
        return;
    }
    const applyOperation = OPERATIONS_BY_COLLECTION[item.collection][item.op];
    if (!applyOperation) {
        if (item.op !== 'create') {
            // An invisible record answers 404 to every operation.
            getVisibleRecord(store, actor, item.collection, item.docId);
        }
        throw createUnsupportedOperationError(item);
    }
    const { deletedRecordKeys, stampsByRecordKey } = store;
    const history = { appliedItemIds, deletedRecordKeys, stampsByRecordKey };
    const write = buildWrite(item, history, receivedAt);
    applyOperation(store, actor, write, context);
    addToHistory(history, item, write);
}

function tryItem(store, actor, rawItem, batch) {
    try {
        const item = parseInput(itemSchema, rawItem);
        applyItem(store, actor, item, batch);
        return { id: rawItem.id, item, error: null };
    } catch (error) {
        return { id: rawItem?.id, item: null, error: toApiError(error, batch.context.logger) };
    }
}

/** Applies Outbox items in order. Each result holds its record as the whole batch left it. */
export function applyBatch(context, session, rawItems, receivedAt = new Date().toISOString()) {
    return writeAsActor(context, session, (store, actor) => {
        const entries = rawItems.map((rawItem) => tryItem(store, actor, rawItem, { context, receivedAt }));
        return entries.map(({ id, item, error }) => {
            const record = item && findVisibleRecord(store, actor, item.collection, item.docId);
            return { id, status: error?.status ?? 200, record: record ?? null, error };
        });
    });
}

/** Applies one `{ op, collection, docId, payload }` like an Outbox item. Returns its record or throws its error. */
export function applySingleWrite(context, session, write, receivedAt) {
    const [{ record, error }] = applyBatch(context, session, [{ id: randomUUID(), ...write }], receivedAt);
    if (error) {
        throw error;
    }
    return record;
}
