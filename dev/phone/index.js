import '@chalkline/mobile/src/services/intlPolyfills';
import { App } from '@chalkline/mobile/src/App';
import { createRuntime } from '@chalkline/mobile/src/runtime/createRuntime';
import { createDeviceServices } from '@chalkline/mobile/src/services';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

// A development build uses the real device services, and the dev server on the machine that serves its bundle.
const [host] = Constants.expoConfig.hostUri.split(':');
const runtime = createRuntime(
    createDeviceServices({ serverUrl: `http://${host}:${process.env.EXPO_PUBLIC_SERVER_PORT}` }),
);

registerRootComponent(() => <App runtime={runtime} />);
