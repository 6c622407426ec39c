import { useEffect, useState } from 'react';
import { useServices } from './useRuntime';

/** Asks for the camera. Returns 'pending', 'granted' or 'denied', and notices a change made in the settings. */
export function useCameraPermission() {
    const { camera, appState } = useServices();
    const [permission, setPermission] = useState('pending');

    useEffect(() => {
        camera.requestPermission().then((isGranted) => setPermission(isGranted ? 'granted' : 'denied'));
        return appState.subscribe(async (isForeground) => {
            if (isForeground && (await camera.hasPermission())) {
                setPermission('granted');
            }
        });
    }, [camera, appState]);

    return permission;
}
