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

/** One user's Outbox items: one AsyncStorage key each, mirrored in memory only after the write has succeeded. */
export async function openOutboxStorage(keyValueStorage, userId) {
    const keyPrefix = `outbox/${userId}/`;
    const itemsById = new Map();
    const idsByDocId = new Map();
    let lastOrder = 0;

    function indexItem(item) {
        itemsById.set(item.id, item);
        idsByDocId.set(item.docId, (idsByDocId.get(item.docId) ?? new Set()).add(item.id));
        lastOrder = Math.max(lastOrder, item.order);
    }

    async function saveItems(items) {
        if (items.length > 0) {
            await keyValueStorage.multiSet(items.map((item) => [keyPrefix + item.id, JSON.stringify(item)]));
            items.forEach(indexItem);
        }
    }

    function appendItems(items) {
        return saveItems(
            items.map((item, index) => ({
                ...item,
                schemaVersion: SCHEMA_VERSION,
                userId,
                order: lastOrder + index + 1,
            })),
        );
    }

    async function removeItems(items) {
        if (items.length > 0) {
            await keyValueStorage.multiRemove(items.map((item) => keyPrefix + item.id));
        }
        for (const item of items) {
            itemsById.delete(item.id);
            idsByDocId.get(item.docId)?.delete(item.id);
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
        listItemsByDocId: (docId) => [...(idsByDocId.get(docId) ?? [])].map((id) => itemsById.get(id)),
        findItem: (id) => itemsById.get(id),
        appendItems,
        saveItems,
        removeItems,
    };
}
