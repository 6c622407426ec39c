// A `history` is what earlier writes left: `{ appliedItemIds, deletedRecordKeys, stampsByRecordKey }`.
import { z } from 'zod';
import { ConflictError, ForbiddenError } from '../errors.js';
import { idSchema, timestampSchema } from '../validation.js';

export function createItemSchema(collectionNames) {
    return z.object({
        id: idSchema,
        op: z.enum(['create', 'update', 'delete']),
        collection: z.enum(collectionNames),
        docId: idSchema,
        payload: z.looseObject({}).nullish(),
        updatedAt: timestampSchema.optional(),
    });
}

export function getRecordKey(collectionName, id) {
    return `${collectionName}/${id}`;
}

export function createUnsupportedOperationError({ collection, op }) {
    return new ForbiddenError(`The collection ${collection} does not permit ${op}`);
}

/** Returns the `write` that the item's operation takes. Its `writtenAt` is never later than `receivedAt`. */
export function buildWrite(item, history, receivedAt) {
    const recordKey = getRecordKey(item.collection, item.docId);
    if (item.op === 'create' && history.deletedRecordKeys.includes(recordKey)) {
        throw new ConflictError('already_deleted');
    }
    return {
        docId: item.docId,
        payload: item.payload ?? {},
        writtenAt: item.updatedAt && item.updatedAt < receivedAt ? item.updatedAt : receivedAt,
        receivedAt,
        fieldStamps: item.op === 'create' ? {} : { ...history.stampsByRecordKey[recordKey] },
    };
}

/** Adds `item` to `history`, once its `write` has succeeded. */
export function addToHistory(history, item, write) {
    const recordKey = getRecordKey(item.collection, item.docId);
    history.appliedItemIds.push(item.id);
    history.stampsByRecordKey[recordKey] = write.fieldStamps;
    if (item.op === 'delete') {
        history.deletedRecordKeys.push(recordKey);
    }
}
