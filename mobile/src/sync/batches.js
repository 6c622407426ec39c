import { MAX_BATCH_ITEMS, MAX_JSON_BYTES } from '@chalkline/domain/limits';

const ENVELOPE_BYTES = 1024;
export const MAX_ITEM_BYTES = MAX_JSON_BYTES - ENVELOPE_BYTES;
// A batch must cross a 10 kB/s connection within the request timeout. A larger item is posted alone.
const MAX_BATCH_BYTES = 100_000;

/** Returns the item as the server receives it, with each local media key replaced by its storage key. */
function buildRequestItem(outbox, item) {
    const uploads = outbox.listDependencies(item).filter(({ op }) => op === 'upload');
    const storageKeys = new Map(uploads.map((upload) => [upload.docId, upload.storageKey]));
    const { id, op, collection, docId, payload, updatedAt } = item;
    const json = JSON.stringify(
        { id, op, collection, docId, payload, updatedAt },
        (key, value) => storageKeys.get(value) ?? value,
    );
    return { item, body: JSON.parse(json), sizeBytes: new TextEncoder().encode(json).length };
}

/**
 * Selects the next `{ item, body, sizeBytes }` entries to post, in order. An item waits for what it depends on
 * and for earlier items with its `orderKey`; all others go ahead.
 */
export function selectBatch(outbox, deferredIds) {
    const batch = [];
    const selectedIds = new Set();
    const blockedOrderKeys = new Set();
    let batchBytes = 0;

    for (const item of outbox.iterateItems()) {
        if (item.op === 'upload') {
            continue;
        }
        const failedItem = outbox.findFailedItem(item);
        // An exhausted item is requeued on the next contact, so it keeps its position in the order.
        if (failedItem && failedItem.state !== 'exhausted') {
            continue;
        }
        const hasDependencies = outbox
            .listDependencies(item)
            .some(({ id, state }) => state !== 'uploaded' && !selectedIds.has(id));
        if (failedItem || hasDependencies || deferredIds.has(item.id) || blockedOrderKeys.has(item.orderKey)) {
            blockedOrderKeys.add(item.orderKey);
            continue;
        }
        const entry = buildRequestItem(outbox, item);
        batchBytes += entry.sizeBytes;
        if (batch.length === MAX_BATCH_ITEMS || (batch.length > 0 && batchBytes > MAX_BATCH_BYTES)) {
            break;
        }
        batch.push(entry);
        selectedIds.add(item.id);
    }
    return batch;
}
