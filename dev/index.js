import './preview/browserPolyfills';
import { App } from '@chalkline/mobile/src/App';
import { createRuntime } from '@chalkline/mobile/src/runtime/createRuntime';
import { registerRootComponent } from 'expo';
import { createPreviewServices } from './preview/previewServices';
import { SystemAlert } from './preview/SystemAlert';
import { CANNED_NOTIFICATION_NAMES } from './standIns/cannedNotifications';
import { createDeviceState } from './standIns/deviceState';

const deviceState = createDeviceState();
const serverUrl = globalThis.chalklineServerUrl ?? process.env.EXPO_PUBLIC_SERVER_URL;
const runtime = createRuntime(createPreviewServices({ serverUrl, deviceState }));
const emitNotification = (name) => runtime.services.push.emitCannedNotification(runtime, name);

// For the browser console and the screenshot scenes.
globalThis.chalkline = { runtime, deviceState, emitNotification };

// Alt+Shift+1 to 5 emit the canned notifications.
window.addEventListener('keydown', ({ altKey, shiftKey, code }) => {
    const name = CANNED_NOTIFICATION_NAMES.find((_, index) => code === `Digit${index + 1}`);
    if (altKey && shiftKey && name && runtime.sessionStore.getState().workspace) {
        emitNotification(name).catch(console.warn);
    }
});

registerRootComponent(() => (
    <>
        <App runtime={runtime} />
        <SystemAlert deviceState={deviceState} onPress={runtime.services.push.tapAlert} />
    </>
));
