import { LOGINS } from '../../demo/logins.mjs';
import { refuseWrites } from '../refusals.mjs';
import { defineScene } from '../scene.mjs';

const PROJECT_NAME = 'Refurbishment of the Friedrich-Ebert comprehensive school, second phase';
const APPOINTMENT_TITLE = 'Handover of the scaffolding with the safety coordinator and the client';

defineScene('a first project with long names, waiting and then refused', async (app) => {
    await app.signIn(LOGINS.emptyAdmin);
    await app.setOffline(true);
    await app.pressControl(app.t('common.tabs.Projects'), 'tab');
    await app.capture('projects-empty-admin');
    await app.pressControl(app.t('projects.empty.create'));
    await app.pressControl(app.t('common.save'));
    await app.capture('project-new-invalid');
    await app.fillField(app.t('projects.fields.name'), PROJECT_NAME);
    await app.pressControl(app.t('common.close'));
    await app.pressControl(app.t('common.draft.keep'));
    await app.pressControl(app.t('projects.empty.create'));
    await app.capture('project-new-draft');
    await app.pressControl(app.t('common.save'));
    await app.capture('projects-waiting');

    await app.openProject(PROJECT_NAME, 'appointments');
    await app.pressControl(app.t('appointments.new'));
    await app.fillField(app.t('appointments.fields.title'), APPOINTMENT_TITLE);
    await app.pressControl(app.t('common.save'));
    await app.expectText(app.t('appointments.saved'));

    await refuseWrites(app, 403, { code: 'forbidden' });
    await app.setOffline(false);
    await app.expectText(app.t('errors.codes.forbidden'));
    await app.openPath('/');
    await app.findControl(app.t('sync.status.failed.badge')).waitFor();
    await app.capture('home-not-sent');
    await app.pressControl(app.t('common.tabs.More'), 'tab');
    await app.capture('more-not-sent');
    await app.pressText(app.t('auth.signOut.action'));
    await app.capture('more-sign-out-unsent');
    await app.pressControl(app.t('common.cancel'));

    await app.pressControl(app.t('common.tabs.Projects'), 'tab');
    await app.capture('projects-not-sent');
    await app.pressText(PROJECT_NAME);
    await app.capture('project-overview-not-sent');
    await app.pressControl(app.t('projects.sections.appointments'), 'tab');
    await app.capture('appointments-not-sent');
    await app.pressText(APPOINTMENT_TITLE);
    await app.capture('appointment-not-sent');

    await app.pressControl(app.t('sync.banner.details'));
    await app.pressControl(app.t('sync.view'));
    await app.capture('sync-dependent-changes');
    await app.pressControl(app.t('common.discard'));
    await app.capture('sync-discard-dependents');
});
