import { randomUUID } from 'node:crypto';
import { createJpeg } from '@chalkline/server/test/support/fixtures';
import { createDataUri } from '../support/testMedia';
import {
    advanceClock,
    buildDocumentWrite,
    createSiteWithPhone,
    reconnectPhone,
    restartPhone,
    saveDefect,
    saveWrites,
} from './support/actions';
import { buildErrorResponse, buildResponse, dropRequest, dropResponse, interceptRoute } from './support/faults';
import {
    countRequests,
    findRecord,
    listErrorCodes,
    listItems,
    listRecords,
    listServerFileNames,
} from './support/inspection';

test('delivers 60 offline defects with 120 photos in order, across two restarts and a cut connection', async () => {
    const { phone, project, lead } = await createSiteWithPhone();
    const titles = Array.from({ length: 60 }, (_, index) => `Defect ${index + 1}`);
    phone.setOnline(false);
    for (const title of titles) {
        await saveDefect(phone, project, { title, photoCount: 2 });
    }
    await restartPhone(phone);
    interceptRoute(phone, 'POST /files', (request) => {
        if (request.position < 50) {
            return request.send();
        }
        phone.setOnline(false);
        return dropResponse(request);
    });
    phone.setOnline(true);
    await phone.waitUntilIdle();
    expect((await lead.listRecords('/defects')).length).toBeLessThan(25);

    await restartPhone(phone);
    await reconnectPhone(phone);

    const defects = (await lead.listRecords('/defects')).sort((first, second) => first.number - second.number);
    expect(defects.map(({ number, title }) => [number, title])).toEqual(
        titles.map((title, index) => [index + 1, title]),
    );
    expect(new Set(defects.flatMap(({ photoIds }) => photoIds)).size).toBe(120);
    expect(await lead.listRecords('/file-items')).toHaveLength(120);
    expect(await listRecords(phone, 'defects')).toHaveLength(60);
    expect(listItems(phone)).toEqual([]);
});

test('uploads both photos of an offline defect after the app was killed', async () => {
    const { phone, project, lead } = await createSiteWithPhone();
    phone.setOnline(false);
    const { id, photos } = await saveDefect(phone, project, { photoCount: 2 });

    await restartPhone(phone);
    await reconnectPhone(phone);

    expect((await lead.getJson(`/defects/${id}`)).photoIds).toEqual(photos.map((photo) => photo.id));
});

test('resumes at photo 5 of 10 after the connection dropped there', async () => {
    const { phone, project, lead } = await createSiteWithPhone();
    interceptRoute(phone, 'POST /files', ({ position, send }) => (position === 5 ? dropRequest() : send()));
    await saveDefect(phone, project, { photoCount: 10 });
    expect(await lead.listRecords('/file-items')).toHaveLength(4);

    await advanceClock(phone, 5000);

    expect(countRequests(phone, 'POST /files')).toBe(11);
    expect((await lead.listRecords('/defects')).map(({ photoIds }) => photoIds.length)).toEqual([10]);
    expect(await lead.listRecords('/notifications')).toHaveLength(1);
});

test('numbers defects in the order of recording when the first photo arrives last', async () => {
    const { phone, project } = await createSiteWithPhone();
    phone.setOnline(false);
    const firstDefect = await saveDefect(phone, project);
    await saveDefect(phone, project);
    interceptRoute(phone, 'POST /files', ({ position, send }) => (position === 1 ? dropRequest() : send()));
    phone.setOnline(true);
    await phone.waitUntilIdle();

    await advanceClock(phone, 5000);

    expect(await findRecord(phone, 'defects', firstDefect.id)).toMatchObject({ number: 1, syncState: null });
});

test('sends later files while the server keeps failing on an earlier one', async () => {
    const { phone, project, lead } = await createSiteWithPhone();
    interceptRoute(phone, 'POST /files', ({ config, send }) =>
        config.data.getBuffer().includes('Concrete log') ? buildErrorResponse(500, 'internal') : send(),
    );
    await saveWrites(phone, [await buildDocumentWrite(phone, project)]);

    await saveDefect(phone, project);

    expect(await lead.listRecords('/defects')).toHaveLength(1);
    expect(listErrorCodes(phone)).toEqual([null]);
});

test('fails a refused upload at once, together with its defect', async () => {
    const { phone, project } = await createSiteWithPhone();
    interceptRoute(phone, 'POST /files', () => buildErrorResponse(413, 'too_large'));

    const { id } = await saveDefect(phone, project);

    expect(phone.listUnsentChanges()).toMatchObject([{ error: { code: 'too_large' }, mainItem: { docId: id } }]);
    expect(await findRecord(phone, 'defects', id)).toMatchObject({ syncState: 'failed' });
});

test('fails an upload whose file is gone', async () => {
    const { phone, project } = await createSiteWithPhone();
    phone.setOnline(false);
    await saveDefect(phone, project);
    phone.disk.clear();

    await reconnectPhone(phone);

    expect(listErrorCodes(phone)).toEqual(['file_missing']);
});

describe('a storage key that the server no longer knows', () => {
    const answerWithUnknownKey = () => buildResponse(201, JSON.stringify({ storageKey: randomUUID() }));

    test('is replaced by a second upload', async () => {
        const { phone, project, lead } = await createSiteWithPhone();
        interceptRoute(phone, 'POST /files', ({ position, send }) =>
            position === 1 ? answerWithUnknownKey() : send(),
        );

        await saveDefect(phone, project);

        expect(await lead.listRecords('/defects')).toHaveLength(1);
        expect(listItems(phone)).toEqual([]);
    });

    test('fails its item when the replacement is unknown too', async () => {
        const { phone, project } = await createSiteWithPhone();
        interceptRoute(phone, 'POST /files', answerWithUnknownKey);

        await saveDefect(phone, project);

        expect(countRequests(phone, 'POST /files')).toBe(2);
        expect(listErrorCodes(phone)).toEqual(['invalid_values']);
    });
});

describe('unsent media', () => {
    test.each(['чертёж', 'tar-gz', ''])('survives a restart with the extension "%s"', async (extension) => {
        const { phone, project, lead } = await createSiteWithPhone();
        phone.setOnline(false);
        await saveWrites(phone, [await buildDocumentWrite(phone, project, extension)]);

        await restartPhone(phone);
        await reconnectPhone(phone);

        expect(await listServerFileNames(lead)).toEqual([`Log.${extension}`]);
    });

    test('is deleted at the next start unless a draft holds it', async () => {
        const { phone } = await createSiteWithPhone();
        const { unsentMedia, drafts } = phone.getWorkspace();
        const uri = createDataUri(await createJpeg());
        const draftPhoto = await unsentMedia.importPhoto(uri);
        await unsentMedia.importPhoto(uri);
        await drafts.saveDraft('defect', { photos: [draftPhoto] });

        await restartPhone(phone);

        expect([...phone.disk.keys()]).toEqual([unsentMedia.getPath(draftPhoto.storageKey)]);
    });

    test('is kept while an Outbox item is unreadable', async () => {
        const { phone, worker } = await createSiteWithPhone();
        await phone.getWorkspace().unsentMedia.importPhoto(createDataUri(await createJpeg()));
        phone.keyValueStorage.entries.set(`outbox/${worker.id}/${randomUUID()}`, '{"op":"upl');

        await restartPhone(phone);

        expect(phone.disk.size).toBe(1);
    });

    test('still opens by its local key after the upload', async () => {
        const { phone, project } = await createSiteWithPhone();
        const { photos } = await saveDefect(phone, project);

        const path = await phone
            .getWorkspace()
            .mediaCache.loadPath({ storageKey: photos[0].storageKey, variant: 'original' });

        expect(phone.disk.get(path)).toHaveLength(photos[0].sizeBytes);
    });
});
