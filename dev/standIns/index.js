import { createAudioStandIn } from './audio';
import { observeState } from './deviceState';
import { createFileViewerStandIn } from './fileViewer';
import { createLocationStandIn } from './location';
import { createPushStandIn } from './push';
import { createSharingStandIn } from './sharing';

/** The stand-ins that the browser preview and the tests share. `disk` maps paths to bytes. */
export function createStandIns({ deviceState, disk, demoPhotoUris, convertToJpeg }) {
    const hasCameraPermission = async () => deviceState.getState().hasCameraPermission;
    return {
        network: { subscribe: (listener) => observeState(deviceState, 'isOnline', listener) },
        appState: { subscribe: (listener) => observeState(deviceState, 'isForeground', listener) },
        camera: { hasPermission: hasCameraPermission, requestPermission: hasCameraPermission },
        documents: { pickDocument: async () => deviceState.getState().pickedDocument },
        backgroundTask: { register: async (runBackgroundTask) => deviceState.setState({ runBackgroundTask }) },
        push: createPushStandIn(deviceState),
        sharing: createSharingStandIn(deviceState, disk),
        audio: createAudioStandIn(deviceState, disk),
        fileViewer: createFileViewerStandIn(deviceState, disk),
        location: createLocationStandIn(deviceState),
        photos: {
            convertToJpeg,
            pickFromGallery: async (limit) =>
                (deviceState.getState().galleryUris ?? demoPhotoUris.slice(0, 2)).slice(0, limit),
            async takeInterruptedPick() {
                const { interruptedPickUris } = deviceState.getState();
                deviceState.setState({ interruptedPickUris: [] });
                return interruptedPickUris;
            },
        },
    };
}
