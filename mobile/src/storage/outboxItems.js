import { hasFields, pickChangedFields } from '@chalkline/domain/changes';

function listStrings(value) {
    if (typeof value === 'string') {
        return [value];
    }
    return value && typeof value === 'object' ? Object.values(value).flatMap(listStrings) : [];
}

/**
 * Converts the writes of one user action to Outbox items. A write has:
 *
 * - `op`, `collection`, `docId`, `payload`: what the server receives
 * - `localFields`: what the server will add, such as the author; shown until it answers, and never sent
 * - `mediaKeys`: the local media keys in `payload`; each is uploaded first and replaced by its storage key
 * - `orderKey`: writes that share it are sent in order; by default those of one record
 *
 * An item depends on every queued create or upload whose id it mentions.
 */
export function buildItems(writes, { createId, time, listItemsByDocId }) {
    const groupId = createId();
    const items = [];

    function addItem({ op, collection, docId, payload = {}, localFields = {}, orderKey = docId }) {
        const mentionedIds = new Set([docId, ...listStrings(payload)]);
        const earlierItems = [...[...mentionedIds].flatMap(listItemsByDocId), ...items];
        const dependencies = earlierItems.filter(
            (item) => mentionedIds.has(item.docId) && ['create', 'upload'].includes(item.op),
        );
        // A second tap on Save repeats a create or upload that is already queued.
        if (dependencies.some((item) => item.docId === docId && item.op === op)) {
            return;
        }
        // Distinct times keep the events of one action in order, and a clock that was set back reorders no edits.
        const earlierTimes = listItemsByDocId(docId).map((item) => Date.parse(item.updatedAt));
        const itemTime = Math.max(time, ...earlierTimes) + items.length;
        items.push({
            id: createId(),
            groupId,
            op,
            collection,
            docId,
            payload,
            localFields,
            orderKey,
            dependsOn: dependencies.map((item) => item.id),
            updatedAt: new Date(itemTime).toISOString(),
            state: 'waiting',
            attempts: 0,
            lastError: null,
        });
    }

    for (const write of writes) {
        write.mediaKeys?.forEach((mediaKey) =>
            addItem({ op: 'upload', collection: write.collection, docId: mediaKey }),
        );
        addItem(write);
    }
    return items;
}

/**
 * If `update` edits a record whose create was refused, returns that create with the edited values, and else null.
 * `dependencies` are those of `update`. A value that needs an item queued after the create is left to the update.
 */
export function buildCorrectedCreate(update, dependencies) {
    const create = dependencies.find(({ docId, state }) => docId === update.docId && state === 'refused');
    if (!create) {
        return null;
    }
    const laterDocIds = dependencies.filter(({ order }) => order > create.order).map(({ docId }) => docId);
    const usableEntries = Object.entries(update.payload).filter(
        ([field, value]) => field in create.payload && !listStrings(value).some((id) => laterDocIds.includes(id)),
    );
    const corrections = pickChangedFields(create.payload, Object.fromEntries(usableEntries));
    return hasFields(corrections) ? { ...create, payload: { ...create.payload, ...corrections } } : null;
}

/** Returns `rootItems` and every item that needs one of them, directly or not. `items` is in queue order. */
export function includeDependents(items, rootItems) {
    const ids = new Set(rootItems.map((item) => item.id));
    for (const item of items) {
        if (item.dependsOn.some((id) => ids.has(id))) {
            ids.add(item.id);
        }
    }
    return items.filter((item) => ids.has(item.id));
}

/** A read mark holds no work of the user, so it never shows as waiting or failed. */
export function isReadMark({ collection, payload }) {
    return collection === 'notifications' || (collection === 'channelStates' && 'lastReadAt' in payload);
}

// A channel state has no create: its first update creates it.
function getEffectiveOperation({ collection, op }) {
    return collection === 'channelStates' ? 'create' : op;
}

/** Folds one record's queued `items` into the state that reads apply over its synced data. */
export function buildPendingState({ collection, docId }, items, findFailedItem) {
    // A refused create stays readable. A refused update or delete gives way to the server's state.
    const appliedItems = items.filter((item) => item.op === 'create' || item.state !== 'refused');
    const hasOperation = (op) => appliedItems.some((item) => getEffectiveOperation(item) === op);
    const syncState = items.some(findFailedItem) ? 'failed' : 'pending';
    return {
        collection,
        id: docId,
        op: ['delete', 'create'].find(hasOperation) ?? 'update',
        fields: Object.assign({ id: docId }, ...appliedItems.flatMap((item) => [item.payload, item.localFields])),
        syncState: items.length > 0 ? syncState : null,
    };
}
