import { addEventListener, configure } from '@react-native-community/netinfo';

// Only `isConnected` is used, so NetInfo need not probe a third party's server.
configure({ reachabilityShouldRun: () => false });

export const network = {
    /**
     * Calls `listener(isOnline)` with the current state, and whenever it or the type of connection changes.
     * An unknown state counts as online.
     */
    subscribe(listener) {
        let previousState = null;
        // NetInfo also reports details such as signal strength, which must not restart the sync.
        return addEventListener((state) => {
            if (state.type !== previousState?.type || state.isConnected !== previousState.isConnected) {
                previousState = state;
                listener(state.isConnected !== false);
            }
        });
    },
};
