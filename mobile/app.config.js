const permissionTexts = require('./assets/permissionTexts.json');
const { version } = require('./package.json');
const { privacyManifests } = require('./plugins/privacyManifests');

const BRAND_COLOR = '#1A5CA8';

// Expo's template, the libraries or their Maven dependencies declare these, and no feature needs them.
const UNUSED_ANDROID_PERMISSIONS = [
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const isDevelopment = process.env.APP_VARIANT === 'development';
const serverUrl = process.env.CHALKLINE_SERVER_URL;
const androidMapKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const sentryDsn = process.env.SENTRY_DSN;
// With its own identifier, a development build never replaces an installed app that holds unsent work.
const identifier = isDevelopment ? 'app.chalkline.mobile.dev' : 'app.chalkline.mobile';

// Without this check the build would succeed, and the app would crash at launch.
if (process.env.EAS_BUILD && !isDevelopment && !serverUrl?.startsWith('https://')) {
    throw new Error(`CHALKLINE_SERVER_URL must be an https address, but is "${serverUrl}"`);
}

// The plugin uploads source maps, and fails a build that has no Sentry account.
const sentryPlugin = [
    '@sentry/react-native/expo',
    { url: process.env.SENTRY_URL, organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
];

module.exports = {
    name: isDevelopment ? 'Chalkline Dev' : 'Chalkline',
    slug: 'chalkline',
    owner: process.env.EAS_OWNER,
    version,
    scheme: 'chalkline',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    icon: './assets/icon.png',
    locales: Object.fromEntries(Object.entries(permissionTexts).map(([language, texts]) => [language, { ios: texts }])),
    ios: {
        bundleIdentifier: identifier,
        userInterfaceStyle: 'light',
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            ...permissionTexts.en,
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment },
        },
        privacyManifests,
    },
    android: {
        package: identifier,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: '#FFFFFF',
        },
        blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
        ['expo-audio', { enableBackgroundPlayback: false }],
        'expo-background-task',
        // The manifest of a debug build overrides this, and so reaches the dev server.
        ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
        ['expo-camera', { barcodeScannerEnabled: false }],
        ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
        ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
        ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: BRAND_COLOR }],
        ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
        ['./plugins/withAsyncStorageLimit', { sizeMb: 200 }],
        './plugins/withLightAndroidTheme',
        './plugins/withoutBackgroundFetch',
        ...(sentryDsn ? [sentryPlugin] : []),
    ],
    extra: {
        serverUrl,
        sentryDsn,
        hasAndroidMapKey: Boolean(androidMapKey),
        eas: { projectId: process.env.EAS_PROJECT_ID },
    },
};
