import { createPhoto } from '@chalkline/server/test/support/fixtures';
import { buildDocumentWrite, createSiteWithPhone, reconnectPhone, restartPhone, saveWrites } from './support/actions';
import { createDeferred, dropResponse, interceptRoute } from './support/faults';

function removeWorker({ admin, project, worker }) {
    return admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });
}

async function createSiteWithCachedPhoto() {
    const site = await createSiteWithPhone();
    const photo = await createPhoto(site.lead, site.project);
    await site.phone.syncNow();
    return { ...site, photo };
}

/** Kills the app in its next call of `files[method]`, which `completeCall` can still carry out. */
function killDuringFileCall(phone, method, completeCall = () => {}) {
    return new Promise((resolve) => {
        jest.spyOn(phone.files, method).mockImplementationOnce(async (...parameters) => {
            const result = await completeCall(...parameters);
            phone.kill();
            resolve();
            return result;
        });
    });
}

describe('removal from a project deletes', () => {
    test('a thumbnail that arrived just before the app was killed', async () => {
        const site = await createSiteWithPhone();
        const { phone } = site;
        await createPhoto(site.lead, site.project);
        const appKilled = killDuringFileCall(phone, 'downloadFile', phone.files.downloadFile);
        phone.syncNow();
        await appKilled;
        phone.setOnline(false);
        await restartPhone(phone);
        await removeWorker(site);

        await reconnectPhone(phone);

        expect(phone.disk.size).toBe(0);
    });

    test('an upload that moved into the cache just before the app was killed', async () => {
        const site = await createSiteWithPhone();
        const { phone } = site;
        const appKilled = killDuringFileCall(phone, 'moveFile', phone.files.moveFile);
        await phone.getWorkspace().saveWrites([await buildDocumentWrite(phone, site.project)]);
        await appKilled;
        await removeWorker(site);

        await restartPhone(phone);

        expect(phone.disk.size).toBe(0);
    });

    test('the files of an interrupted eviction at the next start, even offline', async () => {
        const site = await createSiteWithCachedPhoto();
        const { phone } = site;
        await removeWorker(site);
        const appKilled = killDuringFileCall(phone, 'deleteFile');
        phone.syncNow();
        await appKilled;
        phone.setOnline(false);

        await restartPhone(phone);

        expect(phone.disk.size).toBe(0);
    });

    test('a file whose download ends after the removal', async () => {
        const site = await createSiteWithCachedPhoto();
        const { phone, photo } = site;
        const { mediaCache, sync } = phone.getWorkspace();
        const responseReceived = createDeferred();
        const removalPulled = createDeferred();
        interceptRoute(phone, `GET /files/${photo.storageKey}`, async ({ send }) => {
            const response = await send();
            responseReceived.resolve();
            await removalPulled.promise;
            return response;
        });
        const download = mediaCache.loadPath({ storageKey: photo.storageKey, variant: 'original' });
        await responseReceived.promise;
        await removeWorker(site);
        await sync.syncNow();

        removalPulled.resolve();
        await download;
        await phone.waitUntilIdle();

        expect(phone.disk.size).toBe(0);
    });

    test('an upload whose acknowledgement arrives after the removal', async () => {
        const site = await createSiteWithPhone();
        const { phone } = site;
        interceptRoute(phone, 'POST /outbox', dropResponse);
        await saveWrites(phone, [await buildDocumentWrite(phone, site.project)]);
        await removeWorker(site);
        await phone.syncNow();
        phone.network.interceptor = null;

        await phone.syncNow();

        expect(phone.disk.size).toBe(0);
    });
});
