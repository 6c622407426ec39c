import './src/services/intlPolyfills';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createRuntime } from './src/runtime/createRuntime';
import { createDeviceServices } from './src/services';
import { readServerUrl } from './src/services/buildSettings';

const runtime = createRuntime(createDeviceServices({ serverUrl: readServerUrl() }));

registerRootComponent(() => <App runtime={runtime} />);
