import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import https from 'node:https';
import { MAX_FILE_BYTES } from '@chalkline/domain/limits';
import { sendRequest } from '../support/apiUser.js';
import { createAdmin } from '../support/fixtures.js';
import { setUpProductionServer } from '../support/processes.js';
import { waitUntil } from '../support/waitUntil.js';

const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';
const MULTIPART_START = '--boundary\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n';
const MULTIPART_END = '\r\n--boundary--\r\n';

// A process of its own has a spool directory of its own.
const server = setUpProductionServer();

let user;

beforeEach(async () => {
    user = await createAdmin(server);
});

const postFile = () => user.request('post', '/files');
const logOut = () => sendRequest(server, 'post', '/auth/logout').send({ refreshToken: user.refreshToken }).expect(204);

/** Sends the first bytes of an upload, and leaves the request open. */
function startUpload(headers) {
    const request = https.request(`${server.url}/files`, {
        method: 'POST',
        ca: server.certificate,
        headers: { Authorization: `Bearer ${user.accessToken}`, 'Content-Type': MULTIPART_TYPE, ...headers },
    });
    request.write(`${MULTIPART_START}The first half`);
    return request;
}

async function readStatus(request) {
    const [response] = await once(request, 'response');
    request.destroy();
    return response.statusCode;
}

function waitForSpoolFile() {
    return waitUntil(async () => {
        const entries = await readdir(server.environment.TMPDIR, { recursive: true, withFileTypes: true });
        return entries.some((entry) => entry.isFile());
    });
}

async function expectNothingStored() {
    await waitUntil(async () => (await readdir(server.environment.TMPDIR)).length === 0);
    const { rows } = await server.context.pool.query('SELECT * FROM media_objects WHERE org_id = $1', [user.orgId]);
    const objectNames = await readdir(server.environment.MEDIA_DIRECTORY, { recursive: true });

    expect(rows).toEqual([]);
    expect(objectNames).not.toContainEqual(expect.stringContaining(`${user.orgId}/`));
}

test('accepts a file of exactly 50 MB', async () => {
    expect(await user.uploadFile(Buffer.alloc(MAX_FILE_BYTES))).toMatchObject({ sizeBytes: MAX_FILE_BYTES });
});

test('refuses a file that is one byte larger', async () => {
    const { body } = await postFile()
        .attach('file', Buffer.alloc(MAX_FILE_BYTES + 1), 'file')
        .expect(413);

    expect(body.error.details).toEqual({ maxBytes: MAX_FILE_BYTES });
    await expectNothingStored();
});

test('refuses a declared length over the limit before the body arrives', async () => {
    expect(await readStatus(startUpload({ 'Content-Length': 2 * MAX_FILE_BYTES }))).toBe(413);
});

test('refuses a chunked upload at the limit, without waiting for its end', async () => {
    const request = startUpload();

    request.write(Buffer.alloc(MAX_FILE_BYTES + 1024 ** 2));

    expect(await readStatus(request)).toBe(413);
    await expectNothingStored();
});

test('refuses an ended session before the body arrives', async () => {
    await logOut();

    expect(await readStatus(startUpload())).toBe(401);
});

test('keeps nothing of an upload whose connection drops', async () => {
    const request = startUpload();
    await waitForSpoolFile();

    await once(request.destroy(), 'error');

    await expectNothingStored();
});

test('keeps nothing of an upload whose session ends meanwhile', async () => {
    const request = startUpload();
    await waitForSpoolFile();

    await logOut();

    expect(await readStatus(request.end(MULTIPART_END))).toBe(401);
    await expectNothingStored();
});

test.each([
    ['no closing boundary', () => postFile().type(MULTIPART_TYPE).send(`${MULTIPART_START}The first half`)],
    ['no boundary parameter', () => postFile().type('multipart/form-data').send('text')],
    ['JSON', () => postFile().send({ file: 'text' })],
    ['another field name', () => postFile().attach('photo', Buffer.from('text'), 'file')],
    [
        'two files',
        () => postFile().attach('file', Buffer.from('1'), 'first').attach('file', Buffer.from('2'), 'second'),
    ],
])('answers 400 to a body with %s', async (_name, sendUpload) => {
    await sendUpload().expect(400);

    await expectNothingStored();
});

test('refuses an empty file', async () => {
    const { body } = await postFile().attach('file', Buffer.alloc(0), 'file').expect(422);

    expect(body.error.details.fields).toEqual({ file: 'empty_file' });
});

test.each(['Prüfbericht Straße #3 100%.pdf', 'План.pdf'])('accepts a file named %s', async (name) => {
    expect(await user.uploadFile(Buffer.from('%PDF-1.7\n'), name)).toMatchObject({ mimeType: 'application/pdf' });
});
