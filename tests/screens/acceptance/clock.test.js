import { createSite } from '@chalkline/server/test/support/fixtures';
import { buildPosition, CHECKED_SITE } from '@chalkline/server/test/timeEntries/entryFixtures';
import { Linking } from 'react-native';
import { expectText, launchApp, pressControl } from '../../support/app';
import { server } from '../../support/server';

test('acceptance check 4: a clock-in 850 m from the site is refused with the distance, and creates no entry', async () => {
    const { worker } = await createSite(server, CHECKED_SITE);
    const phone = await launchApp(worker, { deviceState: { position: buildPosition(850) } });

    await pressControl('Clock');
    await pressControl('Clock in');

    await expectText('You are 850 m from the site (allowed 200 m).');
    expect(phone.listUnsentChanges()).toEqual([]);
    expect(await worker.listRecords('/time-entries')).toEqual([]);
});

test('acceptance check 5: a denied location permission shows a message with a link to the settings', async () => {
    const { worker } = await createSite(server, CHECKED_SITE);
    await launchApp(worker, { deviceState: { locationAccess: 'denied' } });

    await pressControl('Clock');
    await pressControl('Clock in');
    await expectText('Chalkline is not allowed to use your location. Allow it in the settings.');
    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
