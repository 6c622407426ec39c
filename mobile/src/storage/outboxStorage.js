import { z } from 'zod';

const SCHEMA_VERSION = 1;

const storedItemSchema = z.looseObject({
    schemaVersion: z.literal(SCHEMA_VERSION),
    id: z.string(),
    order: z.number(),
    op: z.enum(['create', 'update', 'delete', 'upload']),
    collection: z.string(),
    docId: z.string(),
    payload: z.looseObject({}),
    dependsOn: z.array(z.string()),
    attempts: z.number(),
    state: z.enum(['waiting', 'uploaded', 'refused', 'exhausted']),
});

// The stored text stays untouched until the user discards the item.
function createUnreadableItem(id, rawText) {
    return {
        id,
        groupId: id,
        docId: id,
        order: 0,
        dependsOn: [],
        state: 'unreadable',
        lastError: { code: 'unreadable' },
        rawText,
    };
}

function parseItem(id, text) {
    try {
        return storedItemSchema.parse(JSON.parse(text));
    } catch {
        return createUnreadableItem(id, text);
    }
}

/** Groups items by `field`. Each group keeps the order in which its items joined it. */
function createIndex(field) {
    const groups = new Map();
    return {
        iterateItems: (value) => groups.get(value)?.values() ?? [],
        setItem: (item) => groups.set(item[field], (groups.get(item[field]) ?? new Map()).set(item.id, item)),
        deleteItem: (item) => groups.get(item[field])?.delete(item.id),
    };
}

/** One user's Outbox items: one AsyncStorage key each, mirrored in memory only after the write has succeeded. */
export async function openOutboxStorage(keyValueStorage, userId) {
    const keyPrefix = `outbox/${userId}/`;
    const itemsById = new Map();
    const docIdIndex = createIndex('docId');
    const opIndex = createIndex('op');
    const stateIndex = createIndex('state');
    const indexes = [docIdIndex, opIndex, stateIndex];
    let lastOrder = 0;

    function indexItem(item) {
        // The state is the only indexed field that changes.
        stateIndex.deleteItem(itemsById.get(item.id) ?? item);
        itemsById.set(item.id, item);
        indexes.forEach((index) => index.setItem(item));
        lastOrder = Math.max(lastOrder, item.order);
    }

    async function saveItems(items) {
        if (items.length > 0) {
            await keyValueStorage.multiSet(items.map((item) => [keyPrefix + item.id, JSON.stringify(item)]));
            items.forEach(indexItem);
        }
    }

    /** Returns the items as they are stored. */
    async function appendItems(items) {
        const appendedItems = items.map((item, index) => ({
            ...item,
            schemaVersion: SCHEMA_VERSION,
            userId,
            order: lastOrder + index + 1,
        }));
        await saveItems(appendedItems);
        return appendedItems;
    }

    async function removeItems(items) {
        if (items.length > 0) {
            await keyValueStorage.multiRemove(items.map((item) => keyPrefix + item.id));
        }
        for (const item of items.map(({ id }) => itemsById.get(id)).filter(Boolean)) {
            itemsById.delete(item.id);
            indexes.forEach((index) => index.deleteItem(item));
        }
    }

    const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const storedItems = (await keyValueStorage.multiGet(keys)).map(([key, text]) =>
        parseItem(key.slice(keyPrefix.length), text),
    );
    storedItems.sort((first, second) => first.order - second.order).forEach(indexItem);

    return {
        /** Lists items in the order in which they were queued. */
        listItems: () => [...itemsById.values()],
        iterateItems: () => itemsById.values(),
        iterateUploads: () => opIndex.iterateItems('upload'),
        listItemsByDocId: (docId) => [...docIdIndex.iterateItems(docId)],
        listItemsByState: (state) => [...stateIndex.iterateItems(state)],
        findItem: (id) => itemsById.get(id),
        appendItems,
        saveItems,
        removeItems,
    };
}
