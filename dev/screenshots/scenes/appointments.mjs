import { LOGINS } from '../../demo/logins.mjs';
import { defineScene } from '../scene.mjs';

async function confirmSheet(app) {
    await app.pressControl(app.t('common.done'));
    await app.findControl(app.t('common.done')).waitFor({ state: 'hidden' });
}

defineScene('the agenda and an appointment', async (app) => {
    await app.signIn(LOGINS.lead);
    await app.pressControl(app.t('appointments.all'));
    await app.expectText('Toolbox talk');
    await app.capture('appointments-agenda');
    await app.pressControl(app.t('appointments.periods.past'));
    await app.expectText('Walk with the client');
    await app.capture('appointments-past');
    await app.pressControl(app.t('appointments.periods.upcoming'));
    await app.pressControl(/^Fire safety inspection/);
    await app.capture('appointment-detail');
    await app.pressControl(app.t('appointments.cancel.action'));
    await app.capture('appointment-cancel');
});

defineScene('planning an appointment', async (app) => {
    await app.signIn(LOGINS.lead);
    await app.openProject('Hall 3');
    await app.expectText(app.t('appointments.next'));
    await app.capture('appointment-next');
    await app.pressControl(app.t('appointments.all'));
    await app.capture('appointments');
    await app.pressControl(/^Floor coating/);
    await app.capture('appointment-several-days');
    await app.pressControl(app.t('common.back'));
    await app.setOffline(true);
    await app.pressControl(app.t('appointments.new'));
    await app.capture('appointment-form');

    const endDateLabel = app.t('appointments.form.dateLabel', { field: app.t('appointments.fields.endsAt') });
    await app.pressControl(new RegExp(`^${endDateLabel}`));
    await app.pressControl('Previous month');
    await confirmSheet(app);
    await app.pressControl(app.t('common.save'));
    await app.expectText(app.t('errors.fields.end_before_start'));
    await app.capture('appointment-form-errors');
    await app.pressControl(app.t('common.close'));
    await app.pressControl(app.t('common.discard'));

    await app.pressControl(app.t('appointments.new'));
    await app.fillField(app.t('appointments.fields.title'), 'Door delivery');
    await app.pressControl(new RegExp(`^${app.t('appointments.fields.attendeeIds')}`));
    await app.pressControl('Ana Dumitru', 'checkbox');
    await app.capture('appointment-attendees');
    await confirmSheet(app);
    await app.pressControl(app.t('common.close'));
    await app.pressControl(app.t('common.draft.keep'));
    await app.pressControl(app.t('appointments.new'));
    await app.capture('appointment-draft');
    await app.pressControl(app.t('common.save'));
    await app.expectText(app.t('sync.state.pending'));
    await app.capture('appointments-waiting');
});
