import { sendRequest } from '../support/apiUser.js';
import { createAdmin, createEmail } from '../support/fixtures.js';
import { setUpProductionServer } from '../support/processes.js';
import { openTestSocket } from '../support/testSocket.js';

// The test client connects from 127.0.0.1 and sends the header that a TLS proxy adds.
function setUpServerBehindProxy(proxyAddresses) {
    return setUpProductionServer({
        variables: { TLS_CERT_FILE: '', TLS_KEY_FILE: '', TRUST_PROXY: proxyAddresses },
        headers: { 'X-Forwarded-Proto': 'https' },
    });
}

describe('from the declared proxy', () => {
    const server = setUpServerBehindProxy('192.0.2.0/24, 127.0.0.1');

    test('serves a request that arrived as HTTPS, with HSTS', async () => {
        await sendRequest(server, 'get', '/health')
            .expect(200)
            .expect('Strict-Transport-Security', /max-age=31536000/);
    });

    test('serves a socket that arrived as HTTPS', async () => {
        const { socket } = await openTestSocket(await createAdmin(server));

        expect(socket.readyState).toBe(socket.OPEN);
    });

    describe.each([{}, { 'X-Forwarded-Proto': 'http' }, { 'X-Forwarded-Proto': 'https, http' }])(
        'with %j',
        (headers) => {
            test('refuses a request', async () => {
                const { body } = await sendRequest({ ...server, headers }, 'get', '/health').expect(403);

                expect(body.error.code).toBe('https_required');
            });

            test('refuses a socket', async () => {
                await expect(openTestSocket({ server: { ...server, headers } })).rejects.toThrow('403');
            });
        },
    );

    describe('after 100 failed sign-ins from one forwarded address', () => {
        function failSignIn(forwardedFor) {
            return sendRequest(server, 'post', '/auth/login')
                .set('X-Forwarded-For', forwardedFor)
                .send({ identifier: createEmail(), password: 'wrong password' });
        }

        beforeAll(async () => {
            for (let index = 0; index < 100; index += 1) {
                await failSignIn('198.51.100.1').expect(403);
            }
        });

        test('limits that address', async () => {
            await failSignIn('198.51.100.1').expect(429);
        });

        test('does not limit another address', async () => {
            await failSignIn('198.51.100.2').expect(403);
        });

        test('ignores an address that the client added itself', async () => {
            await failSignIn('198.51.100.3, 198.51.100.1').expect(429);
        });
    });
});

describe('from any other address', () => {
    const server = setUpServerBehindProxy('192.0.2.1');

    test('refuses a request that claims HTTPS', async () => {
        await sendRequest(server, 'get', '/health').expect(403);
    });

    test('refuses a socket that claims HTTPS', async () => {
        await expect(openTestSocket({ server })).rejects.toThrow('403');
    });
});
