import { AppState } from 'react-native';

export const appState = {
    /** Calls `listener(isForeground)` with the current state and on each change. */
    subscribe(listener) {
        const notifyListener = (state) => listener(state !== 'background');
        const subscription = AppState.addEventListener('change', notifyListener);
        notifyListener(AppState.currentState);
        return () => subscription.remove();
    },
};
