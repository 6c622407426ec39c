import { once } from 'node:events';
import net from 'node:net';
import { readServerConfig } from '../../src/config.js';
import { buildDatabaseUrl, createTemporaryDatabase } from '../support/database.js';
import { createCertificate, createDeployment, runEntry } from '../support/processes.js';

let deployment;

beforeAll(async () => {
    deployment = await createDeployment();
});

afterAll(() => deployment.remove());

describe('readServerConfig', () => {
    test.each([
        [{ DATABASE_URL: '' }, 'DATABASE_URL is not set'],
        [{ DATABASE_URL: 'chalkline' }, 'DATABASE_URL must be a postgres:// URL'],
        [{ JWT_SECRET: 'x'.repeat(31) }, 'JWT_SECRET must have 32 or more characters'],
        [{ MEDIA_DIRECTORY: '' }, 'MEDIA_DIRECTORY'],
        [{ PORT: 'https' }, 'PORT must be a port number'],
        [{ PORT: '65536' }, 'PORT must be a port number'],
        [{ TLS_KEY_FILE: '' }, 'TLS_KEY_FILE is not set, but TLS_CERT_FILE is'],
        [{ TLS_CERT_FILE: '' }, 'TLS_CERT_FILE is not set, but TLS_KEY_FILE is'],
    ])('refuses %j', (variables, expectedMessage) => {
        expect(() => readServerConfig({ ...deployment.environment, ...variables })).toThrow(expectedMessage);
    });
});

describe('the production entry', () => {
    async function expectStartFailure(variables, expectedPattern) {
        const result = await runEntry('index.js', { ...deployment.environment, ...variables });

        expect(result).toEqual({ exitCode: 1, stdout: '', stderr: expect.stringMatching(expectedPattern) });
    }

    test('names every missing variable, without a stack', async () => {
        await expectStartFailure(
            { DATABASE_URL: '', JWT_SECRET: '' },
            /^DATABASE_URL is not set\nJWT_SECRET is not set\n$/,
        );
    });

    test('does not start without TLS or a declared proxy', async () => {
        await expectStartFailure({ TLS_CERT_FILE: '', TLS_KEY_FILE: '' }, /^TLS_CERT_FILE .* unless TRUST_PROXY/);
    });

    test.each([
        ['TLS_CERT_FILE', 'missing.crt'],
        ['TLS_KEY_FILE', 'missing.key'],
        ['TRUST_PROXY', 'true'],
    ])('refuses %s=%s', async (name, value) => {
        await expectStartFailure({ [name]: value }, `^${name} is invalid`);
    });

    test("refuses another certificate's key", async () => {
        const { TLS_KEY_FILE } = createCertificate(deployment.directory, 'other');

        await expectStartFailure({ TLS_KEY_FILE }, /^TLS_KEY_FILE is invalid: the key does not belong/);
    });

    test('refuses a file as the media directory', async () => {
        await expectStartFailure(
            { MEDIA_DIRECTORY: deployment.environment.TLS_CERT_FILE },
            /^MEDIA_DIRECTORY is invalid/,
        );
    });

    test('refuses a database that does not exist', async () => {
        await expectStartFailure(
            { DATABASE_URL: buildDatabaseUrl('chalkline_missing') },
            /^DATABASE_URL names no reach/,
        );
    });

    test('refuses a database with pending migrations', async () => {
        const database = await createTemporaryDatabase({ isMigrated: false });

        await expectStartFailure({ DATABASE_URL: database.url }, /Run: npm run migrate/).finally(database.drop);
    });

    test('refuses a port that is in use', async () => {
        const listener = net.createServer().listen(0, '127.0.0.1');
        await once(listener, 'listening');

        await expectStartFailure({ PORT: listener.address().port }, /^HOST and PORT/).finally(() => listener.close());
    });
});
