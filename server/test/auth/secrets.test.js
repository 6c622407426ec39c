import { hashPassword, verifyPassword } from '../../src/features/auth/secrets.js';
import { TEST_PASSWORD } from '../support/apiUser.js';
import { createAdmin, createEmail } from '../support/fixtures.js';
import { setUpProductionServer } from '../support/processes.js';

describe('the database of a production server', () => {
    const server = setUpProductionServer();

    let secrets;
    let databaseText;

    beforeAll(async () => {
        const admin = await createAdmin(server);
        const { body } = await admin.request('post', '/users').send({ displayName: 'Nora New', email: createEmail() });
        secrets = {
            password: TEST_PASSWORD,
            accessToken: admin.accessToken,
            refreshToken: admin.refreshToken,
            signInCode: body.signInCode,
            normalizedSignInCode: body.signInCode.replaceAll('-', ''),
        };
        const { rows } = await server.context.pool.query(`SELECT schema_to_xml('public', true, false, '') AS text`);
        databaseText = rows[0].text;
    });

    test.each(['password', 'accessToken', 'refreshToken', 'signInCode', 'normalizedSignInCode'])(
        'holds no %s',
        (name) => {
            expect(databaseText).not.toContain(secrets[name]);
        },
    );

    test('holds the password as a scrypt hash of cost 32768', () => {
        expect(databaseText).toContain('<password_hash>scrypt$32768$');
    });
});

describe('a password hash', () => {
    test('is salted', async () => {
        expect(await hashPassword(TEST_PASSWORD, 16)).not.toBe(await hashPassword(TEST_PASSWORD, 16));
    });

    test('matches the password in either Unicode form', async () => {
        const passwordHash = await hashPassword('Gerüstbauer 1'.normalize('NFC'), 16);

        expect(await verifyPassword('Gerüstbauer 1'.normalize('NFD'), passwordHash)).toBe(true);
    });
});
