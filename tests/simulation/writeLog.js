import { includeDependents } from '@chalkline/mobile/src/storage/outboxItems';

/** True if the Outbox `item` carries `write`. The payload of a create can differ, because an edit can correct it. */
export function isItemOfWrite(item, { op, collection, docId, payload }) {
    const isSameOperation = item.op === op && item.collection === collection && item.docId === docId;
    return isSameOperation && (op !== 'update' || JSON.stringify(item.payload) === JSON.stringify(payload));
}

/**
 * Every write that a user began to save, in order, kept outside the phones. An entry is the write with:
 *
 * - `phone`, and `baseRecord`: the record that it showed before
 * - `mediaContents`: the bytes of its files, in base64
 * - `isSaved`: the app confirmed the save. A crash can leave this false for a write that is queued.
 * - `isDiscarded`, `isRetried`: what its user did with it later
 */
export function createWriteLog() {
    const entries = [];

    async function buildEntry(phone, { records, unsentMedia }, write) {
        const readMedia = (key) => Buffer.from(phone.device.disk.get(unsentMedia.getPath(key))).toString('base64');
        return {
            ...write,
            phone,
            payload: write.payload ?? {},
            mediaContents: (write.mediaKeys ?? []).map(readMedia),
            baseRecord: await records.findRecord(write.collection, write.docId),
        };
    }

    function markEntries(phone, items, flags) {
        entries
            .filter((entry) => entry.phone === phone && items.some((item) => isItemOfWrite(item, entry)))
            .forEach((entry) => Object.assign(entry, flags));
    }

    function observeWorkspace(phone, workspace) {
        const { outbox, saveWrites, retryChanges } = workspace;
        const { discardItems } = outbox;

        workspace.saveWrites = async (writes) => {
            const newEntries = await Promise.all(writes.map((write) => buildEntry(phone, workspace, write)));
            entries.push(...newEntries);
            await saveWrites(writes);
            newEntries.forEach((entry) => Object.assign(entry, { isSaved: true }));
        };
        workspace.retryChanges = (changes) => {
            changes.forEach(({ items }) => markEntries(phone, items, { isRetried: true }));
            return retryChanges(changes);
        };
        outbox.discardItems = (items) => {
            markEntries(phone, includeDependents(outbox.listItems(), items), { isDiscarded: true });
            return discardItems(items);
        };
    }

    /** Logs an update that bypasses the phones, because it can overwrite one of theirs. */
    function addApiUpdate(collection, docId, payload) {
        entries.push({ op: 'update', collection, docId, payload, phone: null });
    }

    return { entries, observeWorkspace, addApiUpdate };
}
