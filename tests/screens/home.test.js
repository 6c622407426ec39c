import { createAdmin, createSite, createUser } from '@chalkline/server/test/support/fixtures';
import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { expectNoText, expectText, fillField, launchApp, pressControl } from '../support/app';
import { server } from '../support/server';

async function launchWithPermission(notificationPermission) {
    const { worker } = await createSite(server);
    return launchApp(worker, { deviceState: { notificationPermission } });
}

test('an admin completes the first step by creating a project', async () => {
    await launchApp(await createAdmin(server));

    await pressControl(/^Create a project/);
    await fillField(/^(Project name|Name)$/, 'Hall 3');
    await pressControl('Save');

    await expectText('1 of 2 steps done');
});

test('a worker without a project learns what happens next', async () => {
    await launchApp(await createUser(await createAdmin(server)));

    await expectText('You are not on a project yet');
});

test('the system asks for the alert permission once the user agrees to the explanation', async () => {
    const phone = await launchWithPermission('undetermined');

    await pressControl('Turn on alerts');

    expect(phone.deviceState.getState().notificationPermission).toBe('granted');
});

test('a refused alert permission links to the settings', async () => {
    const phone = await launchWithPermission('undetermined');
    jest.spyOn(phone.runtime.services.push, 'requestPermission').mockResolvedValue();
    await pressControl('Turn on alerts');

    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
});

test('the permission hint disappears on return from the settings', async () => {
    const { deviceState } = await launchWithPermission('denied');
    await expectText('Alerts are off');

    await act(async () => deviceState.setState({ isForeground: false, notificationPermission: 'granted' }));
    await act(async () => deviceState.setState({ isForeground: true }));

    await expectNoText('Alerts are off');
});

test('"Not now" hides the permission hint', async () => {
    await launchWithPermission('undetermined');

    await pressControl('Not now');

    await expectNoText('Turn on alerts');
});
