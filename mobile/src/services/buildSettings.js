import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function readServerUrl() {
    const { serverUrl } = Constants.expoConfig.extra;
    if (!/^https:\/\/[^\s/]\S*$/.test(serverUrl)) {
        throw new Error(`CHALKLINE_SERVER_URL must be an https address, but is "${serverUrl}"`);
    }
    return serverUrl.replace(/\/+$/, '');
}

export function readSentryDsn() {
    return Constants.expoConfig.extra.sentryDsn;
}

/** Google's map crashes on Android without a key. Apple's needs none. */
export function canShowMap() {
    return Platform.OS === 'ios' || Constants.expoConfig.extra.hasAndroidMapKey === true;
}
