import { addEventListener } from '@react-native-community/netinfo';

export const network = {
    /** Calls `listener(isOnline)` with the current state and on each change. An unknown state counts as online. */
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
};
