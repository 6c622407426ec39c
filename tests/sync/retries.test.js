import {
    advanceClock,
    createSiteWithPhone,
    reconnectPhone,
    restartPhone,
    saveDefect,
    saveNote,
} from './support/actions';
import {
    buildErrorResponse,
    buildResponse,
    dropResponse,
    interceptRoute,
    makeServerUnreachable,
} from './support/faults';
import { countRequests, findRecord, listErrorCodes, listItems, listServerFileNames } from './support/inspection';

const MAX_BACKOFF_MS = 600_000;

async function runRetries(phone, count) {
    for (let retry = 0; retry < count; retry++) {
        await advanceClock(phone, MAX_BACKOFF_MS);
    }
}

async function saveNoteWithoutServer() {
    const site = await createSiteWithPhone();
    makeServerUnreachable(site.phone);
    return { ...site, noteId: await saveNote(site.phone, site.project, { name: 'Note' }) };
}

test('retries after 5 s, 30 s, 2 min, and then every 10 min', async () => {
    const { phone } = await saveNoteWithoutServer();

    for (const [index, delayMs] of [5000, 30_000, 120_000, 600_000, 600_000].entries()) {
        await advanceClock(phone, delayMs - 1);
        expect(listItems(phone)[0].attempts).toBe(index + 1);
        await advanceClock(phone, 1);
        expect(listItems(phone)[0].attempts).toBe(index + 2);
    }
});

test('marks an item failed at its 10th attempt, and keeps it readable', async () => {
    const { phone, noteId } = await saveNoteWithoutServer();
    await runRetries(phone, 8);
    expect(listErrorCodes(phone)).toEqual([null]);

    await runRetries(phone, 1);

    expect(listErrorCodes(phone)).toEqual(['network']);
    expect(await findRecord(phone, 'fileItems', noteId)).toMatchObject({ name: 'Note', syncState: 'failed' });
});

test('requeues a failed item on the next contact', async () => {
    const { phone, lead } = await saveNoteWithoutServer();
    await runRetries(phone, 9);

    phone.network.interceptor = null;
    await runRetries(phone, 1);

    expect(await listServerFileNames(lead)).toEqual(['Note']);
});

test('requeues a failed upload on the first contact after a restart', async () => {
    const { phone, project, lead } = await createSiteWithPhone();
    makeServerUnreachable(phone);
    await saveDefect(phone, project);
    await runRetries(phone, 9);
    expect(listErrorCodes(phone)).toEqual(['network']);

    phone.network.interceptor = null;
    await restartPhone(phone);

    expect(await lead.listRecords('/defects')).toHaveLength(1);
});

test('gives a failed item 10 new attempts on Retry', async () => {
    const { phone } = await saveNoteWithoutServer();
    await runRetries(phone, 9);

    await phone.getWorkspace().retryChanges(phone.listUnsentChanges());
    await phone.waitUntilIdle();

    expect(listItems(phone)).toMatchObject([{ state: 'waiting', attempts: 0 }]);
});

test('makes no request while the device is offline', async () => {
    const { phone, project } = await createSiteWithPhone();
    phone.setOnline(false);
    phone.network.requests.length = 0;

    await saveDefect(phone, project);
    await runRetries(phone, 12);

    expect(phone.network.requests).toEqual([]);
    expect(listItems(phone).map(({ attempts }) => attempts)).toEqual([0, 0, 0]);
});

test('tries on "Sync now" while the device is offline, without spending an attempt', async () => {
    const { phone, project } = await createSiteWithPhone();
    phone.setOnline(false);
    await saveNote(phone, project);

    await phone.syncNow();

    expect(countRequests(phone, 'POST /outbox')).toBe(1);
    expect(listItems(phone)[0].attempts).toBe(0);
});

test('spends no attempts on the tries that further saves cause during a backoff', async () => {
    const { phone, project } = await saveNoteWithoutServer();

    for (let count = 0; count < 12; count++) {
        await saveNote(phone, project);
    }

    expect(listItems(phone)[0]).toMatchObject({ state: 'waiting', attempts: 1 });
});

test('sends during a backoff when the app comes to the foreground', async () => {
    const { phone, lead } = await saveNoteWithoutServer();
    phone.network.interceptor = null;

    phone.deviceState.setState({ isForeground: true });
    await phone.waitUntilIdle();

    expect(await listServerFileNames(lead)).toEqual(['Note']);
});

test('takes no Wi-Fi portal page as an acknowledgement, and resumes by timer', async () => {
    const { phone, project, lead } = await createSiteWithPhone();
    phone.network.interceptor = () => buildResponse(200, '<html>Accept our terms</html>');
    await saveNote(phone, project);
    await saveDefect(phone, project);
    expect(listErrorCodes(phone)).toEqual([null, null]);

    phone.network.interceptor = null;
    await advanceClock(phone, 5000);

    expect(await lead.listRecords('/file-items')).toHaveLength(2);
    expect(listItems(phone)).toEqual([]);
});

test.each([
    ['JSON of another shape', buildResponse(200, { results: [] })],
    ["a proxy's 403 page", buildResponse(403, '<html>Blocked</html>')],
    ['a refusal of the whole request', buildErrorResponse(400, 'bad_request')],
    ['429', buildErrorResponse(429, 'rate_limited')],
    ['500', buildErrorResponse(500, 'internal')],
])('keeps an item waiting after %s', async (_name, response) => {
    const { phone, project } = await createSiteWithPhone();
    interceptRoute(phone, 'POST /outbox', () => ({ ...response }));

    await saveNote(phone, project);

    expect(listErrorCodes(phone)).toEqual([null]);
});

test('creates one defect, event and notification when five responses are lost', async () => {
    const { phone, project, lead } = await createSiteWithPhone();
    interceptRoute(phone, 'POST /outbox', dropResponse);
    await saveDefect(phone, project);
    await runRetries(phone, 4);

    phone.setOnline(false);
    await reconnectPhone(phone);

    expect(listItems(phone)).toEqual([]);
    expect(await lead.listRecords('/defects')).toHaveLength(1);
    expect(await lead.listRecords('/defect-events')).toHaveLength(1);
    expect(await lead.listRecords('/notifications')).toHaveLength(1);
});

test('keeps receiving while its own writes fail', async () => {
    const { phone, project, admin } = await createSiteWithPhone();
    interceptRoute(phone, 'POST /outbox', () => buildErrorResponse(500, 'internal'));
    await admin.updateRecord('projects', project.id, { name: 'Hall 4' });

    await saveNote(phone, project);

    expect(await findRecord(phone, 'projects', project.id)).toMatchObject({ name: 'Hall 4' });
});
