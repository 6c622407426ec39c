import path from 'node:path';
import { expect, test } from '@playwright/test';
import { openPreviewApp } from '../browser/previewApp.mjs';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const SETTLE_DELAY_MS = 600;

// A current iPhone, and a small Android phone.
const SAFE_AREA_INSETS = { en: { top: 47, bottom: 22 }, de: { top: 24, bottom: 0 } };

/**
 * Defines a walk through the app that calls `app.capture(name)` on its way. All scenes share the demo
 * data, so a scene that saves anything goes offline first.
 */
export function defineScene(title, runScene) {
    test(title, async ({ page }, { project }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS[project.name] });
        const app = await openPreviewApp(page, project.name);

        async function capture(name) {
            await page.waitForTimeout(SETTLE_DELAY_MS);
            await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
        }

        try {
            await runScene({ ...app, capture });
        } finally {
            expect.soft(app.errors).toEqual([]);
        }
    });
}
