import { groupItemsBy } from '../../utils/collections';

/** Splits a failed change into the user action that failed, and the later actions that depend on it. */
export function splitChange({ items, mainItem }) {
    const changes = [...groupItemsBy(items, ({ groupId }) => groupId)].map(([id, groupItems]) => ({
        id,
        items: groupItems,
        mainItem: groupItems.findLast(({ op }) => op !== 'upload') ?? groupItems[0],
    }));
    return {
        failedChange: changes.find(({ id }) => id === mainItem.groupId),
        dependentChanges: changes.filter(({ id }) => id !== mainItem.groupId),
    };
}
