import { getLocalDate } from '@chalkline/domain/dates';
import { getWeek } from '@chalkline/domain/periods';
import { getDemoDate, TIME_ZONE } from '../../demo/demoTime.mjs';
import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

async function findRequest(app, type, status) {
    const requests = await app.page.evaluate(() => {
        const { records } = globalThis.chalkline.runtime.sessionStore.getState().workspace;
        return records.selectRecords(`WHERE collection = 'timeRequests'`);
    });
    return requests.find((request) => request.type === type && request.status === status);
}

// Early in the week, the demo's recent requests lie in the week before.
async function showRequestWeek(app, { proposedStart }) {
    if (getLocalDate(proposedStart, TIME_ZONE) < getWeek(getDemoDate(0)).from) {
        await app.pressControl(app.t('common.period.earlier'));
    }
}

defineScene("a worker's week and entries", async (app) => {
    await app.signIn(LOGINS.worker);
    await app.page.getByRole('tab', { name: app.t('common.tabs.Time') }).click();
    await showRequestWeek(app, await findRequest(app, 'correction', 'pending'));
    await app.capture('time-week-correction-pending');
    await app.pressText(app.t('time.correctionPending'));
    await app.capture('time-entry-correction-pending');
    await app.openPath(`/time-entries/${(await findRequest(app, 'correction', 'approved')).entryId}`);
    await app.expectText(app.t('time.entry.sources.request'));
    await app.capture('time-entry-corrected');
});

defineScene("a lead's week and those of the team", async (app) => {
    await app.signIn(LOGINS.lead);
    await app.page.getByRole('tab', { name: app.t('common.tabs.Time') }).click();
    await app.capture('time-week');
    await app.pressControl(app.t('common.period.earlier'));
    await app.pressText(/^\d\d:\d\d – /);
    await app.capture('time-entry');
    await app.pressControl(app.t('common.back'));

    await app.pressControl(app.t('time.sections.team'), 'tab');
    await showRequestWeek(app, await findRequest(app, 'absence', 'approved'));
    await app.pressText('Jonas Weber');
    await app.capture('time-week-member');
    await app.pressText(app.t('time.absenceTypes.sick'));
    await app.capture('time-entry-absence');
});
