import { queueSyncHint } from '../../realtime/events.js';
import { deleteMediaReferences } from '../files/queries.js';
import * as queries from './queries.js';

export function toRecords(collection, rows) {
    return collection.toRecord ? rows.map(collection.toRecord) : rows;
}

export function getRowPosition({ updatedAt, id }) {
    return { updatedAt, id };
}

export async function listVisibleRecordsById(transaction, actor, collection, ids) {
    return toRecords(
        collection,
        await queries.listVisibleRowsById(transaction, actor, collection.visibleRecordsSql, ids),
    );
}

export async function getVisibleRecord(transaction, actor, collection, id) {
    const row = await queries.getVisibleRow(transaction, actor, collection.visibleRecordsSql, id);
    return toRecords(collection, [row])[0];
}

export async function listRecordPage(transaction, actor, collection, { filters, after, limit }) {
    const rows = await queries.listVisibleRows(transaction, actor, collection, { filters, after, limit: limit + 1 });
    return {
        items: toRecords(collection, rows.slice(0, limit)),
        nextPosition: rows.length > limit ? getRowPosition(rows[limit - 1]) : null,
    };
}

function getRemovalAudience({ projectId, userId, includesReviewers }) {
    if (includesReviewers) {
        return { scope: 'reviewers', userId, projectId };
    }
    if (userId) {
        return { scope: 'user', userId };
    }
    return projectId ? { scope: 'project', projectId } : { scope: 'organization' };
}

/**
 * Tells phones that rows were deleted, and releases their media. Each removal is `{ id, projectId }` for a
 * project's record, `{ id, userId }` for a private one, `{ id }` for one that the whole organization saw, or
 * `{ id, userId, projectId, includesReviewers: true }` for one that its owner and reviewers saw.
 */
export async function recordRemovals(transaction, collectionName, removals) {
    await queries.insertTombstones(transaction, collectionName, removals);
    await deleteMediaReferences(
        transaction,
        collectionName,
        removals.map(({ id }) => id),
    );
    for (const removal of removals) {
        queueSyncHint(transaction, getRemovalAudience(removal));
    }
}
