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
    await app.pressControl(t('timeRequests.types.absence'), 'tab');
    await app.capture('requests-form-absence');
    await pickNextMonthDay(app, 'firstDate', '15');
    await pickNextMonthDay(app, 'lastDate', '24');
    await app.findText(t('timeRequests.form.absenceProjectHint')).evaluate((element) => element.scrollIntoView(false));
    await app.capture('requests-form-absence-days');
});
