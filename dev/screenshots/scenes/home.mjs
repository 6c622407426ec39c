import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

defineScene('home of a lead', async (app) => {
    await app.signIn(LOGINS.lead);
    await app.capture('home');
    await app.findText(app.t('defects.toCheck.title')).hover();
    await app.page.mouse.wheel(0, 400);
    await app.capture('home-scrolled');
});

defineScene('home of a worker who has not allowed alerts yet', async (app) => {
    await app.setDeviceState({ notificationPermission: 'undetermined' });
    await app.signIn(LOGINS.worker);
    await app.findControl(app.t('notifications.permission.allow')).scrollIntoViewIfNeeded();
    await app.capture('home-permission');
    await app.pressControl(app.t('notifications.permission.allow'));
    await app.page.mouse.wheel(0, -400);
    await app.capture('home-worker');
});

defineScene('home of a worker without a project', async (app) => {
    await app.signIn(LOGINS.newWorker);
    await app.expectText(app.t('home.noProject.title'));
    await app.capture('home-no-project');
});

defineScene('home of an admin', async (app) => {
    await app.signIn(LOGINS.admin);
    await app.capture('home-admin');
});

defineScene('home of an admin with an empty organization', async (app) => {
    await app.signIn(LOGINS.emptyAdmin);
    await app.expectText(app.t('home.firstSteps.project.title'));
    await app.capture('home-first-steps');
    await app.pressControl(app.t('notifications.title'));
    await app.expectText(app.t('notifications.empty.title'));
    await app.capture('notifications-empty');
});

defineScene('home of an admin with a first project', async (app) => {
    await app.signIn(LOGINS.otherAdmin);
    await app.capture('home-second-step');
    await app.pressControl(app.t('appointments.all'));
    await app.expectText(app.t('appointments.empty.upcoming.title'));
    await app.capture('appointments-empty');
});
