import { hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { createStore } from 'zustand/vanilla';

const KEY_PREFIX = 'profile/';

export function getProfileKey(userId) {
    return KEY_PREFIX + userId;
}

export async function listProfileUserIds(keyValueStorage) {
    const keys = await keyValueStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length));
}

/** The signed-in `{ user, organization }`, kept on disk so that the app opens offline. */
export function createProfileStore(keyValueStorage, initialProfile) {
    const store = createStore(() => initialProfile);

    async function saveProfile(values) {
        const changes = pickChangedFields(store.getState(), values);
        if (hasFields(changes)) {
            await keyValueStorage.setItem(
                getProfileKey(initialProfile.user.id),
                JSON.stringify({ ...store.getState(), ...changes }),
            );
            store.setState(changes);
        }
    }

    return { ...store, saveProfile };
}
