import { createResponseError, isRefusal } from '../api/errors';
import { postOutboxItems } from '../api/sync';
import { MAX_BATCH_BYTES, selectBatch } from './batches';

async function acknowledgeItems({ records, outbox, mediaCache }, answers) {
    if (answers.length === 0) {
        return;
    }
    // The record is stored before its item is removed, so a crash in between only repeats the write.
    await records.saveWriteResults(
        answers.map(({ item, record }) => ({ collection: item.collection, id: item.docId, record })),
    );
    for (const upload of await outbox.removeItems(answers.map(({ item }) => item))) {
        await mediaCache.adoptUpload(upload.docId, upload.storageKey);
    }
}

/** Returns the error if the item should be tried again later. */
async function handleItemError({ outbox, onRefusal }, item, error, countsAttempt) {
    const dependencies = outbox.listDependencies(item);
    if (dependencies.some(({ op }) => op === 'create')) {
        // It failed only because that create did, and is shown and retried with it.
        return null;
    }
    // The server deletes uploads that stay unattached for long.
    const expiredUploads = dependencies.filter(({ storageKey }) =>
        error.details?.unknownStorageKeys?.includes(storageKey),
    );
    if (isRefusal(error) && expiredUploads.length === 0) {
        await outbox.markRefused(item, error);
        onRefusal({ item, error });
        return null;
    }
    await outbox.requeueItems(expiredUploads);
    if (countsAttempt()) {
        await outbox.recordFailedAttempt([item], error);
    }
    return error;
}

async function postBatch({ client, outbox }, batch, countsAttempt) {
    if (batch[0].sizeBytes > MAX_BATCH_BYTES) {
        return [{ status: 413, error: { code: 'too_large', details: { maxBytes: MAX_BATCH_BYTES } } }];
    }
    try {
        return await postOutboxItems(
            client,
            batch.map(({ body }) => body),
        );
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
    let retryError = null;
    let batch = selectBatch(context.outbox, deferredIds);
    while (batch.length > 0) {
        const results = await postBatch(context, batch, countsAttempt);
        const answers = batch.map(({ item }, index) => ({ ...results[index], item }));
        await acknowledgeItems(
            context,
            answers.filter(({ status }) => status === 200),
        );
        for (const answer of answers.filter(({ status }) => status !== 200)) {
            deferredIds.add(answer.item.id);
            const error = createResponseError(answer.status, answer);
            retryError = (await handleItemError(context, answer.item, error, countsAttempt)) ?? retryError;
        }
        batch = selectBatch(context.outbox, deferredIds);
    }
    if (retryError) {
        throw retryError;
    }
}
