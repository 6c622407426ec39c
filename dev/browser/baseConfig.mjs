import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DATA_DIRECTORY = path.join(import.meta.dirname, '../../.data');
export const PREVIEW_DIRECTORY = path.join(DATA_DIRECTORY, 'preview');

export function findChromium() {
    const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
        CHROMIUM_NAMES.map((name) => path.join(directory, name)),
    );
    const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
    if (!executablePath) {
        throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
    }
    return executablePath;
}

/** The Playwright settings that browser tests and screenshots share. */
export const baseConfig = {
    globalSetup: path.join(import.meta.dirname, 'globalSetup.mjs'),
    outputDir: path.join(DATA_DIRECTORY, 'playwright'),
    reporter: 'list',
    timeout: 180_000,
    expect: { timeout: 30_000 },
    workers: 2,
    use: {
        actionTimeout: 30_000,
        launchOptions: { executablePath: findChromium() },
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/Berlin',
        contextOptions: { reducedMotion: 'reduce' },
        screenshot: 'only-on-failure',
    },
};
