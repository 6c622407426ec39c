import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

defineScene('team hours and timesheet', async (app) => {
    const { t } = app;
    await app.signIn(LOGINS.admin);
    await app.pressControl(t('common.tabs.Time'), 'tab');
    await app.pressControl('Team', 'tab');
    await app.capture('team-week');

    await app.pressControl(t('team.units.month'));
    await app.page.mouse.wheel(0, 400);
    await app.capture('team-month');
    for (let monthCount = 0; monthCount < 3; monthCount++) {
        await app.pressControl(t('common.period.earlier'));
    }
    await app.expectText(t('team.empty.title'));
    await app.capture('team-empty');

    await app.pressControl(t('team.timesheet.title'));
    await app.capture('team-timesheet');
    await app.pressControl(`${t('team.timesheet.person')}: ${t('team.timesheet.everyone')}`);
    await app.capture('team-timesheet-person');
    await app.pressText('Ana Dumitru');
    await app.pressControl(t('team.timesheet.share'));
    await app.capture('team-timesheet-share');
});
