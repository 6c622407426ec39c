import { readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { createTemporaryDirectory, runExpo } from './expoCli';

// Compiling to bytecode fails on syntax that Hermes lacks. The compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|server|mobile\/test)\/|\/node_modules\/(sql\.js|react-native-web)\//;

let outputDirectory;

const readJson = (filePath) => JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));

/** Returns the path of each module from the repository root, in the order of first import. */
function listSources(platform) {
    const { bundle } = readJson('metadata.json').fileMetadata[platform];
    return readJson(`${bundle}.map`).sources;
}

beforeAll(async () => {
    outputDirectory = await createTemporaryDirectory();
    const bytecodeArguments = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
    await runExpo(['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeArguments]);
});

afterAll(() => rm(outputDirectory, { recursive: true }));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
    test('holds no development code', () => {
        expect(listSources(platform).filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))).toEqual([]);
    });

    test('starts the app with the Intl polyfills', () => {
        const appSources = listSources(platform).filter((source) => /^\/(mobile|domain)\//.test(source));

        expect(appSources.slice(0, 2)).toEqual(['/mobile/index.js', '/mobile/src/services/intlPolyfills.js']);
    });
});
