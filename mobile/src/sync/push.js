import { createResponseError, isRefusal } from '../api/errors';
import { postOutboxItems } from '../api/sync';
import { isReadMark } from '../storage/outboxItems';
import { MAX_ITEM_BYTES, selectBatch } from './batches';
import { sendOverSocket } from './socketDelivery';

async function acknowledgeItems({ records, outbox, mediaCache, onUploadAdopted }, answers) {
    if (answers.length === 0) {
        return;
    }
    // The record is stored before its item is removed, so a crash in between only repeats the write.
    await records.saveWriteResults(
        answers.map(({ item, record }) => ({ collection: item.collection, id: item.docId, record })),
    );
    for (const upload of await outbox.removeItems(answers.map(({ item }) => item))) {
        await mediaCache.adoptUpload(upload.docId, upload.storageKey);
        onUploadAdopted();
    }
}

// The server deletes uploads that stay unattached for long. If it rejects their replacements too, the refusal stands.
function listExpiredUploads(outbox, item, error) {
    if (item.lastError?.details?.unknownStorageKeys) {
        return [];
    }
    return outbox
        .listDependencies(item)
        .filter(({ storageKey }) => error.details?.unknownStorageKeys?.includes(storageKey));
}

/** Returns true if the item must be tried again. */
async function handleItemError({ outbox, onRefusal }, item, error, countsAttempt) {
    if (outbox.listDependencies(item).some(({ op }) => op === 'create')) {
        // It failed only because that create did, and is shown and retried with it.
        return false;
    }
    const expiredUploads = listExpiredUploads(outbox, item, error);
    if (expiredUploads.length > 0) {
        await outbox.requeueItems(expiredUploads);
        await outbox.recordFailedAttempt([item], error);
        return true;
    }
    if (isRefusal(error) && isReadMark(item)) {
        await outbox.removeItems([item]);
        return false;
    }
    if (isRefusal(error)) {
        await outbox.markRefused(item, error);
        onRefusal({ item, error });
        return false;
    }
    if (countsAttempt()) {
        await outbox.recordFailedAttempt([item], error);
    }
    return true;
}

async function postBatch({ client, socket, outbox }, batch, countsAttempt) {
    if (batch[0].sizeBytes > MAX_ITEM_BYTES) {
        return [{ status: 413, error: { code: 'too_large', details: { maxBytes: MAX_ITEM_BYTES } } }];
    }
    const bodies = batch.map(({ body }) => body);
    try {
        return (await sendOverSocket(socket, bodies)) ?? (await postOutboxItems(client, bodies));
    } catch (error) {
        // A refusal of the whole request says nothing about any one item.
        if (countsAttempt() && !isRefusal(error)) {
            await outbox.recordFailedAttempt(
                batch.map(({ item }) => item),
                error,
            );
        }
        throw error;
    }
}

/** Posts every item that is ready. Throws if any of them must be tried again. */
export async function pushItems(context, countsAttempt) {
    const deferredIds = new Set();
    const retriedDocIds = new Set();
    let retryError = null;
    let batch = selectBatch(context.outbox, deferredIds);
    while (batch.length > 0) {
        const results = await postBatch(context, batch, countsAttempt);
        const answers = batch.map(({ item }, index) => ({ ...results[index], item }));
        await acknowledgeItems(
            context,
            answers.filter(({ status }) => status === 200),
        );
        for (const { item, ...answer } of answers.filter(({ status }) => status !== 200)) {
            deferredIds.add(item.id);
            const error = createResponseError(answer.status, answer);
            // A refusal is not final while an earlier write to the same record has yet to be applied.
            if (!retriedDocIds.has(item.docId) && (await handleItemError(context, item, error, countsAttempt))) {
                retriedDocIds.add(item.docId);
                retryError = error;
            }
        }
        batch = selectBatch(context.outbox, deferredIds);
    }
    if (retryError) {
        throw retryError;
    }
}
