import { once } from 'node:events';
import { gzipSync } from 'node:zlib';
import { MAX_JSON_BYTES } from '@chalkline/domain/limits';
import { createAdmin } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const server = setUpTestServer();

let admin;

beforeEach(async () => {
    admin = await createAdmin(server);
});

const oversizedJson = JSON.stringify({ name: 'x'.repeat(MAX_JSON_BYTES) });

test('refuses a JSON body over 1 MB, and names the limit', async () => {
    const { body } = await admin.request('post', '/projects').type('json').send(oversizedJson).expect(413);

    expect(body.error).toMatchObject({ code: 'too_large', details: { maxBytes: MAX_JSON_BYTES } });
});

test('applies the JSON limit after decompression', async () => {
    const response = await fetch(`${server.url}/auth/login`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
        body: gzipSync(oversizedJson),
    });

    expect(response.status).toBe(413);
});

test.each(['{"name":', '"text"', 'null'])('answers 400 to the JSON body %s', async (text) => {
    await admin.request('post', '/projects').type('json').send(text).expect(400);
});

test.each([
    ['/projects/%E0%A4%A', 400],
    ['/projects/%00', 404],
    ['/projects?limit=1001', 400],
    ['/projects?cursor=nonsense', 400],
    ['/defects?projectId=a&projectId=b', 400],
    ['/defects?projectId=nonsense', 422],
    ['/users?role=%00', 422],
])('answers GET %s with %i', async (path, expectedStatus) => {
    await admin.request('get', path).expect(expectedStatus);
});

test('closes a socket that sends a frame over 64 kB', async () => {
    const { socket } = await openTestSocket(admin);

    socket.send('x'.repeat(64 * 1024 + 1));

    const [closeCode] = await once(socket, 'close');
    expect(closeCode).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
});

describe('while 500 writes of an organization are waiting', () => {
    let releaseWrites;

    beforeEach(() => {
        const blocker = new Promise((resolve) => {
            releaseWrites = resolve;
        });
        for (let index = 0; index <= 500; index += 1) {
            server.context.writeQueue.enqueueWrite(admin.orgId, () => blocker);
        }
    });

    afterEach(() => releaseWrites());

    test('asks its next write to retry', async () => {
        await admin.request('post', '/projects').send({ name: 'Hall 3' }).expect(429).expect('Retry-After', '5');
    });

    test('accepts the writes of another organization', async () => {
        const otherAdmin = await createAdmin(server);

        await otherAdmin.request('post', '/projects').send({ name: 'Hall 3' }).expect(201);
    });
});
