import { createSite } from '@chalkline/server/test/support/fixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { screen, within } from '@testing-library/react-native';
import { expectText, fillField, launchApp, openProject, pressControl, takePhotos } from '../../support/app';
import { createSignedInPhone } from '../../support/phone';
import { server } from '../../support/server';

test('acceptance check 2: a new defect shows as open and its responsible lead receives a push', async () => {
    const { lead, worker } = await createSite(server);
    const leadPhone = await createSignedInPhone(lead);
    await launchApp(worker);

    await openProject('Hall 3', 'Defects');
    await pressControl('New defect');
    await pressControl('Add a photo');
    await takePhotos(2);
    await fillField('Title', 'Cracked wall tiles');
    await pressControl('High', 'radio');
    await pressControl('Save');

    expect(
        within(await screen.findByRole('button', { name: 'Cracked wall tiles' })).getByText('Open'),
    ).toBeOnTheScreen();
    const alert = await waitUntil(() => leadPhone.deviceState.getState().alerts[0]);
    expect(alert).toMatchObject({ title: 'Willi Worker assigned you a defect', body: '#1 Cracked wall tiles' });
    expect(await lead.listRecords('/defects')).toMatchObject([
        {
            status: 'open',
            priority: 'high',
            responsibleIds: [lead.id],
            photoIds: [expect.any(String), expect.any(String)],
        },
    ]);
});

test('acceptance check 3: a defect without a photo is not saved, and the photo field says why', async () => {
    const { worker } = await createSite(server);
    const phone = await launchApp(worker);

    await pressControl('New defect');
    await fillField('Title', 'Cracked wall tiles');
    await pressControl('Save');

    await expectText('Add at least one photo.');
    expect(screen.getByRole('button', { name: 'Add a photo' })).toHaveStyle({ borderColor: '#B91C1C' });
    expect(phone.listUnsentChanges()).toEqual([]);
});
