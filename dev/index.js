import './preview/browserPolyfills';
import { App } from '@chalkline/mobile/src/App';
import { createRuntime } from '@chalkline/mobile/src/runtime/createRuntime';
import { registerRootComponent } from 'expo';
import { createPreviewServices } from './preview/previewServices';
import { SystemAlert } from './preview/SystemAlert';
import { createDeviceState } from './standIns/deviceState';

const deviceState = createDeviceState();
const serverUrl = globalThis.chalklineServerUrl ?? process.env.EXPO_PUBLIC_SERVER_URL;
const runtime = createRuntime(createPreviewServices({ serverUrl, deviceState }));

// For the browser console and the screenshot scenes.
globalThis.chalkline = { runtime, deviceState };

registerRootComponent(() => (
    <>
        <App runtime={runtime} />
        <SystemAlert deviceState={deviceState} onPress={runtime.services.push.tapAlert} />
    </>
));
