import Constants from 'expo-constants';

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
