import Constants from 'expo-constants';
import { readSentryDsn, readServerUrl } from '../../src/services/buildSettings';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

test.each([
    ['https://chalkline.example', 'https://chalkline.example'],
    ['https://chalkline.example/', 'https://chalkline.example'],
    ['https://chalkline.example:8443/api/', 'https://chalkline.example:8443/api'],
])('reads the server address %s as %s', (serverUrl, expectedUrl) => {
    Constants.expoConfig.extra = { serverUrl };

    expect(readServerUrl()).toBe(expectedUrl);
});

test.each([
    'http://chalkline.example',
    'http://localhost:3000',
    'chalkline.example',
    'https://',
    'https:///',
    '',
    undefined,
])('rejects the server address "%s"', (serverUrl) => {
    Constants.expoConfig.extra = { serverUrl };

    expect(readServerUrl).toThrow('CHALKLINE_SERVER_URL must be an https address');
});

test('reads the Sentry DSN', () => {
    Constants.expoConfig.extra = { sentryDsn: 'https://key@sentry.example/1' };

    expect(readSentryDsn()).toBe('https://key@sentry.example/1');
});
