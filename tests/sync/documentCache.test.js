import { buildDocumentWrite, createSiteWithPhone, saveWrites } from './support/actions';
import { buildErrorResponse, interceptRoute } from './support/faults';

test('a full cache evicts a sent document and keeps an unsent one', async () => {
    const { phone, project } = await createSiteWithPhone();
    const sentWrite = await buildDocumentWrite(phone, project);
    const unsentWrite = await buildDocumentWrite(phone, project);
    jest.spyOn(phone.files, 'getSize').mockImplementation(async (path) =>
        phone.disk.has(path) ? 501 * 1024 ** 2 : null,
    );
    await saveWrites(phone, [sentWrite]);
    interceptRoute(phone, 'POST /files', () => buildErrorResponse(403, 'forbidden'));
    await saveWrites(phone, [unsentWrite]);

    await phone.syncNow();

    expect([...phone.disk.keys()]).toEqual([phone.getWorkspace().unsentMedia.getPath(unsentWrite.payload.storageKey)]);
});

test('a reader that joins a running download receives its progress', async () => {
    const { phone, worker } = await createSiteWithPhone();
    const { storageKey } = await worker.uploadFile(Buffer.from('Concrete log'));
    const loadPath = (onProgress) =>
        phone.getWorkspace().mediaCache.loadPath({ storageKey, variant: 'original', onProgress });
    const onProgress = jest.fn();

    await Promise.all([loadPath(), loadPath(onProgress)]);

    expect(onProgress).toHaveBeenLastCalledWith(1);
});
