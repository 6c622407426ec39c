import { useRef, useState } from 'react';
import { useErrorHandler } from './useErrorHandler';

/** Wraps an async user action as `{ run, isPending }`. It ignores a second tap, and shows a failure. */
export function useAction(action, { onError } = {}) {
    const handleError = useErrorHandler();
    const isRunningRef = useRef(false);
    const [isPending, setIsPending] = useState(false);

    async function run(...parameters) {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        setIsPending(true);
        try {
            await action(...parameters);
        } catch (error) {
            (onError ?? handleError)(error);
        } finally {
            isRunningRef.current = false;
            setIsPending(false);
        }
    }

    return { run, isPending };
}
