import pLimit from 'p-limit';

const SCHEMA_VERSION = 1;

/** One user's unfinished input, by name. A draft keeps the unsent media whose keys it holds. */
export function createDrafts(keyValueStorage, userId) {
    const keyPrefix = `draft/${userId}/`;
    // Keeps a late autosave from overtaking the removal of its draft.
    const runInOrder = pLimit(1);

    function listStoredEntries(namePrefix = '') {
        return runInOrder(async () => {
            const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix + namePrefix));
            return keyValueStorage.multiGet(keys);
        });
    }

    return {
        listStoredEntries,

        async listDrafts(namePrefix) {
            return (await listStoredEntries(namePrefix)).map(([, text]) => JSON.parse(text).value);
        },

        async loadDraft(name) {
            return JSON.parse(await runInOrder(() => keyValueStorage.getItem(keyPrefix + name)))?.value ?? null;
        },

        saveDraft(name, value) {
            const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, userId, value });
            return runInOrder(() => keyValueStorage.setItem(keyPrefix + name, text));
        },

        removeDraft: (name) => runInOrder(() => keyValueStorage.removeItem(keyPrefix + name)),
    };
}
