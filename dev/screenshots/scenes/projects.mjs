import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

defineScene('project list and overview', async (app) => {
    await app.signIn(LOGINS.admin);
    await app.pressControl(app.t('common.tabs.Projects'), 'tab');
    await app.capture('projects');
    await app.fillField(app.t('projects.search'), 'bridge');
    await app.capture('projects-no-results');
    await app.pressControl(app.t('common.clearSearch'));
    await app.pressText('Hall 3');
    await app.capture('project-overview');
    await app.pressControl(app.t('projects.edit'));
    await app.capture('project-edit');
    await app.pressControl(new RegExp(`^${app.t('projects.fields.members')}:`));
    await app.capture('project-edit-members');
});

defineScene('no projects', async (app) => {
    await app.signIn(LOGINS.newWorker);
    await app.pressControl(app.t('common.tabs.Projects'), 'tab');
    await app.capture('projects-empty');
    await app.openPath(`/projects/${crypto.randomUUID()}`);
    await app.expectText(app.t('common.notFound.title'));
    await app.capture('not-found');
});
