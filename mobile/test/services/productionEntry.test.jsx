import { render, screen } from '@testing-library/react-native';
import { isTaskDefined } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

// Every adapter is the real one. Its library runs on jest-expo's native modules, unless it is mocked here.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => {
    const constants = jest.requireActual('expo-constants');
    const expoConfig = { scheme: 'chalkline', extra: { serverUrl: 'https://chalkline.example' } };
    return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});
jest.mock('expo-secure-store', () => ({ ...jest.requireActual('expo-secure-store'), getItemAsync: async () => null }));
// jest-expo lacks native modules that these libraries load.
jest.mock('expo-audio', () => ({ RecordingPresets: { HIGH_QUALITY: {} } }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));
// Node has Intl. The release tests run the polyfills, which take long to compile.
jest.mock('../../src/services/intlPolyfills', () => ({}));

let registerComponent;

beforeAll(() => {
    // React Native provides this global, and Node 20 does not.
    global.WebSocket = jest.fn();
    registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../index');
});

test('defines the background task before any component mounts', () => {
    expect(isTaskDefined('chalkline-sync')).toBe(true);
});

test('boots to the sign-in screen', async () => {
    const [, getRootComponent] = registerComponent.mock.lastCall;
    const RootComponent = getRootComponent();

    render(<RootComponent />);

    expect(await screen.findByRole('heading', { name: 'Sign in' }, { timeout: 30_000 })).toBeOnTheScreen();
});
