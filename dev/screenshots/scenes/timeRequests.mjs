import { randomUUID } from 'node:crypto';
import { TIME_ENTRY_DEFAULTS } from '@chalkline/domain/timeEntries';
import { getDemoTime } from '../../demo/demoTime.mjs';
import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

async function openRequests(app) {
    await app.pressControl(app.t('common.tabs.Time'), 'tab');
    await app.pressControl(app.t('time.sections.requests'), 'tab');
}

function openField(app, fieldName) {
    return app.pressControl(new RegExp(`^${app.t(`timeRequests.form.${fieldName}`)}: `));
}

async function pickHour(app, fieldName, hour) {
    await openField(app, fieldName);
    await app.pressControl(hour);
    await app.pressControl(app.t('common.done'));
}

async function pickNextMonthDay(app, fieldName, day) {
    await openField(app, fieldName);
    await app.pressControl('Next month');
    await app.pressControl(day);
    await app.pressControl(app.t('common.done'));
}

defineScene('time requests', async (app) => {
    const { t } = app;
    await app.signIn(LOGINS.worker);
    await openRequests(app);
    await app.capture('requests');
    await app.pressText(t('time.absenceTypes.vacation'));
    await app.capture('requests-detail-absence');
    await app.pressControl(t('timeRequests.withdrawal.action'));
    await app.capture('requests-withdraw');
    await app.pressControl(t('common.cancel'));
    await app.pressControl(t('common.back'));
    await app.pressText(t('approvals.status.approved'));
    await app.capture('requests-detail-approved');
    await app.pressControl(t('common.back'));
    await app.pressText('The depot opens at 06:30.');
    await app.capture('requests-detail-rejected');
    await app.pressControl(t('timeRequests.detail.requestAgain'));
    await app.capture('requests-form-correction');
});

defineScene('time request form', async (app) => {
    const { t } = app;
    await app.signIn(LOGINS.worker);
    await app.setOffline(true);
    await app.pressControl(t('common.tabs.Time'), 'tab');
    await app.pressControl(t('time.request'));
    await app.capture('requests-form');
    await openField(app, 'entry');
    await app.capture('requests-form-entries');
    await app.pressText('· 11:40 – 16:30');
    await pickHour(app, 'start', '09');
    await app.capture('requests-form-overlap');
    await app.pressControl(t('timeRequests.form.send'));
    await app.expectText(t('timeRequests.overlap.label'));
    await app.capture('requests-unsent');
    await app.pressText(t('timeRequests.overlap.label'));
    await app.capture('requests-detail-unsent');
});

defineScene('night shift and absence requests', async (app) => {
    const { t } = app;
    await app.signIn({ identifier: 'ana' });
    await openRequests(app);
    await app.capture('requests-empty');
    await app.pressControl(t('timeRequests.list.emptyAction'));
    await app.pressControl(t('timeRequests.types.missing'), 'tab');
    await openField(app, 'date');
    await app.pressControl('Previous month');
    await app.pressControl(t('common.done'));
    await pickHour(app, 'start', '22');
    await pickHour(app, 'end', '06');
    await app.pressControl(t('timeRequests.form.send'));
    await app.capture('requests-form-error');
    await app.pressControl(t('timeRequests.form.endsNextDay'), 'checkbox');
    await app.capture('requests-form-night-shift');
    await app.pressControl(t('timeRequests.form.break.add'));
    await app.capture('requests-form-break');
    await pickHour(app, 'break.end', '07');
    await app.capture('requests-form-break-error');
    await app.pressControl(t('common.close'));
    await app.pressControl(t('common.discard'));
    await app.pressControl(t('timeRequests.list.emptyAction'));
    await app.pressControl(t('timeRequests.types.absence'), 'tab');
    await app.capture('requests-form-absence');
    await pickNextMonthDay(app, 'firstDate', '15');
    await pickNextMonthDay(app, 'lastDate', '24');
    await app
        .findText(t('timeRequests.form.daysHint'))
        .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await app.capture('requests-form-absence-days');
    await app.pressControl(t('common.close'));
    await app.pressControl(t('common.draft.keep'));
    await app.pressControl(t('timeRequests.list.emptyAction'));
    await app.capture('requests-form-draft');
});

// The project does not exist, so the server refuses both the clock-in and the request.
defineScene('request for a former project', async (app) => {
    const { t } = app;
    await app.signIn(LOGINS.newWorker);
    const payload = { projectId: randomUUID(), clockIn: getDemoTime(-1, '07:00') };
    const clockIn = {
        op: 'create',
        collection: 'timeEntries',
        docId: randomUUID(),
        payload,
        localFields: TIME_ENTRY_DEFAULTS,
    };
    await app.page.evaluate(async (write) => {
        const { userId, saveWrites, sync } = globalThis.chalkline.runtime.sessionStore.getState().workspace;
        await saveWrites([{ ...write, localFields: { ...write.localFields, userId } }]);
        await sync.syncNow();
        await sync.waitUntilIdle();
    }, clockIn);
    await app.openPath(`/time-entries/${clockIn.docId}`);
    await app.pressControl(t('clock.refused.request'));
    await app.capture('requests-form-former-project');
    await pickHour(app, 'end', '15');
    await app.pressControl(t('timeRequests.form.send'));
    await app.expectText(t('timeRequests.list.pending'));
    await app.expectText(t('sync.state.failed'));
    await app.capture('requests-not-sent');
    await app.pressText(t('sync.state.failed'));
    await app.capture('requests-detail-failed');
});
