import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

defineScene('the notification list', async (app) => {
    await app.signIn(LOGINS.worker);
    await app.setOffline(true);
    await app.pressControl(new RegExp(`^${app.t('notifications.title')}`));
    await app.capture('notifications');
    await app.page.mouse.move(180, 300);
    await app.page.mouse.wheel(0, 600);
    await app.capture('notifications-scrolled');
    await app.pressText(app.t('notifications.types.appointment_cancelled.title', { actor: 'Tobias Reimers' }));
    await app.expectText(app.t('appointments.cancelled.title'));
    await app.capture('appointment-cancelled');
    await app.pressControl(app.t('common.back'));
    await app.pressControl(app.t('notifications.markAllRead'));
    await app.pressControl(app.t('common.back'));
    await app.setDeviceState({ notificationPermission: 'denied' });
    await app.pressControl(app.t('notifications.title'));
    await app.expectText(app.t('notifications.permission.denied.title'));
    await app.capture('notifications-read-and-denied');
});

defineScene('a canned system alert', async (app) => {
    await app.signIn(LOGINS.lead);
    await app.page.keyboard.press('Alt+Shift+Digit5');
    await app.expectText(app.t('notifications.types.appointment_changed.title', { actor: 'Tobias Reimers' }));
    await app.capture('notification-alert');
});
