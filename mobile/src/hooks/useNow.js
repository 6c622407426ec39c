import { useEffect, useState } from 'react';
import { useWorkspace } from './useWorkspace';

/** The corrected time in epoch milliseconds. It re-renders the caller every `intervalMs`, so call it in a leaf. */
export function useNow(intervalMs = 60_000) {
    const { serverClock } = useWorkspace();
    const [now, setNow] = useState(serverClock.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(serverClock.now()), intervalMs);
        return () => clearInterval(timer);
    }, [serverClock, intervalMs]);
    return now;
}
