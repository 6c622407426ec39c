import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export const PREVIEW_PROJECT = path.join(import.meta.dirname, '..');
export const PHONE_PROJECT = path.join(PREVIEW_PROJECT, 'phone');

export function spawnExpo(projectDirectory, expoArguments, environment) {
    return spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
        cwd: projectDirectory,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
        stdio: ['ignore', 'inherit', 'inherit'],
    });
}
