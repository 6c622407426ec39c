import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSyncState, useWorkspace } from '../../hooks/useWorkspace';

export function useIsOnScreen() {
    const isForeground = useSyncState((state) => state.isForeground);
    return useIsFocused() && isForeground;
}

/** Suppresses the alerts of the channel `channelId` while the caller is on screen. */
export function useOpenChannel(channelId) {
    const { syncStore } = useWorkspace();
    const isOnScreen = useIsOnScreen();
    useEffect(() => {
        if (!isOnScreen) {
            return undefined;
        }
        syncStore.setState({ openChannelId: channelId });
        return () => syncStore.setState({ openChannelId: null });
    }, [syncStore, channelId, isOnScreen]);
}
