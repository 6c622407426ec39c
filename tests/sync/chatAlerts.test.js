import { createAppointment } from '@chalkline/server/test/support/appointmentFixtures';
import { createJpeg } from '@chalkline/server/test/support/fixtures';
import { sendLeadMessage } from '../support/notificationFixtures';
import { createSiteWithPhone, saveUpdate } from './support/actions';

async function pullAlerts(phone) {
    await phone.syncNow();
    return phone.deviceState.getState().alerts;
}

test('replaces the previous alert of a channel', async () => {
    const site = await createSiteWithPhone();
    await sendLeadMessage(site);
    await site.phone.syncNow();

    await sendLeadMessage(site, { text: 'Keep the gate clear.' });

    expect(await pullAlerts(site.phone)).toMatchObject([{ body: 'Keep the gate clear.' }]);
});

test('names the attachment of a message without text', async () => {
    const site = await createSiteWithPhone();
    const { storageKey } = await site.lead.uploadFile(await createJpeg());

    await sendLeadMessage(site, { text: '', attachment: { kind: 'photo', storageKey } });

    expect(await pullAlerts(site.phone)).toMatchObject([{ body: 'Photo' }]);
});

test('shows translation syntax in a message as text', async () => {
    const site = await createSiteWithPhone();
    const text = '{{actor}} $t(common.save) $&';

    await sendLeadMessage(site, { text });

    expect(await pullAlerts(site.phone)).toMatchObject([{ body: text }]);
});

test('keeps a message out of the summary of a burst', async () => {
    const site = await createSiteWithPhone();
    await Promise.all(Array.from({ length: 3 }, () => createAppointment(site.lead, site.project)));

    await sendLeadMessage(site);

    expect(await pullAlerts(site.phone)).toMatchObject([{ title: 'Lena Lead in Hall 3' }, { title: '3 new updates' }]);
});

test('raises no alert for a channel that was muted before the pull', async () => {
    const site = await createSiteWithPhone();
    await sendLeadMessage(site);

    await saveUpdate(site.phone, 'channelStates', site.project.id, { muted: true });

    expect(await pullAlerts(site.phone)).toEqual([]);
});

test('raises no alert for the channel that is on screen', async () => {
    const site = await createSiteWithPhone();
    site.phone.deviceState.setState({ isForeground: true });
    site.phone.getWorkspace().syncStore.setState({ openChannelId: site.project.id });

    await sendLeadMessage(site);

    expect(await pullAlerts(site.phone)).toEqual([]);
});

test('alerts for the open channel while the app is in the background', async () => {
    const site = await createSiteWithPhone();
    site.phone.getWorkspace().syncStore.setState({ openChannelId: site.project.id });

    await sendLeadMessage(site);

    expect(await pullAlerts(site.phone)).toHaveLength(1);
});

test('alerts for a message that is newer than a late read mark', async () => {
    const site = await createSiteWithPhone();
    await sendLeadMessage(site);
    const [{ id, createdAt }] = await site.worker.listRecords('/notifications');
    await sendLeadMessage(site, { text: 'Keep the gate clear.' });

    await saveUpdate(site.phone, 'notifications', id, { readAt: createdAt });

    expect(await pullAlerts(site.phone)).toMatchObject([{ body: 'Keep the gate clear.' }]);
});

test('raises no alert for a message that was deleted before the pull', async () => {
    const site = await createSiteWithPhone();
    const message = await sendLeadMessage(site);

    await site.lead.submitDelete('messages', message.id);

    expect(await pullAlerts(site.phone)).toEqual([]);
});

test('alerts once for a message across two runs of the background task', async () => {
    const site = await createSiteWithPhone();
    const presentAlert = jest.spyOn(site.phone.runtime.services.push, 'presentAlert');
    const { runBackgroundTask } = site.phone.deviceState.getState();
    await sendLeadMessage(site);

    await runBackgroundTask();
    await runBackgroundTask();

    expect(presentAlert).toHaveBeenCalledTimes(1);
});
