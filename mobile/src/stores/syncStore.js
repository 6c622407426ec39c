import { createStore } from 'zustand/vanilla';

export function createSyncStore({ lastSyncAt }) {
    return createStore(() => ({
        isOnline: true,
        isForeground: false,
        isSyncing: false,
        // Null until the first pull has completed.
        lastSyncAt,
        lastError: null,
        // See sync/unsentChanges.js.
        unsentChanges: [],
        // `{ localKey, fraction }` while a file is being sent.
        activeUpload: null,
        // The chat that is on screen raises no alerts.
        openChannelId: null,
    }));
}
