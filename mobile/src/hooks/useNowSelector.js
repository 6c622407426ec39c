import { useSyncExternalStore } from 'react';
import { useWorkspace } from './useWorkspace';

const TICK_INTERVAL_MS = 500;

function subscribeToTicks(listener) {
    const timer = setInterval(listener, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
}

/** Returns `selectValue(now)`, which must be a primitive. Unlike `useNow`, it re-renders only when that changes. */
export function useNowSelector(selectValue) {
    const { serverClock } = useWorkspace();
    return useSyncExternalStore(subscribeToTicks, () => selectValue(serverClock.now()));
}
