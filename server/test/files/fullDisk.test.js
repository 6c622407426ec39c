import { readdir } from 'node:fs/promises';
import { jest } from '@jest/globals';
import { createJpeg, createPhoto, createSite } from '../support/fixtures.js';
import { errorLogger, setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ logger: { ...errorLogger, error: () => {} } });

afterEach(() => jest.restoreAllMocks());

/** Lets one more object in, so that an image's original fits and its variants do not. */
function fillDisk() {
    const { mediaStore } = server.context;
    const { putObject } = mediaStore;
    const error = Object.assign(new Error('No space left on device'), { code: 'ENOSPC', syscall: 'write' });
    jest.spyOn(mediaStore, 'putObject').mockRejectedValue(error).mockImplementationOnce(putObject);
}

async function postPhoto(user) {
    return user.request('post', '/files').attach('file', await createJpeg(), 'Photo.jpg');
}

test('answers an upload with 500, which the phone retries', async () => {
    const { worker } = await createSite(server);
    fillDisk();

    expect((await postPhoto(worker)).status).toBe(500);
});

test('leaves exactly the acknowledged files in the store', async () => {
    const { worker, project } = await createSite(server);
    await createPhoto(worker, project);
    const listObjectNames = () => readdir(server.mediaDirectory, { recursive: true });
    const acknowledgedNames = await listObjectNames();
    fillDisk();

    await postPhoto(worker);

    expect(await listObjectNames()).toEqual(acknowledgedNames);
});
