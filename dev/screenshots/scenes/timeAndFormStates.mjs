import { DEMO_PASSWORD, LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

/** Captures each list of the Time and Forms tabs as `<list>-<state>`. */
async function captureLists(app, state) {
    const { t } = app;
    await app.pressControl(t('common.tabs.Time'), 'tab');
    for (const section of ['week', 'requests', 'team']) {
        await app.pressControl(t(`time.sections.${section}`), 'tab');
        await app.capture(`time-${section}-${state}`);
    }
    await app.pressControl(t('common.tabs.Forms'), 'tab');
    for (const section of ['start', 'submissions']) {
        await app.pressControl(t(`forms.sections.${section}`), 'tab');
        await app.capture(`forms-${section}-${state}`);
    }
}

async function captureScreens(app, state) {
    await captureLists(app, state);
    for (const name of ['clock', 'approvals', 'templates']) {
        await app.openPath(`/${name}`);
        await app.findControl(app.t('common.back')).waitFor();
        await app.capture(`${name}-${state}`);
    }
    await app.pressControl(app.t('common.back'));
}

defineScene('time and forms before the first sync', async (app) => {
    await app.page.route('**/sync*', () => {});
    await app.submitSignIn(LOGINS.admin.identifier, DEMO_PASSWORD);
    await captureScreens(app, 'loading');
    await app.setOffline(true);
    await app.page.unroute('**/sync*');
    await captureScreens(app, 'unreachable');
});

defineScene("time and forms when the phone's storage fails", async (app) => {
    await app.signIn(LOGINS.lead);
    await app.page.evaluate(() => {
        const { records, drafts } = globalThis.chalkline.runtime.sessionStore.getState().workspace;
        const failRead = () => Promise.reject(new Error('Simulated read failure'));
        records.selectRecords = failRead;
        drafts.listDrafts = failRead;
    });
    await captureLists(app, 'error');
});
