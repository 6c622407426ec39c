import { DEMO_PASSWORD, LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

defineScene('home of a lead', async (app) => {
    await app.signIn(LOGINS.lead);
    await app.capture('home');
});

defineScene('home before the first sync', async (app) => {
    await app.page.route('**/sync*', () => {});
    await app.submitSignIn(LOGINS.lead.identifier, DEMO_PASSWORD);
    await app.expectText(app.t('sync.status.loading.badge'));
    await app.capture('home-loading');
    await app.setOffline(true);
    await app.capture('home-unreachable');
});
