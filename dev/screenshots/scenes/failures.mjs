import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { DEMO_PASSWORD, LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

const FAULT_MESSAGE = 'Simulated fault';

function failLocalReads(app) {
    return app.page.evaluate((message) => {
        const { records } = globalThis.chalkline.runtime.sessionStore.getState().workspace;
        records.selectRecords = () => Promise.reject(new Error(message));
    }, FAULT_MESSAGE);
}

function failMapRendering(app) {
    return app.page.evaluate((message) => {
        globalThis.chalkline.runtime.services.components.SiteMap = () => {
            throw new Error(message);
        };
    }, FAULT_MESSAGE);
}

function removeSimulatedErrors({ errors }) {
    const otherErrors = errors.filter((text) => !text.includes(FAULT_MESSAGE));
    errors.splice(0, errors.length, ...otherErrors);
}

function refuseSession(route) {
    return route.fulfill({
        status: 401,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { error: { code: 'session_ended' } },
    });
}

defineScene('before the first sync', async (app) => {
    await app.page.route(`${process.env.TEST_SERVER_URL}/sync*`, () => {});
    await app.submitSignIn(LOGINS.lead.identifier, DEMO_PASSWORD);
    await app.expectText(app.t('sync.status.loading.badge'));
    await app.capture('home-loading');
    await app.pressControl(app.t('sync.status.loading.badge'));
    await app.capture('sync-loading');
    await app.pressControl(app.t('common.back'));
    await app.pressControl(app.t('common.tabs.Projects'), 'tab');
    await app.capture('projects-loading');
    await app.setOffline(true);
    await app.capture('projects-unreachable');
    await app.pressControl(app.t('common.tabs.Home'), 'tab');
    await app.capture('home-unreachable');

    await app.setOffline(false);
    await app.openPath(`/appointments/${randomUUID()}`);
    await app.findControl(app.t('common.back')).waitFor();
    await app.capture('appointment-loading');
});

defineScene('a failed read and a crash', async (app) => {
    await app.signIn(LOGINS.lead);
    await app.openProject('Hall 3');
    await failLocalReads(app);
    await app.pressControl(app.t('projects.sections.files'), 'tab');
    await app.expectText(app.t('errors.loadTitle'));
    await app.capture('files-error');

    await failMapRendering(app);
    await app.pressControl(app.t('projects.sections.overview'), 'tab');
    await app.expectText(app.t('errors.crashTitle'));
    await app.capture('crash');
    expect(app.errors).toContainEqual(expect.stringContaining(FAULT_MESSAGE));
    removeSimulatedErrors(app);
});

defineScene('an unreachable server and an ended session', async (app) => {
    const serverPattern = `${process.env.TEST_SERVER_URL}/**`;
    await app.signIn(LOGINS.newWorker);
    await app.page.route(serverPattern, (route) => route.abort());
    await app.pressControl(app.t('sync.status.synced.badge'));
    await app.pressControl(app.t('sync.syncNow'));
    await app.expectText(app.t('errors.codes.network'));
    await app.capture('sync-interrupted');
    await expect(app.findText(app.t('errors.codes.network'))).toBeHidden();

    await app.page.route(serverPattern, refuseSession);
    await app.page.reload();
    await app.expectText(app.t('auth.sessionEnded'));
    await app.capture('auth-session-ended');
});
