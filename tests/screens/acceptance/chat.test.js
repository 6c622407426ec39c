import { createSite } from '@chalkline/server/test/support/fixtures';
import { act, screen } from '@testing-library/react-native';
import { expectText, fillField, launchApp, openProject, pressControl, takePhotos } from '../../support/app';
import { server } from '../../support/server';

test('acceptance check 6: a chat photo sent offline is pending, is sent on reconnect, and another member sees it', async () => {
    const { lead, worker } = await createSite(server);
    const workerPhone = await launchApp(worker);
    await act(async () => workerPhone.setOnline(false));

    await openProject('Hall 3', 'Chat');
    await expectText('You are offline. Messages are sent later.');
    await pressControl('Attach');
    await pressControl(/Camera/);
    await takePhotos(1);
    await fillField('Add a caption', 'Column C4, basement');
    await pressControl('Send');

    expect(await screen.findByLabelText(/^Willi Worker · .* · Waiting to send$/)).toBeOnTheScreen();
    expect(await lead.listRecords('/messages')).toEqual([]);

    await act(async () => workerPhone.setOnline(true));

    expect(await screen.findByLabelText(/^Willi Worker · .* · Sent$/)).toBeOnTheScreen();

    screen.unmount();
    await launchApp(lead);
    await openProject('Hall 3', 'Chat');

    await expectText('Column C4, basement');
    expect(await screen.findByRole('button', { name: 'Open photo' })).toBeOnTheScreen();
    const [{ attachment }] = await lead.listRecords('/messages');
    await lead.request('get', `/files/${attachment.storageKey}`).expect(200).expect('Content-Type', 'image/jpeg');
});
