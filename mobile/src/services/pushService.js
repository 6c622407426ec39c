import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const INSTALLATION_ID_KEY = 'installationId';
const CHANNEL_ID = 'updates';

async function createAndroidChannel() {
    if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: 'Chalkline',
            importance: Notifications.AndroidImportance.HIGH,
        });
    }
}

async function getForegroundBehavior(notification) {
    const { isSilent } = notification.request.content.data;
    return { shouldShowBanner: !isSilent, shouldShowList: true, shouldPlaySound: !isSilent, shouldSetBadge: false };
}

/** The PushService. No push vendor is involved: sync brings the notifications, and this shows them locally. */
export function createPushService() {
    Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

    return {
        /** Returns the push token, which is a random installation id. */
        async register() {
            const installationId = (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) ?? randomUUID();
            await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
            return installationId;
        },

        /** Calls `handler({ id, target })` for each alert that the user taps, including one that launched the app. */
        onNotification(handler) {
            function handleResponse(response) {
                if (response) {
                    Notifications.clearLastNotificationResponse();
                    handler(response.notification.request.content.data);
                }
            }
            const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
            handleResponse(Notifications.getLastNotificationResponse());
            return () => subscription.remove();
        },

        /** Returns 'granted', 'denied' or 'undetermined'. */
        async getPermission() {
            const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
            if (granted) {
                return 'granted';
            }
            return canAskAgain ? 'undetermined' : 'denied';
        },

        async requestPermission() {
            // Android shows its prompt only once a channel exists.
            await createAndroidChannel();
            await Notifications.requestPermissionsAsync();
        },

        /** An alert replaces an earlier one with the same `id`. With `isSilent` it makes no sound and shows no banner. */
        async presentAlert({ id, title, body, target, isSilent = false }) {
            if (!(await Notifications.getPermissionsAsync()).granted) {
                return;
            }
            await createAndroidChannel();
            await Notifications.scheduleNotificationAsync({
                identifier: id,
                content: {
                    title,
                    body,
                    data: { id, target, isSilent },
                    sound: !isSilent,
                    interruptionLevel: isSilent ? 'passive' : 'active',
                },
                trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
            });
        },

        dismissAlert: (id) => Notifications.dismissNotificationAsync(id),
        dismissAlerts: () => Notifications.dismissAllNotificationsAsync(),
    };
}
