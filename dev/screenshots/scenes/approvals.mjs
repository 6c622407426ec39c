import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

defineScene('approvals', async (app) => {
    const { t } = app;
    await app.signIn(LOGINS.lead);
    await app.pressControl(t('common.tabs.Time'), 'tab');
    await app.pressControl(t('time.sections.requests'), 'tab');
    await app.capture('requests-lead');
    await app.pressText(t('approvals.title'));
    await app.expectText('My phone was flat when I arrived.');
    await app.capture('approvals');
    await app.pressControl(t('approvals.kinds.time'), 'tab');
    await app.pressText('My phone was flat when I arrived.');
    await app.capture('approvals-request');
    await app.pressControl(t('approvals.reject'));
    await app.expectText(t('approvals.rejection.title'));
    await app.pressControl(t('approvals.reject'));
    await app.capture('approvals-reject');
    await app.pressControl(t('common.cancel'));
    await app.pressControl(t('common.back'));
    await app.findText('wedding in Kraków').evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await app.capture('approvals-time');
});

defineScene('no approvals', async (app) => {
    await app.signIn(LOGINS.emptyAdmin);
    await app.openPath('/approvals');
    await app.expectText(app.t('approvals.empty.title'));
    await app.capture('approvals-empty');
});
