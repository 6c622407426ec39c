import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

function scrollToHeading(app, key) {
    return app.findText(new RegExp(`^${app.t(key)}$`)).evaluate((element) => {
        let scroller = element.parentElement;
        while (getComputedStyle(scroller).overflowY !== 'auto') {
            scroller = scroller.parentElement;
        }
        scroller.scrollTop += element.getBoundingClientRect().top - scroller.getBoundingClientRect().top - 16;
    });
}

defineScene('project list and overview', async (app) => {
    await app.signIn(LOGINS.admin);
    await app.pressControl(app.t('common.tabs.Projects'), 'tab');
    await app.capture('projects');
    await app.fillField(app.t('projects.search'), 'bridge');
    await app.capture('projects-no-results');
    await app.pressControl(app.t('common.clearSearch'));
    await app.pressText('Hall 3');
    await app.capture('project-overview');
    await scrollToHeading(app, 'projects.site');
    await app.capture('project-overview-map');
    await app.setDeviceState({ hasMapKey: false });
    await app.capture('project-overview-no-map-key');
    await scrollToHeading(app, 'projects.details');
    await app.capture('project-overview-team');

    await app.pressControl(app.t('projects.edit'));
    await app.capture('project-edit');
    await app.pressControl(app.t('projects.form.changeCover'));
    await app.capture('project-edit-cover');
    await app.pressText(app.t('photos.camera.shutter'));
    await app.page.getByLabel(app.t('photos.camera.shutter')).click();
    await app.pressControl(new RegExp(`^${app.t('projects.fields.members')}:`));
    await app.pressControl('Marek Kowalski', 'checkbox');
    await app.capture('project-edit-members');
    await app.pressControl(app.t('common.done'));
    await scrollToHeading(app, 'projects.fields.coverPhoto');
    await app.capture('project-edit-member-warning');
    await app.fillField(app.t('projects.fields.lat'), '');
    await app.setDeviceState({ locationAccess: 'denied' });
    await app.pressControl(app.t('projects.form.useMyPosition'));
    await app.expectText(app.t('errors.codes.location_denied'));
    await scrollToHeading(app, 'projects.fields.lat');
    await app.capture('project-edit-no-position');
    await app.fillField(app.t('projects.fields.lat'), '54,3151° N, 10,1472° O');
    await app.setDeviceState({ locationAccess: 'precise', hasMapKey: true });
    await app.pressControl(app.t('projects.form.useMyPosition'));
    await scrollToHeading(app, 'projects.site');
    await app.capture('project-edit-position');
    await app.pressControl(app.t('common.close'));
    await app.pressControl(app.t('common.discard'));
    await app.pressControl(app.t('common.back'));
    await app.pressText('Tram depot extension');
    await app.expectText(app.t('projects.map.noPosition'));
    await app.capture('project-overview-no-position');
});

defineScene('no projects', async (app) => {
    await app.signIn(LOGINS.newWorker);
    await app.pressControl(app.t('common.tabs.Projects'), 'tab');
    await app.capture('projects-empty');
    await app.openPath(`/projects/${crypto.randomUUID()}`);
    await app.expectText(app.t('common.notFound.title'));
    await app.capture('not-found');
});

defineScene('only completed projects', async (app) => {
    await app.signIn(LOGINS.emptyAdmin);
    await app.setOffline(true);
    await app.pressControl(app.t('common.tabs.Projects'), 'tab');
    await app.pressControl(app.t('projects.new'));
    await app.fillField(app.t('projects.fields.name'), 'Hall 1');
    await app.pressControl(app.t('projects.status.completed'), 'radio');
    await app.pressControl(app.t('common.save'));
    await app.expectText(app.t('projects.onlyCompleted.title'));
    await app.capture('projects-only-completed');
});
