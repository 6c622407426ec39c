import { isReadMark } from '../storage/outboxItems';
import { groupItemsBy } from '../utils/collections';

function buildChange(outbox, id, items) {
    const failedItem = outbox.findFailedItem(items[0]);
    const { groupId } = failedItem ?? items[0];
    // An action queues what it needs first, so its last write is the one that the user knows.
    const mainItem = items.findLast((item) => item.groupId === groupId && item.op !== 'upload') ?? items[0];
    return { id, items, mainItem, error: failedItem?.lastError ?? null };
}

/**
 * Groups `queuedItems` into `{ id, items, mainItem, error }`, one per user action: a defect with its photos is one
 * change. Items that need a failed item belong to its change.
 */
function groupChanges(outbox, queuedItems) {
    const groups = groupItemsBy(queuedItems, (item) => {
        const failedItem = outbox.findFailedItem(item);
        return failedItem ? `failed/${failedItem.groupId}` : `waiting/${item.groupId}`;
    });
    return [...groups]
        .filter(([, items]) => items.some((item) => item.state !== 'uploaded'))
        .map(([id, items]) => buildChange(outbox, id, items))
        .filter((change) => !isReadMark(change.mainItem));
}

/** Returns the unsent changes after an Outbox event. A save leaves earlier changes alone unless it joins a failed one. */
export function updateUnsentChanges(outbox, previousChanges, appendedItems) {
    return appendedItems && !appendedItems.some(outbox.findFailedItem)
        ? previousChanges.concat(groupChanges(outbox, appendedItems))
        : groupChanges(outbox, outbox.listItems());
}
