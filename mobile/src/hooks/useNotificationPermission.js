import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from './useRuntime';

/** `permission` is 'granted', 'denied' or 'undetermined', and undefined at first. It follows the system's settings. */
export function useNotificationPermission() {
    const { push, appState } = useServices();
    const [hasAsked, setHasAsked] = useState(false);
    const { data, refetch } = useQuery({ queryKey: ['notificationPermission'], queryFn: () => push.getPermission() });

    useEffect(() => appState.subscribe((isForeground) => isForeground && refetch()), [appState, refetch]);

    async function requestPermission() {
        await push.requestPermission();
        await refetch();
        setHasAsked(true);
    }

    // Android can report that it would ask again although it shows no prompt.
    return { permission: hasAsked && data === 'undetermined' ? 'denied' : data, requestPermission };
}
