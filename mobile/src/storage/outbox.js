import pLimit from 'p-limit';
import { createEmitter } from '../utils/emitter';
import { buildCorrectedCreate, buildItems, buildPendingState, includeDependents } from './outboxItems';
import { openOutboxStorage } from './outboxStorage';

const MAX_ATTEMPTS = 10;
const FAILED_STATES = ['refused', 'exhausted', 'unreadable'];
const REQUEUED_FIELDS = { state: 'waiting', attempts: 0, lastError: null };

function describeError({ code = 'unknown', details }) {
    return { code, details };
}

/**
 * The queue of unsent writes. An item is 'waiting', 'uploaded' (an upload whose record is still queued),
 * 'refused' by the server, 'exhausted' after MAX_ATTEMPTS, or 'unreadable'.
 */
export async function openOutbox({ keyValueStorage, createId }, { userId, records, serverClock }) {
    const storage = await openOutboxStorage(keyValueStorage, userId);
    const { listItems, iterateItems, iterateUploads, listItemsByDocId, listItemsByState, findItem } = storage;
    const changes = createEmitter();
    const runExclusively = pLimit(1);

    function listDependencies(item) {
        return item.dependsOn.map(findItem).filter(Boolean);
    }

    /** Returns `item` if it failed, or else the failed item that it needs. */
    function findFailedItem(item) {
        if (FAILED_STATES.includes(item.state)) {
            return item;
        }
        for (const id of item.dependsOn) {
            const dependency = findItem(id);
            const failedItem = dependency && findFailedItem(dependency);
            if (failedItem) {
                return failedItem;
            }
        }
        return null;
    }

    async function publishChanges(changedItems, { replaceAll, isAppend } = {}) {
        const states = changedItems
            .filter((item) => item.collection && item.op !== 'upload')
            .map((item) => {
                const recordItems = listItemsByDocId(item.docId).filter(
                    ({ collection }) => collection === item.collection,
                );
                return buildPendingState(item, recordItems, findFailedItem);
            });
        await records.savePendingStates(states, { replaceAll });
        changes.emit({ appendedItems: isAppend ? changedItems : null });
    }

    async function saveChangedItems(items) {
        if (items.length > 0) {
            await storage.saveItems(items);
            await publishChanges(includeDependents(listItems(), items));
        }
    }

    function updateItems(items, getChanges) {
        return runExclusively(async () => {
            // An item may have been discarded while its request was under way.
            const currentItems = items
                .map(({ id }) => findItem(id))
                .filter((item) => item && item.state !== 'unreadable');
            await saveChangedItems(currentItems.map((item) => ({ ...item, ...getChanges(item) })));
        });
    }

    // Without this, an edit would wait forever behind the refused create that it corrects.
    function listCorrectedCreates(items) {
        const creates = items.map((item) => buildCorrectedCreate(item, listDependencies(item))).filter(Boolean);
        return creates.map((create) => ({ ...create, ...REQUEUED_FIELDS }));
    }

    // The server keeps the latest write of each field. An edit must replace the value that its user saw, even if
    // the device clock has been set back since the last pull.
    async function getWriteTime(writes) {
        const changeTimes = await Promise.all(
            writes
                .filter(({ op }) => op === 'update')
                .map(({ collection, docId }) => records.getChangeTime(collection, docId)),
        );
        return changeTimes.reduce((latest, time) => Math.max(latest, time), serverClock.now());
    }

    function enqueueWrites(writes) {
        return runExclusively(async () => {
            const items = buildItems(writes, { createId, listItemsByDocId, time: await getWriteTime(writes) });
            try {
                const appendedItems = await storage.appendItems(items);
                const creates = listCorrectedCreates(items);
                await saveChangedItems(creates);
                await publishChanges(appendedItems, { isAppend: creates.length === 0 });
            } catch (error) {
                // An action is queued whole or not at all, and a failed multiSet on iOS keeps some of its keys.
                await storage.removeItems(items);
                throw error;
            }
        });
    }

    /** Removes `items` and the uploads that no other item needs. Returns those uploads. */
    function removeItems(items) {
        return runExclusively(async () => {
            const removedIds = new Set(items.map((item) => item.id));
            const neededIds = new Set(listItems().flatMap((item) => (removedIds.has(item.id) ? [] : item.dependsOn)));
            const uploads = [...new Set(items.flatMap(listDependencies))].filter(
                (item) => item.op === 'upload' && !neededIds.has(item.id),
            );
            await storage.removeItems([...items, ...uploads]);
            await publishChanges(items);
            return uploads;
        });
    }

    await publishChanges(listItems(), { replaceAll: true });

    return {
        listItems,
        iterateItems,
        iterateUploads,
        listItemsByDocId,
        listItemsByState,
        listDependencies,
        findFailedItem,
        enqueueWrites,
        removeItems,
        discardItems: (items) => removeItems(includeDependents(listItems(), items)),
        requeueItems: (items) => updateItems(items, () => REQUEUED_FIELDS),
        markUploaded: (item, storageKey) => updateItems([item], () => ({ state: 'uploaded', storageKey })),
        markRefused: (item, error) =>
            updateItems([item], () => ({ state: 'refused', lastError: describeError(error) })),
        recordFailedAttempt: (items, error) =>
            updateItems(items, ({ attempts }) => ({
                state: attempts + 1 < MAX_ATTEMPTS ? 'waiting' : 'exhausted',
                attempts: attempts + 1,
                lastError: describeError(error),
            })),
        /** The listener receives `{ appendedItems }`: the items of a save that changed no others, or else null. */
        subscribe: changes.subscribe,
    };
}
