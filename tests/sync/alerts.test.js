import { createDefect, createPhoto, createSite } from '@chalkline/server/test/support/fixtures';
import { server } from '../support/server';
import { createBackgroundPhone, createSiteWithPhone, restartPhone } from './support/actions';

function listAlerts(phone) {
    return phone.deviceState.getState().alerts;
}

/** The lead's phone, and `assignDefect()`, with which the worker assigns the lead a new defect. */
async function createLeadPhone() {
    const { phone, lead, worker, project } = await createSiteWithPhone('lead');
    const photoIds = [(await createPhoto(worker, project)).id];
    return { phone, lead, assignDefect: () => createDefect(worker, project, { photoIds }) };
}

test('raises an alert that names the actor and links to the defect', async () => {
    const { phone, assignDefect } = await createLeadPhone();
    const defect = await assignDefect();

    await phone.syncNow();

    expect(listAlerts(phone)).toMatchObject([
        {
            title: 'Willi Worker assigned you a defect',
            body: '#1 Cracked wall tiles',
            target: { collection: 'defects', id: defect.id },
        },
    ]);
});

test('does not repeat an alert after a restart and a further pull', async () => {
    const { phone, assignDefect } = await createLeadPhone();
    await assignDefect();
    await phone.syncNow();
    phone.deviceState.setState({ alerts: [] });
    const secondDefect = await assignDefect();

    await restartPhone(phone);

    expect(listAlerts(phone)).toMatchObject([{ target: { id: secondDefect.id } }]);
});

test('raises no alert for the history at sign-in', async () => {
    const { lead, worker, project } = await createSite(server);
    await createDefect(worker, project);

    expect(listAlerts(await createBackgroundPhone(lead))).toEqual([]);
});

test('raises no alert for a notification that was read on another phone', async () => {
    const { phone, lead, assignDefect } = await createLeadPhone();
    await assignDefect();
    const [notification] = await lead.listRecords('/notifications');
    await lead.updateRecord('notifications', notification.id, { readAt: new Date().toISOString() });

    await phone.syncNow();

    expect(listAlerts(phone)).toEqual([]);
});

test('shows five notifications of one pull as one alert', async () => {
    const { phone, assignDefect } = await createLeadPhone();
    await Promise.all(Array.from({ length: 5 }, assignDefect));

    await phone.syncNow();

    expect(listAlerts(phone)).toMatchObject([{ title: '5 new updates', isSilent: false }]);
});

test('shows 60 defects that arrive one by one as one alert, which it updates silently', async () => {
    const { phone, assignDefect } = await createLeadPhone();
    const presentAlert = jest.spyOn(phone.runtime.services.push, 'presentAlert');

    for (let count = 0; count < 60; count++) {
        await assignDefect();
        await phone.syncNow();
        phone.clock.advance(1000);
    }

    expect(listAlerts(phone)).toMatchObject([{ title: '60 new updates' }]);
    expect(presentAlert.mock.calls.filter(([alert]) => !alert.isSilent)).toHaveLength(2);
});

test('shows a notification by itself a minute after a burst', async () => {
    const { phone, assignDefect } = await createLeadPhone();
    await Promise.all(Array.from({ length: 3 }, assignDefect));
    await phone.syncNow();
    phone.clock.advance(60_000);
    await assignDefect();

    await phone.syncNow();

    expect(listAlerts(phone)).toMatchObject([{ title: '3 new updates' }, { body: '#4 Cracked wall tiles' }]);
});

test('completes the sync when the system rejects an alert', async () => {
    const { phone, assignDefect } = await createLeadPhone();
    const alertError = new Error('The alert was rejected');
    jest.spyOn(phone.runtime.services.push, 'presentAlert').mockRejectedValue(alertError);
    await assignDefect();

    await phone.syncNow();

    expect(phone.getWorkspace().syncStore.getState().lastError).toBeNull();
    expect(phone.takeReportedErrors()).toEqual([alertError]);
});

test('raises an alert from the background task', async () => {
    const { phone, assignDefect } = await createLeadPhone();
    await assignDefect();

    await phone.deviceState.getState().runBackgroundTask();

    expect(listAlerts(phone)).toHaveLength(1);
});
