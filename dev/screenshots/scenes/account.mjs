import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

defineScene('profile', async (app) => {
    await app.signIn(LOGINS.worker);
    await app.openPath('/profile');
    await app.expectText(app.t('account.profile.managedByOffice'));
    await app.capture('account-profile');
    await app.pressText(app.t('account.name.title'));
    await app.capture('account-name');
    await app.pressControl(app.t('common.close'));
    await app.pressText(app.t('account.password.title'));
    await app.capture('account-password');
    await app.setOffline(true);
    await app.pressControl(app.t('common.save'));
    await app.capture('account-password-invalid-offline');
});

defineScene('devices', async (app) => {
    await app.signIn(LOGINS.otherAdmin);
    await app.pressControl(app.t('common.tabs.More'), 'tab');
    await app.pressText(app.t('account.devices.title'));
    await app.expectText(app.t('account.devices.hint'));
    await app.capture('account-devices');
    await app.pressControl(app.t('account.devices.signOut', { name: 'Galaxy XCover 7' }));
    await app.capture('account-devices-sign-out');
    await app.setOffline(true);
    await app.openPath('/devices');
    await app.expectText(app.t('errors.codes.network'));
    await app.capture('account-devices-offline');
});

defineScene('organization', async (app) => {
    await app.signIn(LOGINS.admin);
    await app.pressControl(app.t('common.tabs.More'), 'tab');
    await app.capture('more-admin');
    await app.pressText(app.t('account.more.organizationHint'));
    await app.capture('account-organization');
    await app.pressText('Berlin');
    await app.expectText('Amsterdam');
    await app.capture('account-time-zone');
    await app.fillField(app.t('account.timeZone.search'), 'new');
    await app.capture('account-time-zone-search');
});
