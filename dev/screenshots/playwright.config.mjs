import { defineConfig } from '@playwright/test';
import { baseConfig } from '../browser/baseConfig.mjs';

export default defineConfig(baseConfig, {
    testDir: 'scenes',
    testMatch: '*.mjs',
    fullyParallel: true,
    use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    projects: [{ name: 'en' }, { name: 'de', use: { locale: 'de-DE', viewport: { width: 360, height: 640 } } }],
});
