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

async function captureScreen(app, controlName, captureName) {
    await app.pressControl(controlName);
    await app.capture(captureName);
    await app.pressControl(app.t('common.back'));
}

async function captureScreens(app, state) {
    const { t } = app;
    await app.pressControl(t('common.tabs.Home'), 'tab');
    await captureScreen(app, t('clock.button'), `clock-${state}`);
    await captureScreen(app, new RegExp(`^${t('approvals.title')}`), `approvals-${state}`);
    await captureLists(app, state);
    await captureScreen(app, t('forms.templates'), `templates-${state}`);
}

defineScene('time and forms before the first sync', async (app) => {
    await app.page.route('**/sync*', () => {});
    await app.submitSignIn(LOGINS.admin.identifier, DEMO_PASSWORD);
    await captureScreens(app, 'loading');
    await app.setOffline(true);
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
