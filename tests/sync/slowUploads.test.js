import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { advanceClock, buildDocumentWrite, buildNoteWrite, createSiteWithPhone } from './support/actions';
import { createDeferred, interceptRoute, stallRequest } from './support/faults';
import { listItems, listServerFileNames } from './support/inspection';

/** Starts a document upload that never ends by itself, and returns its axios config. */
async function startStalledUpload(phone, project) {
    const started = createDeferred();
    interceptRoute(phone, 'POST /files', (request) => {
        started.resolve(request.config);
        return stallRequest(request);
    });
    await phone.getWorkspace().saveWrites([await buildDocumentWrite(phone, project)]);
    return started.promise;
}

test('sends a small write while a document is still uploading', async () => {
    const { phone, project, lead } = await createSiteWithPhone();
    await startStalledUpload(phone, project);

    await phone.getWorkspace().saveWrites([buildNoteWrite(project, { name: 'Note' })]);
    await waitUntil(() => phone.listUnsentChanges().length === 1);

    expect(await listServerFileNames(lead)).toEqual(['Note']);
});

test('lets an upload run for 400 s while it makes progress', async () => {
    const { phone, project } = await createSiteWithPhone();
    const config = await startStalledUpload(phone, project);

    for (let step = 1; step <= 40; step++) {
        phone.clock.advance(10_000);
        config.onUploadProgress({ progress: step / 80 });
    }

    expect(config.signal.aborted).toBe(false);
    expect(phone.getWorkspace().syncStore.getState().activeUpload.fraction).toBe(0.5);
});

test('aborts an upload after 15 s without progress, and keeps it queued', async () => {
    const { phone, project } = await createSiteWithPhone();
    await startStalledUpload(phone, project);

    await advanceClock(phone, 15_000);

    expect(listItems(phone)[0]).toMatchObject({ op: 'upload', state: 'waiting', attempts: 1 });
});

test('waits 60 s for the response after the last byte', async () => {
    const { phone, project } = await createSiteWithPhone();
    const config = await startStalledUpload(phone, project);
    config.onUploadProgress({ progress: 1 });

    phone.clock.advance(59_999);
    expect(config.signal.aborted).toBe(false);
    phone.clock.advance(1);
    expect(config.signal.aborted).toBe(true);
});

test('restarts the timeout when the app resumes from a suspension', async () => {
    const { phone, project } = await createSiteWithPhone();
    const config = await startStalledUpload(phone, project);

    phone.clock.advance(300_000);
    expect(config.signal.aborted).toBe(false);
    phone.clock.advance(15_000);
    expect(config.signal.aborted).toBe(true);
});
