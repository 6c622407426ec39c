import { execFile } from 'node:child_process';
import { cp, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const MOBILE_DIRECTORY = path.join(__dirname, '../..');

const PREBUILD_INPUTS = ['app.config.js', 'assets', 'package.json', 'plugins'];
const RELEASE_ENVIRONMENT = {
    APP_VARIANT: '',
    CHALKLINE_SERVER_URL: 'https://chalkline.example',
    EAS_BUILD: 'true',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    GOOGLE_MAPS_ANDROID_KEY: 'example-map-key',
    NODE_ENV: 'production',
    SENTRY_DSN: 'https://key@sentry.example/1',
    SENTRY_ORG: 'example-organization',
    SENTRY_PROJECT: 'example-project',
};

async function runScript(scriptName, scriptArguments, { directory = MOBILE_DIRECTORY, environment } = {}) {
    const { stdout } = await promisify(execFile)(process.execPath, [require.resolve(scriptName), ...scriptArguments], {
        cwd: directory,
        env: { ...process.env, ...RELEASE_ENVIRONMENT, ...environment },
    });
    return stdout;
}

/** Resolves to the command's output. `options.environment` overrides the settings of a release build. */
export function runExpo(expoArguments, options) {
    return runScript('expo/bin/cli', expoArguments, options);
}

export function createTemporaryDirectory() {
    return mkdtemp(path.join(tmpdir(), 'chalkline-release-'));
}

/** Resolves to a temporary directory with `android` and `ios`. Prebuild rewrites package.json, so it gets a copy. */
export async function generateNativeProjects(environment) {
    const directory = await createTemporaryDirectory();
    for (const name of PREBUILD_INPUTS) {
        await cp(path.join(MOBILE_DIRECTORY, name), path.join(directory, name), { recursive: true });
    }
    await symlink(path.join(MOBILE_DIRECTORY, '../node_modules'), path.join(directory, 'node_modules'));
    await runExpo(['prebuild', '--no-install'], { directory, environment });
    return directory;
}

/** Resolves to the Gradle project directory of each library that an Android build links. */
export async function listAndroidLibraryDirectories() {
    const runAutolinking = async (command) =>
        JSON.parse(await runScript('expo/bin/autolinking', [command, '--platform', 'android', '--json']));
    const { modules } = await runAutolinking('resolve');
    const { dependencies } = await runAutolinking('react-native-config');
    return [
        ...modules.flatMap(({ projects }) => projects),
        ...Object.values(dependencies).map(({ platforms }) => platforms.android),
    ].map(({ sourceDir }) => sourceDir);
}
