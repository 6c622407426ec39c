import { createJpeg, createPhoto } from '@chalkline/server/test/support/fixtures';
import sharp from 'sharp';
import { advanceClock, createSiteWithPhone, saveDefect } from './support/actions';
import { buildErrorResponse, dropRequest, interceptRoute } from './support/faults';
import { countRequests, findRecord } from './support/inspection';

async function isCached(phone, { storageKey }, variant) {
    return phone.disk.has(await phone.getWorkspace().mediaCache.findLocalPath({ storageKey, variant }));
}

function loadOriginal(phone, { storageKey }) {
    return phone.getWorkspace().mediaCache.loadPath({ storageKey, variant: 'original' });
}

async function createSiteWithNewPhoto() {
    const site = await createSiteWithPhone();
    const photo = await createPhoto(site.lead, site.project);
    return { ...site, photo, route: `GET /files/${photo.storageKey}` };
}

test('downloads the thumbnail of a photo unasked, but not its original', async () => {
    const { phone, photo } = await createSiteWithNewPhoto();

    await phone.syncNow();

    expect(await isCached(phone, photo, 'thumbnail')).toBe(true);
    expect(await isCached(phone, photo, 'original')).toBe(false);
});

test('downloads a plan at full size unasked', async () => {
    const { phone, lead, project } = await createSiteWithPhone();
    const { body: plan } = await lead
        .request('post', `/projects/${project.id}/plans`)
        .field('name', 'Basement')
        .attach('file', await createJpeg({ width: 1200, height: 900 }), 'plan.jpg')
        .expect(201);

    await phone.syncNow();
    phone.setOnline(false);

    const bytes = phone.disk.get(await loadOriginal(phone, plan));
    expect(await sharp(Buffer.from(bytes)).metadata()).toMatchObject({ width: plan.width, height: plan.height });
});

test('keeps its own photo after the upload', async () => {
    const { phone, project } = await createSiteWithPhone();

    const { photos } = await saveDefect(phone, project);

    expect(await isCached(phone, await findRecord(phone, 'fileItems', photos[0].id), 'original')).toBe(true);
});

test('repeats a dropped download by timer', async () => {
    const { phone, photo, route } = await createSiteWithNewPhoto();
    interceptRoute(phone, route, ({ position, send }) => (position === 1 ? dropRequest() : send()));
    await phone.syncNow();

    await advanceClock(phone, 5000);

    expect(await isCached(phone, photo, 'thumbnail')).toBe(true);
});

test('refreshes the token when a download answers 401', async () => {
    const { phone, photo, route } = await createSiteWithNewPhoto();
    interceptRoute(phone, route, ({ position, send }) =>
        position === 1 ? buildErrorResponse(401, 'invalid_token') : send(),
    );

    await phone.syncNow();

    expect(countRequests(phone, 'POST /auth/refresh')).toBe(1);
    expect(await isCached(phone, photo, 'thumbnail')).toBe(true);
});

test('does not repeat a download that answered 404', async () => {
    const { phone, route } = await createSiteWithNewPhoto();
    interceptRoute(phone, route, () => buildErrorResponse(404, 'not_found'));
    await phone.syncNow();

    await advanceClock(phone, 600_000);
    await phone.syncNow();

    expect(countRequests(phone, route)).toBe(1);
    expect(phone.disk.size).toBe(0);
});

test('repeats a download that answered 404 while its user was out of the project', async () => {
    const { phone, photo, route, admin, worker, project } = await createSiteWithNewPhoto();
    interceptRoute(phone, route, async ({ send }) => {
        await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });
        return send();
    });
    await phone.syncNow();
    phone.network.interceptor = null;
    await admin.updateRecord('projects', project.id, { addMemberIds: [worker.id] });

    await phone.syncNow();

    expect(await isCached(phone, photo, 'thumbnail')).toBe(true);
});

test('shares one download between concurrent readers', async () => {
    const { phone, photo, route } = await createSiteWithNewPhoto();

    await Promise.all([loadOriginal(phone, photo), loadOriginal(phone, photo)]);

    expect(countRequests(phone, route)).toBe(1);
});

test('downloads a cached file again when it is missing from the disk', async () => {
    const { phone, photo } = await createSiteWithNewPhoto();
    phone.disk.delete(await loadOriginal(phone, photo));

    expect(phone.disk.has(await loadOriginal(phone, photo))).toBe(true);
});

test('deletes the cached files of a deleted photo', async () => {
    const { phone, photo, lead } = await createSiteWithNewPhoto();
    await phone.syncNow();
    await loadOriginal(phone, photo);
    await lead.submitDelete('fileItems', photo.id);

    await phone.syncNow();

    expect(phone.disk.size).toBe(0);
});

test('evicts the least recently used original beyond 500 MB, and keeps its thumbnail', async () => {
    const { phone, lead, project } = await createSiteWithPhone();
    const photos = [
        await createPhoto(lead, project),
        await createPhoto(lead, project),
        await createPhoto(lead, project),
    ];
    jest.spyOn(phone.files, 'getSize').mockImplementation(async (path) =>
        phone.disk.has(path) ? 200 * 1024 ** 2 : null,
    );
    await phone.syncNow();
    for (const index of [0, 1, 2, 0]) {
        await loadOriginal(phone, photos[index]);
        phone.clock.advance(1000);
    }

    await phone.syncNow();

    expect(await Promise.all(photos.map((photo) => isCached(phone, photo, 'original')))).toEqual([true, false, true]);
    expect(await isCached(phone, photos[1], 'thumbnail')).toBe(true);
});
