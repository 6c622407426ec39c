import { createStore } from 'zustand/vanilla';

export function createSessionStore() {
    return createStore(() => ({
        // 'starting', 'signedOut', 'signedIn', or 'failed' when the phone's storage could not be read.
        status: 'starting',
        workspace: null,
        wasEndedByServer: false,
    }));
}
