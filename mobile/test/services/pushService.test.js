import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushService } from '../../src/services/pushService';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    addNotificationResponseReceivedListener: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const LINK = { id: 'alert-1', target: { type: 'defect', id: 'defect-1' } };
const ALERT = { ...LINK, title: 'New defect', body: 'Cracked tile' };

let push;

/** Presents an alert, and returns it as the library passes it to listeners. */
async function presentNotification(values) {
    await push.presentAlert({ ...ALERT, ...values });
    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    return { request };
}

beforeEach(() => {
    jest.clearAllMocks();
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true, canAskAgain: true });
    Notifications.getLastNotificationResponse.mockReturnValue(null);
    Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
    push = createPushService();
});

test('keeps its push token across launches', async () => {
    const token = await push.register();

    expect(token).toHaveLength(36);
    expect(await createPushService().register()).toBe(token);
});

describe('the permission', () => {
    test.each([
        ['granted', { status: 'granted', granted: true, canAskAgain: true }],
        ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
        ['denied', { status: 'denied', granted: false, canAskAgain: false }],
        // Android 13 before its first prompt.
        ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ])('is %s for the response %j', async (expectedPermission, response) => {
        Notifications.getPermissionsAsync.mockResolvedValue(response);

        expect(await push.getPermission()).toBe(expectedPermission);
    });

    test('is requested after the channel is created, which only Android has', async () => {
        const calls = [];
        Notifications.setNotificationChannelAsync.mockImplementation(async () => calls.push('channel'));
        Notifications.requestPermissionsAsync.mockImplementation(async () => calls.push('prompt'));

        await push.requestPermission();

        expect(calls).toEqual(Platform.select({ ios: ['prompt'], android: ['channel', 'prompt'] }));
    });
});

describe('an alert', () => {
    test('is shown at once under its id', async () => {
        expect((await presentNotification()).request).toMatchObject({
            identifier: ALERT.id,
            content: { title: ALERT.title, body: ALERT.body, sound: true },
            trigger: Platform.OS === 'android' ? { channelId: 'updates' } : null,
        });
    });

    test('is skipped without the permission', async () => {
        Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

        await push.presentAlert(ALERT);

        expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
    });

    test('makes no sound when it is silent', async () => {
        const { request } = await presentNotification({ isSilent: true });

        expect(request.content).toMatchObject({ sound: false, interruptionLevel: 'passive' });
    });

    test.each([
        [false, true],
        [true, false],
    ])('with isSilent %s has shouldShowBanner %s in the foreground', async (isSilent, shouldShowBanner) => {
        const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

        const behavior = await handleNotification(await presentNotification({ isSilent }));

        expect(behavior).toMatchObject({ shouldShowBanner, shouldShowList: true });
    });

    test('is dismissed by its id', async () => {
        await push.dismissAlert(ALERT.id);

        expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(ALERT.id);
    });

    test('is dismissed with all others', async () => {
        await push.dismissAlerts();

        expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
    });
});

describe('a tap', () => {
    test("passes the alert's id and target to the handler", async () => {
        const handler = jest.fn();
        push.onNotification(handler);
        const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

        emitResponse({ notification: await presentNotification() });

        expect(handler.mock.calls).toMatchObject([[LINK]]);
    });

    test('that launched the app is handled and cleared', async () => {
        const handler = jest.fn();
        Notifications.getLastNotificationResponse.mockReturnValue({ notification: await presentNotification() });

        push.onNotification(handler);

        expect(handler.mock.calls).toMatchObject([[LINK]]);
        expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
    });

    test('has no listener after unsubscribe', () => {
        const subscription = { remove: jest.fn() };
        Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
        const unsubscribe = push.onNotification(jest.fn());

        unsubscribe();

        expect(subscription.remove).toHaveBeenCalled();
    });
});
