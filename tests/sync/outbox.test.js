import { randomUUID } from 'node:crypto';
import {
    buildCreateWrite,
    buildNoteWrite,
    createSiteWithPhone,
    reconnectPhone,
    restartPhone,
    saveDefect,
    saveNote,
    saveWrites,
} from './support/actions';
import { createDeferred, interceptRoute } from './support/faults';
import {
    findRecord,
    getSessionStatus,
    listErrorCodes,
    listItems,
    listRecords,
    listServerFileNames,
} from './support/inspection';

const storageError = new Error('The storage failed');

test('shows a saved record as pending until the server has it', async () => {
    const { phone, project } = await createSiteWithPhone();
    phone.setOnline(false);
    const { id } = await saveDefect(phone, project);
    expect(await findRecord(phone, 'defects', id)).toMatchObject({ number: null, syncState: 'pending' });

    await reconnectPhone(phone);

    expect(await findRecord(phone, 'defects', id)).toMatchObject({ number: 1, syncState: null });
});

test('queues one item when Save is tapped twice', async () => {
    const { phone, project } = await createSiteWithPhone();
    phone.setOnline(false);
    const write = buildNoteWrite(project);

    await Promise.all([saveWrites(phone, [write]), saveWrites(phone, [write])]);

    expect(listItems(phone)).toHaveLength(1);
});

test('does not rebuild earlier unsent changes on a save', async () => {
    const { phone, project } = await createSiteWithPhone();
    phone.setOnline(false);
    await saveNote(phone, project);
    const [firstChange] = phone.listUnsentChanges();

    await saveNote(phone, project);

    expect(phone.listUnsentChanges()).toHaveLength(2);
    expect(phone.listUnsentChanges()[0]).toBe(firstChange);
});

test('cuts 500 items into batches by size, and delivers all but an invalid and a forbidden one', async () => {
    const { phone, project, lead } = await createSiteWithPhone();
    const writes = Array.from({ length: 500 }, (_, index) =>
        buildNoteWrite(project, { noteText: index < 60 ? 'ü'.repeat(15_000) : 'Checked' }),
    );
    writes[100] = buildNoteWrite(project, { noteText: 'a\u0000b' });
    writes[200] = buildCreateWrite('projects', { name: 'Own project' });
    const bodySizes = [];
    interceptRoute(phone, 'POST /outbox', ({ config, send }) => {
        bodySizes.push(Buffer.byteLength(config.data));
        return send();
    });

    await saveWrites(phone, writes);

    expect(listItems(phone).map(({ lastError }) => lastError.code)).toEqual(['invalid_values', 'forbidden']);
    expect(await lead.listRecords('/file-items')).toHaveLength(498);
    expect(Math.max(...bodySizes)).toBeLessThan(101_000);
});

test('fails an item above the body limit, and sends the next', async () => {
    const { phone, project, lead } = await createSiteWithPhone();

    await saveWrites(phone, [
        buildNoteWrite(project, { noteText: 'a'.repeat(1024 ** 2) }),
        buildNoteWrite(project, { name: 'Next' }),
    ]);

    expect(listErrorCodes(phone)).toEqual(['too_large']);
    expect(await listServerFileNames(lead)).toEqual(['Next']);
});

test('creates no duplicate when the app is killed before it removes an acknowledged item', async () => {
    const { phone, project, lead } = await createSiteWithPhone();
    const removalStarted = createDeferred();
    jest.spyOn(phone.keyValueStorage, 'multiRemove').mockImplementationOnce(() => new Promise(removalStarted.resolve));
    await phone.getWorkspace().saveWrites([buildNoteWrite(project, { name: 'Note' })]);
    await removalStarted.promise;

    await restartPhone(phone);

    expect(await listServerFileNames(lead)).toEqual(['Note']);
    expect(listItems(phone)).toEqual([]);
});

describe('an item that cannot be parsed', () => {
    async function restartWithCorruptItem() {
        const site = await createSiteWithPhone();
        const key = `outbox/${site.worker.id}/${randomUUID()}`;
        site.phone.keyValueStorage.entries.set(key, '{"op":"cre');
        await restartPhone(site.phone);
        return { ...site, key };
    }

    test('is kept and shown as failed, also after Retry', async () => {
        const { phone, key } = await restartWithCorruptItem();

        await phone.getWorkspace().retryChanges(phone.listUnsentChanges());

        expect(listErrorCodes(phone)).toEqual(['unreadable']);
        expect(phone.keyValueStorage.entries.get(key)).toBe('{"op":"cre');
    });

    test('blocks nothing', async () => {
        const { phone, project, lead } = await restartWithCorruptItem();

        await saveNote(phone, project, { name: 'Note' });

        expect(await listServerFileNames(lead)).toEqual(['Note']);
    });

    test('can be discarded', async () => {
        const { phone, key } = await restartWithCorruptItem();

        await phone.getWorkspace().discardChange(phone.listUnsentChanges()[0]);

        expect(phone.keyValueStorage.entries.has(key)).toBe(false);
    });
});

describe('failing storage', () => {
    test.each([
        ['the Outbox', (phone) => jest.spyOn(phone.keyValueStorage, 'multiSet')],
        ['the database', (phone) => jest.spyOn(phone.getWorkspace().records, 'savePendingStates')],
    ])('rejects the save and shows nothing when %s cannot be written', async (_name, spyOnWrite) => {
        const { phone, project } = await createSiteWithPhone();
        spyOnWrite(phone).mockRejectedValueOnce(storageError);

        await expect(saveNote(phone, project)).rejects.toBe(storageError);

        expect(listItems(phone)).toEqual([]);
        expect(await listRecords(phone, 'fileItems')).toEqual([]);
    });

    test('leaves no part of a partly written action behind', async () => {
        const { phone, project } = await createSiteWithPhone();
        phone.setOnline(false);
        jest.spyOn(phone.keyValueStorage, 'multiSet').mockImplementationOnce(async (pairs) => {
            phone.keyValueStorage.entries.set(...pairs.at(-1));
            throw storageError;
        });
        await expect(saveDefect(phone, project)).rejects.toBe(storageError);

        await restartPhone(phone);

        expect(listItems(phone)).toEqual([]);
    });

    test('does not take a failed read for an empty Outbox', async () => {
        const { phone, project, lead } = await createSiteWithPhone();
        phone.setOnline(false);
        await saveDefect(phone, project);
        jest.spyOn(phone.keyValueStorage, 'multiGet').mockRejectedValueOnce(storageError);
        await restartPhone(phone);
        expect(getSessionStatus(phone)).toBe('failed');
        expect(phone.takeReportedErrors()).toEqual([storageError]);

        await phone.runtime.start();
        await reconnectPhone(phone);

        expect(await lead.listRecords('/defects')).toHaveLength(1);
    });
});
