import { createDefect, createJpeg, createPhoto, createSite } from '@chalkline/server/test/support/fixtures.js';
import sharp from 'sharp';

export function testFiles(server) {
    let admin, lead, worker, project;

    beforeEach(async () => {
        ({ admin, lead, worker, project } = await createSite(server));
    });

    const downloadFile = (user, { storageKey }) => user.request('get', `/files/${storageKey}`);

    test('a download returns the uploaded bytes', async () => {
        const bytes = await createJpeg();

        const { body } = await downloadFile(worker, await worker.uploadFile(bytes));

        expect(bytes.equals(body)).toBe(true);
    });

    test('an image has a thumbnail', async () => {
        const media = await worker.uploadFile(await createJpeg({ width: 640, height: 480 }));

        const { body } = await downloadFile(worker, media).query({ variant: 'thumbnail' });

        expect(await sharp(body).metadata()).toMatchObject({ width: 320, height: 240 });
    });

    test('an unattached upload is invisible to others', async () => {
        expect((await downloadFile(admin, await worker.uploadFile(await createJpeg()))).status).toBe(404);
    });

    test('an attached upload is visible with its record', async () => {
        expect((await downloadFile(worker, await createPhoto(lead, project))).status).toBe(200);
    });

    test("a user cannot attach another user's upload", async () => {
        const { storageKey } = await lead.uploadFile(await createJpeg());

        const payload = { projectId: project.id, kind: 'photo', name: 'Wall.jpg', storageKey };
        const { error } = await worker.submitCreate('fileItems', payload);

        expect(error.details).toEqual({ fields: { storageKey: 'unknown_file' }, unknownStorageKeys: [storageKey] });
    });

    test("a worker cannot rename another user's file", async () => {
        const { id } = await createPhoto(lead, project);

        expect((await worker.submitUpdate('fileItems', id, { name: 'Wall.jpg' })).status).toBe(403);
    });

    test('a deleted file cannot be downloaded', async () => {
        const photo = await createPhoto(worker, project);

        await worker.submitDelete('fileItems', photo.id);

        expect((await downloadFile(worker, photo)).status).toBe(404);
    });

    test("a defect's photo cannot be deleted", async () => {
        const { photoIds } = await createDefect(lead, project);

        expect((await lead.submitDelete('fileItems', photoIds[0])).error.code).toBe('file_in_use');
    });

    test("deleting the cover photo clears the project's cover", async () => {
        const { id } = await createPhoto(admin, project);
        await admin.updateRecord('projects', project.id, { coverPhotoId: id });

        await admin.submitDelete('fileItems', id);

        expect((await admin.getJson(`/projects/${project.id}`)).coverPhotoId).toBeNull();
    });
}
