import { createStore } from 'zustand/vanilla';

/** What the stand-ins answer and what they have received. Tests and screenshot scenes set and read it. */
export function createDeviceState() {
    return createStore(() => ({
        isOnline: true,
        isForeground: true,
        hasCameraPermission: true,
        notificationPermission: 'granted',
        hasMapKey: true,
        isLocationEnabled: true,
        locationAccess: 'precise',
        // The default lies on the first demo site. Null never gives a fix.
        position: { lat: 54.3155, lng: 10.1481, accuracyM: 12 },
        hasMicrophonePermission: true,
        openedFiles: [],
        // URIs that the gallery returns. Null returns demo photos.
        galleryUris: null,
        interruptedPickUris: [],
        // The `{ uri, name, mimeType, sizeBytes }` that the document picker returns. Null cancels it.
        pickedDocument: null,
        alerts: [],
        sharedItems: [],
    }));
}

export function appendToState(deviceState, name, value) {
    deviceState.setState((state) => ({ [name]: [...state[name], value] }));
}

/** Calls `listener` with the current value of `name` and with each change, like a device subscription. */
export function observeState(deviceState, name, listener) {
    listener(deviceState.getState()[name]);
    return deviceState.subscribe(
        (state, previousState) => state[name] !== previousState[name] && listener(state[name]),
    );
}
