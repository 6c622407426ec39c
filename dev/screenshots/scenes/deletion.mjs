import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

defineScene('data deletion', async (app) => {
    await app.signIn(LOGINS.worker);
    await app.openPath('/data-deletion');
    await app.expectText(app.t('deletion.explanation.title'));
    await app.capture('deletion');
    await app.findText(app.t('deletion.kept.records.hint')).scrollIntoViewIfNeeded();
    await app.capture('deletion-kept');
    await app.setOffline(true);
    await app.pressControl(app.t('deletion.request'));
    await app.pressControl(app.t('deletion.confirm.action'));
    await app.capture('deletion-confirm-offline');
});

defineScene('own open deletion request', async (app) => {
    await app.signIn({ identifier: 'max' });
    await app.openPath('/data-deletion');
    await app.expectText(app.t('deletion.status.title'));
    await app.capture('deletion-requested');
});

defineScene('deletion requests', async (app) => {
    await app.signIn(LOGINS.admin);
    await app.openPath('/deletion-requests');
    await app.expectText(app.t('deletion.requests.eraseNow'));
    await app.capture('deletion-requests');
    await app.pressControl(app.t('deletion.requests.eraseNow'));
    await app.capture('deletion-requests-confirm');
    await app.pressControl(app.t('deletion.requests.saveTimesheet'));
    await app.expectText(app.t('team.timesheet.share'));
    await app.capture('deletion-timesheet');
});

defineScene('deletion in an organization of one admin', async (app) => {
    await app.signIn(LOGINS.emptyAdmin);
    await app.openPath('/deletion-requests');
    await app.expectText(app.t('deletion.requests.emptyTitle'));
    await app.capture('deletion-requests-empty');
    await app.openPath('/data-deletion');
    await app.expectText(app.t('deletion.lastAdmin'));
    await app.capture('deletion-last-admin');
});
