import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from '../../src/services/crashReporter';

const DSN = 'https://key@sentry.example/1';
const USER_CONTENT = 'Cracked tile';
const mockEnvelopes = [];

// The real SDK, with a transport that records. The symbolicator would ask Metro for source maps.
jest.mock('@sentry/react-native', () => {
    const sentry = jest.requireActual('@sentry/react-native');
    const testOptions = {
        enableNative: false,
        integrations: (integrations) => integrations.filter(({ name }) => name !== 'DebugSymbolicator'),
        transport: () => ({ send: async (envelope) => mockEnvelopes.push(envelope), flush: async () => true }),
    };
    return { ...sentry, init: jest.fn((options) => sentry.init({ ...options, ...testOptions })) };
});

async function getSentEvent() {
    await Sentry.flush();
    const items = mockEnvelopes.flatMap(([, envelopeItems]) => envelopeItems);
    const [, event] = items.find(([header]) => header.type === 'event');
    return event;
}

afterEach(async () => {
    await Sentry.close();
    Sentry.getIsolationScope().clear();
    Sentry.init.mockClear();
    mockEnvelopes.length = 0;
});

test.each([undefined, ''])('does not start Sentry with the DSN "%s"', (dsn) => {
    createCrashReporter(dsn).reportError(new Error('Failed'));

    expect(Sentry.init).not.toHaveBeenCalled();
});

test('sends the type and the stack of an error', async () => {
    createCrashReporter(DSN).reportError(new RangeError('Failed'));

    const [exception] = (await getSentEvent()).exception.values;

    expect(exception.type).toBe('RangeError');
    expect(exception.stacktrace.frames.length).toBeGreaterThan(0);
});

test.each([
    ['the message of an error', new Error(USER_CONTENT)],
    ['the cause of an error', new Error('Failed', { cause: new Error(USER_CONTENT) })],
    ['a thrown string', USER_CONTENT],
    ['a thrown object', { title: USER_CONTENT }],
])('sends no user content from %s', async (_name, error) => {
    createCrashReporter(DSN).reportError(error);

    expect(JSON.stringify(await getSentEvent())).not.toContain(USER_CONTENT);
});

test.each([
    ['a log message', () => Sentry.addBreadcrumb({ category: 'console', message: USER_CONTENT })],
    ['a request URL', () => Sentry.addBreadcrumb({ type: 'http', data: { url: `/defects?q=${USER_CONTENT}` } })],
    ['the user', () => Sentry.setUser({ username: USER_CONTENT })],
])('sends no user content from %s', async (_name, addToScope) => {
    const { reportError } = createCrashReporter(DSN);
    addToScope();

    reportError(new Error('Failed'));

    expect(JSON.stringify(await getSentEvent())).not.toContain(USER_CONTENT);
});

test('turns off personal data, sessions and request breadcrumbs in the native SDK', () => {
    createCrashReporter(DSN);

    expect(Sentry.init.mock.lastCall).toMatchObject([
        { sendDefaultPii: false, enableAutoSessionTracking: false, enableNetworkBreadcrumbs: false },
    ]);
});
