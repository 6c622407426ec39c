import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { createInstance } from 'i18next';
import { DEMO_PASSWORD } from '../demo/logins.mjs';
import { PREVIEW_DIRECTORY } from './baseConfig.mjs';

function createTranslator(language) {
    const directory = path.join(import.meta.dirname, '../../mobile/src/i18n/locales', language);
    const fileNames = readdirSync(directory).filter((name) => name.endsWith('.json'));
    const entries = fileNames.map((name) => [
        path.parse(name).name,
        JSON.parse(readFileSync(path.join(directory, name))),
    ]);
    const i18n = createInstance();
    i18n.init({
        lng: language,
        resources: { [language]: { translation: Object.fromEntries(entries) } },
        interpolation: { escapeValue: false },
        initAsync: false,
    });
    return i18n.t;
}

/** Drives the browser preview on a Playwright `page` as a user would. `t` gives the app's texts in `language`. */
export async function openPreviewApp(page, language = 'en') {
    const t = createTranslator(language);
    const previewUrl = process.env.TEST_PREVIEW_URL;
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on(
        'console',
        (message) =>
            message.type() === 'error' &&
            !/Failed to load resource|WebSocket connection/.test(message.text()) &&
            errors.push(message.text()),
    );
    await page.addInitScript(
        (url) => Object.assign(globalThis, { chalklineServerUrl: url }),
        process.env.TEST_SERVER_URL,
    );
    await page.goto(previewUrl);

    const findControl = (name, role = 'button') => page.getByRole(role, { name, exact: true }).last();
    const findText = (text) => page.getByText(text).filter({ visible: true }).last();
    const fillField = (label, text) => page.getByLabel(label, { exact: true }).last().fill(text);
    const pressControl = (name, role) => findControl(name, role).click();

    async function submitSignIn(identifier, password) {
        await fillField(t('auth.identifier'), identifier);
        await fillField(t('auth.password'), password);
        await pressControl(t('auth.signIn'));
    }

    // An installed app starts without a network, so its own files stay reachable.
    function serveBundleFromDisk(route) {
        const isDocument = route.request().resourceType() === 'document';
        const filePath = isDocument ? 'index.html' : decodeURIComponent(new URL(route.request().url()).pathname);
        return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, filePath) });
    }

    return {
        page,
        t,
        errors,
        findControl,
        findText,
        fillField,
        pressControl,
        pressText: (text) => findText(text).click(),
        expectText: (text) => expect(findText(text)).toBeVisible(),
        openPath: (appPath) => page.goto(previewUrl + appPath),
        setDeviceState: (state) => page.evaluate((values) => globalThis.chalkline.deviceState.setState(values), state),
        submitSignIn,

        async signIn({ identifier }) {
            await submitSignIn(identifier, DEMO_PASSWORD);
            await expect(findControl(t('sync.status.synced.badge'))).toBeVisible();
            await page.evaluate(() =>
                globalThis.chalkline.runtime.sessionStore.getState().workspace.sync.waitUntilIdle(),
            );
        },

        async openProject(name, section = 'overview') {
            await page.getByRole('tab', { name: t('common.tabs.Projects') }).click();
            await pressControl(name);
            await pressControl(t(`projects.sections.${section}`), 'tab');
        },

        async setOffline(isOffline) {
            // Chromium does not count a page served this way as local.
            await page.context().grantPermissions(['local-network-access']);
            await page.route(`${previewUrl}/**`, serveBundleFromDisk);
            await page.context().setOffline(isOffline);
        },
    };
}
