import { TEST_PASSWORD } from '@chalkline/server/test/support/apiUser';
import { createAdmin, createSite } from '@chalkline/server/test/support/fixtures';
import { postLogin, signInOnDevice } from '@chalkline/server/test/users/requests';
import { waitFor } from '@testing-library/react-native';
import { expectNoText, expectText, fillField, launchApp, openDeepLink, pressControl, restartApp } from '../support/app';
import { server } from '../support/server';

const NEW_PASSWORD = 'a brand new password';

async function launchAtMore(user) {
    const phone = await launchApp(user);
    await pressControl('More', 'tab');
    return phone;
}

describe('activation', () => {
    async function submitActivation(signInCode) {
        await pressControl('I have a sign-in code');
        await fillField('Sign-in code', signInCode);
        await fillField('New password', NEW_PASSWORD);
        await pressControl('Save password and sign in');
    }

    test('replaces a forgotten password with a code typed in lower case', async () => {
        const { admin, worker } = await createSite(server);
        const { body } = await admin.request('post', `/users/${worker.id}/sign-in-code`).expect(200);
        await launchApp();
        await fillField('Email or username', worker.email);
        await pressControl('Forgot your password?');

        await submitActivation(body.signInCode.toLowerCase());

        await expectText('Willi Worker');
        await postLogin(worker, { password: NEW_PASSWORD }).expect(200);
    });

    test('explains a wrong code', async () => {
        const admin = await createAdmin(server);
        await launchApp();
        await fillField('Email or username', admin.email);

        await submitActivation('AAAA-BBBB-CCCC');

        await expectText(/^This code is wrong, used or expired/);
    });
});

describe('the profile', () => {
    test('saves a new name', async () => {
        const admin = await createAdmin(server);
        await launchAtMore(admin);
        await pressControl('Profile and password');
        await pressControl('Change name');
        await fillField('Name', 'Ada Lovelace');

        await pressControl('Save');

        await expectText('Ada Lovelace');
        expect((await admin.getJson('/me')).user.displayName).toBe('Ada Lovelace');
    });

    test('shows "Deletion requested" while a request is open', async () => {
        const { worker } = await createSite(server);
        await worker.request('post', '/me/deletion-request').expect(200);
        await launchApp(worker);

        await openDeepLink('profile');

        await expectText('Deletion requested');
    });

    test('saves the language on the server', async () => {
        const admin = await createAdmin(server);
        await launchAtMore(admin);
        await pressControl(/^Language/);

        await pressControl('Deutsch');

        await waitFor(async () => expect((await admin.getJson('/me')).user.locale).toBe('de'));
    });

    test('changes the language offline', async () => {
        const phone = await launchAtMore(await createAdmin(server));
        phone.setOnline(false);
        await pressControl(/^Language/);

        await pressControl('Deutsch');

        await expectText('Profil und Passwort');
    });

    test('sends a language that was chosen offline after a restart', async () => {
        const admin = await createAdmin(server);
        const phone = await launchAtMore(admin);
        phone.setOnline(false);
        await pressControl(/^Language/);
        await pressControl('Deutsch');
        await expectText('Profil und Passwort');

        await restartApp(phone);
        phone.setOnline(true);
        await phone.syncNow();

        expect((await admin.getJson('/me')).user.locale).toBe('de');
    });
});

describe('changing the password', () => {
    async function submitPasswordChange(currentPassword) {
        await pressControl('Profile and password');
        await pressControl('Change password');
        await fillField('Current password', currentPassword);
        await fillField('New password', NEW_PASSWORD);
        await pressControl('Save');
    }

    test('keeps this phone signed in, also after a restart', async () => {
        const phone = await launchAtMore(await createAdmin(server));

        await submitPasswordChange(TEST_PASSWORD);
        await expectText('Password changed');
        await restartApp(phone);
        await phone.syncNow();

        expect(phone.getWorkspace().syncStore.getState().lastError).toBeNull();
    });

    test('shows a wrong current password at its field', async () => {
        await launchAtMore(await createAdmin(server));

        await submitPasswordChange('a wrong password');

        await expectText('The password is not correct.');
    });
});

test('signs out another device', async () => {
    const tablet = await signInOnDevice(await createAdmin(server), 'Site tablet');
    await launchAtMore(tablet);
    await pressControl('Signed-in devices');
    await pressControl('Sign out Site tablet');

    await pressControl('Sign out now');

    await expectText('Device signed out');
    await expectNoText('Site tablet');
    await tablet.request('get', '/me').expect(401);
});

test('saves the organization name and a searched time zone', async () => {
    const admin = await createAdmin(server);
    await launchAtMore(admin);
    await pressControl(/^Organization/);
    await fillField('Company name', 'Hudson Builders');
    await pressControl('Time zone: Berlin');
    await fillField('Search by city', 'new york');
    await pressControl('New York', 'radio');

    await pressControl('Save');

    await expectText('Office admin · Hudson Builders');
    expect((await admin.getJson('/me')).organization.timeZone).toBe('America/New_York');
});

test('hides the office section from a lead', async () => {
    const { lead } = await createSite(server);

    await launchAtMore(lead);

    await expectText('Request data deletion');
    await expectNoText(/^(People|Organization|Deletion requests)$/);
});
