import { readdir } from 'node:fs/promises';
import { deleteUnusedMedia } from '../../src/features/files/cleanup.js';
import { createJpeg, createPhoto, createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function runCleanupAtAge(storageKey, age) {
    await server.context.pool.query(
        'UPDATE media_objects SET created_at = now() - $2::interval WHERE storage_key = $1',
        [storageKey, age],
    );
    await deleteUnusedMedia(server.context);
}

async function countStoredObjects(storageKey) {
    const names = await readdir(server.mediaDirectory, { recursive: true });
    return names.filter((name) => name.includes(storageKey)).length;
}

test.each([
    ['6 days', 3],
    ['8 days', 0],
])('leaves an unattached photo of %s with %i objects', async (age, expectedCount) => {
    const { worker } = await createSite(server);
    const { storageKey } = await worker.uploadFile(await createJpeg());

    await runCleanupAtAge(storageKey, age);

    expect(await countStoredObjects(storageKey)).toBe(expectedCount);
});

test('keeps an attached photo at any age', async () => {
    const { worker, project } = await createSite(server);
    const { storageKey } = await createPhoto(worker, project);

    await runCleanupAtAge(storageKey, '5 years');

    expect(await countStoredObjects(storageKey)).toBe(3);
});

test('deletes the bytes of a deleted photo', async () => {
    const { worker, project } = await createSite(server);
    const { id, storageKey } = await createPhoto(worker, project);
    await worker.submitDelete('fileItems', id);

    await deleteUnusedMedia(server.context);

    expect(await countStoredObjects(storageKey)).toBe(0);
});

test('names a deleted upload to the phone that attaches it later', async () => {
    const { worker, project } = await createSite(server);
    const { storageKey } = await worker.uploadFile(await createJpeg());
    await runCleanupAtAge(storageKey, '8 days');

    const { error } = await worker.submitCreate('fileItems', {
        projectId: project.id,
        kind: 'photo',
        name: 'A.jpg',
        storageKey,
    });

    expect(error.details.unknownStorageKeys).toEqual([storageKey]);
});
