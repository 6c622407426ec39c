const BRAND_COLOR = '#1A5CA8';
const CAMERA_TEXT = 'Chalkline uses the camera to photograph defects and site work.';
const MICROPHONE_TEXT = 'Chalkline uses the microphone to record voice messages.';

module.exports = {
    name: 'Chalkline',
    slug: 'chalkline',
    version: require('./package.json').version,
    scheme: 'chalkline',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: 'app.chalkline.mobile' },
    android: {
        package: 'app.chalkline.mobile',
        allowBackup: false,
        adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FFFFFF' },
    },
    plugins: [
        ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: BRAND_COLOR }],
        ['expo-camera', { cameraPermission: CAMERA_TEXT, microphonePermission: MICROPHONE_TEXT }],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ],
    extra: { serverUrl: process.env.CHALKLINE_SERVER_URL, sentryDsn: process.env.SENTRY_DSN },
};
