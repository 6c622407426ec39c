import { activateUser } from '@chalkline/server/test/support/apiUser';
import { createAdmin, createEmail, createSite, createUser } from '@chalkline/server/test/support/fixtures';
import { patchUser, postLogin } from '@chalkline/server/test/users/requests';
import { screen } from '@testing-library/react-native';
import { expectNoText, expectText, fillField, launchApp, openDeepLink, pressControl } from '../support/app';
import { server } from '../support/server';

const SIGN_IN_CODE = /[A-Z2-9]{4}-[A-Z2-9]{4}-[A-Z2-9]{4}$/m;

async function launchAtPath(user, path) {
    const phone = await launchApp(user);
    await openDeepLink(path);
    return phone;
}

async function submitNewUser(name, email) {
    await fillField('Name', name);
    await fillField('Email', email);
    await pressControl('Add and show code');
}

describe('the user list', () => {
    test('finds a user by personnel number', async () => {
        const { admin } = await createSite(server);
        await createUser(admin, { displayName: 'Marek Kowalski', personnelNumber: 'P-1021' });
        await launchApp(admin);
        await pressControl('More', 'tab');
        await pressControl(/^People/);
        await expectText('Willi Worker');

        await fillField('Name, email or number', 'p-1021');

        await expectNoText('Willi Worker');
        await expectText('Marek Kowalski');
    });

    test('filters for disabled users', async () => {
        const { admin, worker } = await createSite(server);
        await patchUser(admin, worker, { active: false }).expect(200);
        await launchAtPath(admin, 'users');
        await expectText('Lena Lead');

        await pressControl(/^Disabled$/);

        await expectNoText('Lena Lead');
        await expectText('Willi Worker');
    });
});

describe('creating a user', () => {
    test('shares a code that activates the account', async () => {
        const email = createEmail();
        const phone = await launchAtPath(await createAdmin(server), 'users/new');
        await submitNewUser('Marek Kowalski', email);

        await pressControl('Share code');

        const [{ text }] = phone.deviceState.getState().sharedItems;
        expect(text).toContain(email);
        expect(await activateUser(server, email, text.match(SIGN_IN_CODE)[0])).toMatchObject({
            displayName: 'Marek Kowalski',
            role: 'worker',
        });
    });

    test('starts the next user with empty fields and the same role', async () => {
        await launchAtPath(await createAdmin(server), 'users/new');
        await pressControl('Site lead', 'radio');
        await submitNewUser('Lena Brandt', createEmail());

        await pressControl('Add next person');

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
        expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
        expect(screen.getByRole('radio', { name: 'Site lead' })).toBeChecked();
    });

    test('the suggested username resolves a missing identifier', async () => {
        await launchAtPath(await createAdmin(server), 'users/new');
        await submitNewUser('Marek Kowalski', '');
        await expectText('Enter an email address or a username.');

        await pressControl('Use marek.kowalski');

        await expectNoText('Enter an email address or a username.');
        expect(screen.getByLabelText('Username')).toHaveDisplayValue('marek.kowalski');
    });

    test('shows a taken email at its field', async () => {
        const admin = await createAdmin(server);
        await launchAtPath(admin, 'users/new');

        await submitNewUser('Marek Kowalski', admin.email);

        await expectText('This is already in use.');
    });

    test('says that it needs a connection, and keeps the input', async () => {
        const phone = await launchAtPath(await createAdmin(server), 'users/new');
        phone.setOnline(false);

        await submitNewUser('Marek Kowalski', createEmail());

        await expectText(/^This needs a connection/);
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Marek Kowalski');
    });
});

describe('a user', () => {
    test('an edit leaves the fields alone that another admin changed meanwhile', async () => {
        const { admin, worker } = await createSite(server);
        await launchAtPath(admin, `users/${worker.id}`);
        await pressControl('Edit');
        await fillField('Personnel number', '1021');
        await patchUser(admin, worker, { displayName: 'Wilhelm Worker' }).expect(200);

        await pressControl('Save');

        await expectText('1021');
        expect(await admin.getJson(`/users/${worker.id}`)).toMatchObject({
            displayName: 'Wilhelm Worker',
            personnelNumber: '1021',
        });
    });

    test('is demoted after a warning about the projects they lead', async () => {
        const { admin, lead } = await createSite(server);
        await launchAtPath(admin, `users/${lead.id}`);
        await pressControl(/^Change role/);
        await pressControl(/^Worker/);
        await expectText(/^They lead 1 project/);

        await pressControl('Save role');

        await expectText('Worker · Test Bau');
    });

    test('cannot sign in once disabled', async () => {
        const { admin, worker } = await createSite(server);
        await launchAtPath(admin, `users/${worker.id}`);
        await pressControl('Disable account');

        await pressControl('Disable');

        await expectText('Enable account');
        await postLogin(worker).expect(403);
    });

    test('is added to a project, which keeps its other members', async () => {
        const { admin, project } = await createSite(server);
        const colleague = await createUser(admin);
        const phone = await launchAtPath(admin, `users/${colleague.id}`);

        await pressControl('Add to a project');
        await pressControl(/^Hall 3/);
        await expectText('Added to Hall 3');
        await phone.syncNow();

        const { memberIds } = await admin.getJson(`/projects/${project.id}`);
        expect(new Set(memberIds)).toEqual(new Set([...project.memberIds, colleague.id]));
    });

    test('gets a new sign-in code', async () => {
        const { admin, worker } = await createSite(server);
        await launchAtPath(admin, `users/${worker.id}`);

        await pressControl('New sign-in code');

        const [signInCode] = (await screen.findByText(SIGN_IN_CODE)).children;
        expect(await activateUser(server, worker.email, signInCode)).toMatchObject({ id: worker.id });
    });

    test('receives the shared code in their own language', async () => {
        const { admin, worker } = await createSite(server);
        await worker.request('patch', '/me').send({ locale: 'de' }).expect(200);
        const phone = await launchAtPath(admin, `users/${worker.id}`);
        await pressControl('New sign-in code');

        await pressControl('Share code');

        expect(phone.deviceState.getState().sharedItems[0].text).toMatch(/^Hallo Willi Worker/);
    });

    test('who is the last admin cannot be disabled', async () => {
        const admin = await createAdmin(server);

        await launchAtPath(admin, `users/${admin.id}`);

        await expectText(/^The only office admin/);
        await expectNoText('Disable account');
    });
});

test.each(['users', 'users/new', 'users/:id', 'users/:id/edit', 'organization'])(
    '%s shows "Not found" to a lead',
    async (path) => {
        const { lead, worker } = await createSite(server);

        await launchAtPath(lead, path.replace(':id', worker.id));

        await expectText('Not found');
    },
);
