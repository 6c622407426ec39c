import { once } from 'node:events';
import tls from 'node:tls';
import { sendRequest } from '../support/apiUser.js';
import { createAdmin } from '../support/fixtures.js';
import { setUpProductionServer, startProductionServer } from '../support/processes.js';
import { openTestSocket } from '../support/testSocket.js';

const LEGACY_CIPHERS = 'DEFAULT@SECLEVEL=0';

// Node's own defaults are lowered, so that only the server's setting can refuse an old protocol.
const server = setUpProductionServer({
    variables: { NODE_OPTIONS: `--tls-min-v1.0 --tls-cipher-list=${LEGACY_CIPHERS}` },
});

async function negotiateProtocol(version) {
    const socket = tls.connect(server.port, '127.0.0.1', {
        ca: server.certificate,
        minVersion: version,
        maxVersion: version,
        ciphers: LEGACY_CIPHERS,
    });
    try {
        await once(socket, 'secureConnect');
        return socket.getProtocol();
    } finally {
        socket.destroy();
    }
}

test.each(['TLSv1.2', 'TLSv1.3'])('accepts %s', async (version) => {
    expect(await negotiateProtocol(version)).toBe(version);
});

test.each(['TLSv1', 'TLSv1.1'])('refuses %s', async (version) => {
    await expect(negotiateProtocol(version)).rejects.toMatchObject({ code: 'ERR_SSL_TLSV1_ALERT_PROTOCOL_VERSION' });
});

test('does not answer plain HTTP', async () => {
    const request = sendRequest({ url: `http://127.0.0.1:${server.port}` }, 'get', '/health');

    await expect(request).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test.each([
    ['/health', 200],
    ['/me', 401],
])('sends HSTS and forbids caching for %s', async (path, status) => {
    const { headers } = await sendRequest(server, 'get', path).expect(status);

    expect(headers).toMatchObject({
        'strict-transport-security': 'max-age=31536000; includeSubDomains',
        'cache-control': 'no-store',
    });
});

test('transfers a file over HTTPS', async () => {
    const admin = await createAdmin(server);
    const { storageKey } = await admin.uploadFile(Buffer.from('Delivery note'));

    const { body } = await admin.request('get', `/files/${storageKey}`).expect(200);

    expect(body.toString()).toBe('Delivery note');
});

test('delivers events over wss', async () => {
    const admin = await createAdmin(server);
    const connection = await openTestSocket(admin);

    await admin.createRecord('projects', { name: 'Hall 3' });

    expect(connection.socket.url).toMatch(/^wss:/);
    expect(await connection.waitForFrame('sync:changed')).toEqual({ type: 'sync:changed', data: {} });
});

describe('SIGTERM', () => {
    test('ends the process with status 0 while a socket is open', async () => {
        const ownServer = await startProductionServer();
        await openTestSocket(await createAdmin(ownServer));

        expect(await ownServer.stop()).toMatchObject({ exitCode: 0, stderr: '' });
    });
});
