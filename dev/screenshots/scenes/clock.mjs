import { getInstant } from '@chalkline/domain/dates';
import { getWeek } from '@chalkline/domain/periods';
import { buildPosition } from '@chalkline/server/test/timeEntries/entryFixtures.js';
import { getDemoDate, TIME_ZONE } from '../../demo/demoTime.mjs';
import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

const MINUTE_MS = 60_000;
const TOAST_DURATION_MS = 2000;
const ERROR_TOAST_DURATION_MS = 6000;

function setDeviceTime(app, time) {
    return app.page.evaluate(
        (offsetMs) => {
            globalThis.chalkline.runtime.services.clock.now = () => Date.now() + offsetMs;
        },
        new Date(time) - Date.now(),
    );
}

function setElapsedMinutes(app, minuteCount) {
    return setDeviceTime(app, Date.now() + minuteCount * MINUTE_MS);
}

async function clockIn(app) {
    await app.pressControl(app.t('clock.clockIn'));
    await app.expectText(app.t('clock.subtitles.running'));
}

function openTab(app, name) {
    return app.page.getByRole('tab', { name: app.t(`common.tabs.${name}`) }).click();
}

defineScene('location refusals', async (app) => {
    const refusedStates = {
        'too-far': { position: buildPosition(850) },
        'no-map-key': { hasMapKey: false },
        denied: { hasMapKey: true, locationAccess: 'denied' },
        approximate: { locationAccess: 'approximate' },
        'location-off': { locationAccess: 'precise', isLocationEnabled: false },
        locating: { isLocationEnabled: true, position: null },
    };
    await app.signIn(LOGINS.worker);
    await app.setOffline(true);
    await app.capture('clock-home-clocked-out');
    await app.pressControl(app.t('clock.button'));
    await app.capture('clock-clocked-out');
    for (const [name, deviceState] of Object.entries(refusedStates)) {
        await app.setDeviceState(deviceState);
        await app.pressControl(app.t('clock.clockIn'));
        await app.capture(`clock-${name}`);
    }
    await app.expectText(app.t('errors.codes.location_timeout'));
    await app.capture('clock-timeout');
});

defineScene('a working day', async (app) => {
    await app.signIn(LOGINS.worker);
    await app.setOffline(true);
    await app.pressControl(app.t('clock.button'));
    await clockIn(app);
    await app.capture('clock-just-clocked-in');
    await app.page.waitForTimeout(TOAST_DURATION_MS);
    await setElapsedMinutes(app, 95);
    await app.pressControl(app.t('clock.startBreak'));
    await app.expectText(app.t('clock.subtitles.onBreak'));
    await setElapsedMinutes(app, 125);
    await app.capture('clock-on-break');
    await app.pressControl(app.t('clock.resume'));
    await app.pressControl(app.t('clock.switchProject'));
    await app.capture('clock-switch-project');
    await app.pressText('Harbour Quarter, Block B');
    await app.expectText(app.t('clock.site.noCheck'));
    await app.page.waitForTimeout(TOAST_DURATION_MS);
    await setElapsedMinutes(app, 250);
    await app.pressControl(app.t('clock.clockOut'));
    await app.capture('clock-summary');
    await app.pressControl(app.t('common.cancel'));

    await app.pressControl(app.t('common.back'));
    await openTab(app, 'Time');
    await app.capture('time-week-unsent');
    await setElapsedMinutes(app, 23 * 60);
    await app.capture('time-week-overdue');
    await openTab(app, 'Home');
    await app.capture('clock-home-overdue');
    await app.pressControl(app.t('clock.overdue.action'));
    await app.capture('clock-overdue');
    await app.pressControl(app.t('clock.overdue.save'));
    await app.capture('clock-overdue-invalid');
    await app.pressControl(app.t('clock.overdue.untilNow'));
    await app.capture('clock-overdue-until-now');
});

defineScene('a clock-in that the server refuses', async (app) => {
    await app.signIn(LOGINS.worker);
    await app.setOffline(true);
    // This time lies inside a demo entry, so the server stores nothing.
    await setDeviceTime(app, getInstant(getWeek(getDemoDate(-7)).from, '09:00', TIME_ZONE));
    await app.pressControl(app.t('clock.button'));
    await clockIn(app);
    await setElapsedMinutes(app, 0);
    await app.setOffline(false);
    await app.expectText(app.t('clock.refused.title'));
    await app.page.waitForTimeout(ERROR_TOAST_DURATION_MS);
    await app.findControl(app.t('clock.refused.request')).scrollIntoViewIfNeeded();
    await app.capture('clock-refused');
    await app.pressControl(app.t('common.back'));
    await app.capture('clock-home-refused');
    await app.pressControl(app.t('clock.refused.action'));
    await app.capture('time-entry-refused');
    await app.pressControl(app.t('common.discard'));
    await app.capture('time-entry-discard');
});

defineScene('the clock of a lead', async (app) => {
    await app.signIn(LOGINS.lead);
    await app.capture('clock-home-clocked-in');
    await app.pressControl(app.t('clock.button'));
    await app.capture('clock-clocked-in');
});

defineScene('the clock before its first use', async (app) => {
    await app.signIn(LOGINS.admin);
    await app.setOffline(true);
    await app.page.evaluate(() => {
        const payload = { name: 'Canal bridge', status: 'active', memberIds: [], locationCheckRequired: true };
        const { workspace } = globalThis.chalkline.runtime.sessionStore.getState();
        return workspace.saveWrites([{ op: 'create', collection: 'projects', docId: crypto.randomUUID(), payload }]);
    });
    await app.pressControl(app.t('clock.button'));
    await app.capture('clock-no-choice');
    await app.pressControl(app.t('clock.clockIn'));
    await app.pressText('Canal bridge');
    await app.capture('clock-no-site-coordinates');
});

defineScene('the clock without a project', async (app) => {
    await app.signIn(LOGINS.newWorker);
    await openTab(app, 'Time');
    await app.capture('time-week-empty');
    await app.pressControl(app.t('clock.open'));
    await app.capture('clock-no-projects');
});
