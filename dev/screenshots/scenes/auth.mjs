import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

defineScene('sign-in', async (app) => {
    await app.expectText(app.t('auth.tagline'));
    await app.capture('auth-sign-in');
    await app.pressControl(app.t('auth.signIn'));
    await app.capture('auth-sign-in-invalid');
    await app.submitSignIn('nobody', 'any password');
    await app.expectText(app.t('errors.codes.account_inactive'));
    await app.capture('auth-sign-in-refused');
});

defineScene('forgotten password and activation', async (app) => {
    await app.fillField(app.t('auth.identifier'), LOGINS.newWorker.identifier);
    await app.pressControl(app.t('auth.forgot.action'));
    await app.capture('auth-forgot-password');
    await app.pressControl(app.t('auth.activation.action'));
    await app.capture('auth-activation');
    await app.fillField(app.t('auth.activation.code'), 'K7QM-2XHD-9WRT');
    await app.fillField(app.t('auth.newPassword'), 'a long password');
    await app.pressControl(app.t('auth.activation.submit'));
    await app.expectText(app.t('errors.codes.wrong_code'));
    await app.capture('auth-activation-refused');
});

defineScene('more and sign-out', async (app) => {
    await app.signIn(LOGINS.lead);
    await app.pressControl(app.t('common.tabs.More'), 'tab');
    await app.capture('more');
    await app.pressText(app.t('auth.signOut.action'));
    await app.capture('more-sign-out');
});
