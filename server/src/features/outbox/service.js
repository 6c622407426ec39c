import { randomUUID } from 'node:crypto';
import { parseInput } from '@chalkline/domain/validation';
import {
    addToHistory,
    buildWrite,
    createItemSchema,
    createUnsupportedOperationError,
    getRecordKey,
} from '@chalkline/domain/writes/outbox';
import { collections, findCollection } from '../../collections.js';
import { toApiError } from '../../http/errorHandler.js';
import { queueSyncHint } from '../../realtime/events.js';
import { getActor, writeAsActor } from '../auth/actor.js';
import { getVisibleRecord, listVisibleRecordsById } from '../records/service.js';
import * as queries from './queries.js';

const itemSchema = createItemSchema(collections.map(({ name }) => name));

async function applyItem(transaction, actor, item, { history, receivedAt }) {
    if (history.appliedItemIds.includes(item.id)) {
        return;
    }
    const applyOperation = findCollection(item.collection)[item.op];
    if (!applyOperation) {
        if (item.op !== 'create') {
            // An invisible record answers 404 to every operation.
            await getVisibleRecord(transaction, actor, findCollection(item.collection), item.docId);
        }
        throw createUnsupportedOperationError(item);
    }
    const write = buildWrite(item, history, receivedAt);
    await queries.runInSavepoint(transaction, () => applyOperation(transaction, actor, write));
    addToHistory(history, item, write);
}

async function loadRecords(transaction, actor, items) {
    const recordsByKey = new Map();
    for (const name of new Set(items.map((item) => item.collection))) {
        const ids = items.filter((item) => item.collection === name).map((item) => item.docId);
        for (const record of await listVisibleRecordsById(transaction, actor, findCollection(name), ids)) {
            recordsByKey.set(getRecordKey(name, record.id), record);
        }
    }
    return recordsByKey;
}

function parseEntry(rawItem) {
    try {
        return { id: rawItem.id, item: parseInput(itemSchema, rawItem), error: null };
    } catch (error) {
        return { id: rawItem.id, item: null, error };
    }
}

/** Applies Outbox items in order, in one transaction. Each result holds its record as the whole batch left it. */
export function applyBatch(context, session, rawItems) {
    const receivedAt = new Date().toISOString();
    const entries = rawItems.map(parseEntry);
    const listAcceptedEntries = () => entries.filter((entry) => !entry.error);
    const listAcceptedItems = () => listAcceptedEntries().map((entry) => entry.item);

    return writeAsActor(context, session, async (transaction, initialActor) => {
        let actor = initialActor;
        const history = await queries.getWriteHistory(transaction, actor.id, listAcceptedItems());
        for (const entry of listAcceptedEntries()) {
            try {
                await applyItem(transaction, actor, entry.item, { history, receivedAt });
            } catch (error) {
                entry.error = toApiError(error, context.logger);
            }
            // Only a project write changes the rights that later items are judged by.
            if (entry.item.collection === 'projects') {
                actor = await getActor(transaction, session);
            }
        }
        await queries.saveWriteHistory(transaction, actor.id, history);

        const recordsByKey = await loadRecords(transaction, actor, listAcceptedItems());
        return entries.map(({ id, item, error }) => {
            const record = error ? null : (recordsByKey.get(getRecordKey(item.collection, item.docId)) ?? null);
            if (record) {
                queueSyncHint(transaction, findCollection(item.collection).getAudience(record));
            }
            return { id, status: error?.status ?? 200, record, error };
        });
    });
}

/** Applies one `{ op, collection, docId, payload }` like an Outbox item. Returns its record or throws its error. */
export async function applySingleWrite(context, session, write) {
    const [result] = await applyBatch(context, session, [{ id: randomUUID(), ...write }]);
    if (result.error) {
        throw result.error;
    }
    return result.record;
}
