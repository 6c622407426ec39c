import { baseConfig } from '@chalkline/dev/browser/baseConfig.mjs';
import { defineConfig } from '@playwright/test';

export default defineConfig(baseConfig, { testDir: 'browser' });
