import { activateUser } from '../support/apiUser.js';
import { createTemporaryDatabase } from '../support/database.js';
import { createAdmin, createEmail, createUser } from '../support/fixtures.js';
import { runEntry } from '../support/processes.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function runCliCommand(name, options = {}, databaseUrl = server.databaseUrl) {
    const commandArguments = Object.entries(options).flatMap(([option, value]) => [`--${option}`, value]);
    return runEntry(`cli/${name}.js`, { DATABASE_URL: databaseUrl }, commandArguments);
}

function parseSignInCode({ stdout }) {
    return stdout.match(/Sign-in code: (\S+)\n$/)[1];
}

function buildFailure(message) {
    return { exitCode: 1, stdout: '', stderr: `${message}\n` };
}

test.each(['migrate', 'createOrganization', 'createSignInCode'])('%s requires DATABASE_URL', async (name) => {
    expect(await runCliCommand(name, {}, '')).toEqual(buildFailure('DATABASE_URL is not set'));
});

describe('migrate', () => {
    let database;

    beforeEach(async () => {
        database = await createTemporaryDatabase({ isMigrated: false });
    });

    afterEach(() => database.drop());

    test('applies the migrations once when two processes run it together', async () => {
        const results = await Promise.all([1, 2].map(() => runCliCommand('migrate', {}, database.url)));

        expect(results.map(({ stdout }) => stdout).sort()).toEqual([
            expect.stringMatching(/^Applied 0001_accounts, /),
            'The database is up to date.\n',
        ]);
    });

    test('is suggested by a command that finds an empty database', async () => {
        const { stderr } = await runCliCommand('createSignInCode', { identifier: 'ada' }, database.url);

        expect(stderr).toContain('Run: npm run migrate');
    });
});

describe('create-organization', () => {
    function runCreateOrganization(options) {
        return runCliCommand('createOrganization', {
            name: 'Müller Bau',
            'time-zone': 'Europe/Vienna',
            'admin-name': 'Ada Admin',
            'admin-email': createEmail(),
            ...options,
        });
    }

    test("prints the code that activates the organization's admin", async () => {
        const email = createEmail();

        const result = await runCreateOrganization({ 'admin-email': email });

        const admin = await activateUser(server, email, parseSignInCode(result));
        expect(await admin.getJson('/me')).toMatchObject({
            user: { displayName: 'Ada Admin', role: 'admin' },
            organization: { name: 'Müller Bau', timeZone: 'Europe/Vienna' },
        });
    });

    test.each([
        [{ name: '' }, 'The option --name is required'],
        [{ 'time-zone': 'Europe/Nowhere' }, 'Invalid timeZone: invalid_time_zone'],
        [{ 'admin-email': 'ada' }, 'Invalid adminEmail: invalid_email'],
        [{ color: 'red' }, "Unknown option '--color'"],
    ])('refuses %j', async (options, expectedMessage) => {
        expect(await runCreateOrganization(options)).toEqual(buildFailure(expectedMessage));
    });

    test('creates nothing when the email is taken', async () => {
        const { email } = await createAdmin(server);

        const result = await runCreateOrganization({ name: 'Second Bau', 'admin-email': email });

        const { rowCount } = await server.context.pool.query(`SELECT FROM organizations WHERE name = 'Second Bau'`);
        expect(result).toEqual(buildFailure('Invalid email: duplicate'));
        expect(rowCount).toBe(0);
    });
});

describe('create-sign-in-code', () => {
    test('prints a code that lets a locked-out admin set a new password', async () => {
        const admin = await createAdmin(server);

        const result = await runCliCommand('createSignInCode', { identifier: admin.email.toUpperCase() });

        expect((await activateUser(server, admin.email, parseSignInCode(result))).id).toBe(admin.id);
    });

    test('refuses a disabled user', async () => {
        const admin = await createAdmin(server);
        const { id, email } = await createUser(admin);
        await admin.updateRecord('users', id, { active: false });

        const result = await runCliCommand('createSignInCode', { identifier: email });

        expect(result).toEqual(buildFailure(`No active user has the identifier ${email}`));
    });

    test('requires an identifier', async () => {
        const result = await runCliCommand('createSignInCode');

        expect(result).toEqual(buildFailure('The option --identifier must be an email or a username'));
    });
});
