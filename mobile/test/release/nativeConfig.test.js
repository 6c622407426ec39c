import { existsSync, readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { LOCALES } from '@chalkline/domain/users';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import easConfig from '../../eas.json';
import { generateNativeProjects, listAndroidLibraryDirectories, runExpo } from './expoCli';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const TRANSLATED_PERMISSION_KEYS = [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    // Never requested, but the App Store rejects a binary that links expo-location without it.
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
];

let projectDirectory;

const readText = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
const readPlist = (filePath) => plist.parse(readText(filePath));
const getManifestPath = (sourceSet) => path.join(projectDirectory, `android/app/src/${sourceSet}/AndroidManifest.xml`);

function setUpNativeProjects(environment) {
    beforeAll(async () => {
        projectDirectory = await generateNativeProjects(environment);
    });
    afterAll(() => rm(projectDirectory, { recursive: true }));
}

async function readApplicationAttributes() {
    return getMainApplicationOrThrow(await readAndroidManifestAsync(getManifestPath('main'))).$;
}

/** Merges as Gradle does: the permissions of the app and of each library, without those that the app removes. */
async function listMergedPermissions() {
    const libraryManifestPaths = (await listAndroidLibraryDirectories())
        .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
        .filter(existsSync);
    const documents = await Promise.all(
        [getManifestPath('main'), ...libraryManifestPaths].map(readAndroidManifestAsync),
    );
    const elements = documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const getName = (element) => element.$['android:name'];
    const removedNames = elements.filter((element) => element.$['tools:node'] === 'remove').map(getName);
    return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

describe('a release build', () => {
    setUpNativeProjects(easConfig.build.production.env);

    describe('on Android', () => {
        test('has only the permissions in use, counting those of libraries', async () => {
            expect(await listMergedPermissions()).toEqual([
                'android.permission.ACCESS_COARSE_LOCATION',
                'android.permission.ACCESS_FINE_LOCATION',
                'android.permission.ACCESS_NETWORK_STATE',
                'android.permission.CAMERA',
                'android.permission.INTERNET',
                'android.permission.MODIFY_AUDIO_SETTINGS',
                'android.permission.POST_NOTIFICATIONS',
                'android.permission.RECEIVE_BOOT_COMPLETED',
                'android.permission.RECORD_AUDIO',
                'android.permission.VIBRATE',
            ]);
        });

        test('refuses cleartext traffic', async () => {
            expect(await readApplicationAttributes()).toMatchObject({ 'android:usesCleartextTraffic': 'false' });
        });

        test('allows no backup', async () => {
            expect(await readApplicationAttributes()).toMatchObject({ 'android:allowBackup': 'false' });
        });

        test('opens only links with its own scheme', async () => {
            const manifest = await readAndroidManifestAsync(getManifestPath('main'));

            expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual(['chalkline']);
        });

        test('takes the map key from the environment', async () => {
            const manifest = await readAndroidManifestAsync(getManifestPath('main'));

            expect(getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY')).toBe('example-map-key');
        });

        test('raises the size limit of AsyncStorage', () => {
            expect(readText('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
        });

        test('keeps native controls light in dark mode', () => {
            expect(readText('android/app/src/main/res/values/styles.xml')).toContain(
                '<style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">',
            );
        });
    });

    describe('on iOS', () => {
        test('describes only the permissions in use', () => {
            const keys = Object.keys(readPlist('ios/Chalkline/Info.plist')).filter((key) =>
                key.endsWith('UsageDescription'),
            );

            // A build phase of expo-dev-client removes the local network key from a release.
            expect(new Set(keys)).toEqual(new Set([...TRANSLATED_PERMISSION_KEYS, 'NSLocalNetworkUsageDescription']));
        });

        test.each(LOCALES)('has each permission text in "%s"', (locale) => {
            const strings = readText(`ios/Chalkline/Supporting/${locale}.lproj/InfoPlist.strings`);

            expect(strings.match(/NS\w+UsageDescription/g)).toEqual(TRANSLATED_PERMISSION_KEYS);
        });

        test('refuses cleartext traffic', () => {
            expect(readPlist('ios/Chalkline/Info.plist').NSAppTransportSecurity).toEqual({
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: false,
            });
        });

        test('has only the background mode of the sync task', () => {
            expect(readPlist('ios/Chalkline/Info.plist').UIBackgroundModes).toEqual(['processing']);
        });

        test('declares no tracking in its privacy manifest', () => {
            expect(readPlist('ios/Chalkline/PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
        });
    });

    test.each(['android', 'ios'])('names the Sentry project for the %s source maps', (platform) => {
        expect(readText(`${platform}/sentry.properties`)).toContain('defaults.project=example-project');
    });
});

describe('a development build', () => {
    setUpNativeProjects({ ...easConfig.build.development.env, CHALKLINE_SERVER_URL: '', SENTRY_DSN: '' });

    test('may reach the dev server over HTTP on Android', async () => {
        expect(await readAndroidManifestAsync(getManifestPath('debug'))).toMatchObject({
            manifest: {
                application: [
                    { $: { 'android:usesCleartextTraffic': 'true', 'tools:replace': 'android:usesCleartextTraffic' } },
                ],
            },
        });
    });

    test('may reach the dev server over HTTP on iOS', () => {
        expect(readPlist('ios/ChalklineDev/Info.plist').NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
    });

    test('uploads no source maps without a Sentry DSN', () => {
        expect(readText('android/app/build.gradle')).not.toContain('sentry');
    });
});

describe('the build settings', () => {
    async function readPublicConfig(environment) {
        return JSON.parse(await runExpo(['config', '--type', 'public', '--json'], { environment }));
    }

    test.each([
        ['example-map-key', true],
        ['', false],
    ])('with the map key "%s" have hasAndroidMapKey %p', async (mapKey, expected) => {
        const { extra } = await readPublicConfig({ GOOGLE_MAPS_ANDROID_KEY: mapKey });

        expect(extra.hasAndroidMapKey).toBe(expected);
    });

    test('fail a release build whose server address is not https', async () => {
        await expect(readPublicConfig({ CHALKLINE_SERVER_URL: 'http://chalkline.example' })).rejects.toThrow(
            'CHALKLINE_SERVER_URL must be an https address',
        );
    });
});
