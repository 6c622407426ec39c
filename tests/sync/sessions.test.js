import { createDefect, createSite } from '@chalkline/server/test/support/fixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { server } from '../support/server';
import {
    advanceClock,
    buildDocumentWrite,
    createBackgroundPhone,
    createSiteWithPhone,
    restartPhone,
    saveDefect,
    saveNote,
} from './support/actions';
import {
    buildErrorResponse,
    buildResponse,
    createDeferred,
    dropRequest,
    dropResponse,
    interceptRoute,
    makeServerUnreachable,
    stallRequest,
} from './support/faults';
import { countRequests, getSessionStatus, listItems, listRecords, listServerFileNames } from './support/inspection';

const HOUR_MS = 3_600_000;
const NOTE_NAMES = ['First', 'Second', 'Third'];

async function createPhoneWithPendingNotes() {
    const site = await createSiteWithPhone();
    makeServerUnreachable(site.phone);
    for (const name of NOTE_NAMES) {
        await saveNote(site.phone, site.project, { name });
    }
    site.phone.network.interceptor = null;
    return site;
}

async function listTableNames(phone, user) {
    const database = await phone.databases.openDatabase(`records-${user.id}.db`);
    return database.query('SELECT name FROM sqlite_master');
}

describe('token refresh', () => {
    test('runs once for sync, upload and socket, and survives a lost response', async () => {
        const { phone, project, lead } = await createSiteWithPhone();
        phone.setOnline(false);
        await saveDefect(phone, project);
        phone.deviceState.setState({ isForeground: true });
        await advanceClock(phone, HOUR_MS);
        interceptRoute(phone, 'POST /auth/refresh', (request) =>
            request.position === 1 ? dropResponse(request) : request.send(),
        );
        phone.setOnline(true);
        await phone.waitUntilIdle();
        expect(countRequests(phone, 'POST /auth/refresh')).toBe(1);

        await advanceClock(phone, 5000);

        expect(countRequests(phone, 'POST /auth/refresh')).toBe(2);
        expect(getSessionStatus(phone)).toBe('signedIn');
        expect(await lead.listRecords('/defects')).toHaveLength(1);
    });

    test('follows a 401, and the request is repeated', async () => {
        const { phone, project, lead } = await createSiteWithPhone();
        interceptRoute(phone, 'POST /outbox', ({ position, send }) =>
            position === 1 ? buildErrorResponse(401, 'invalid_token') : send(),
        );

        await saveNote(phone, project, { name: 'Note' });

        expect(countRequests(phone, 'POST /auth/refresh')).toBe(1);
        expect(await listServerFileNames(lead)).toEqual(['Note']);
    });

    test('does not loop on a phone that is 3 hours fast', async () => {
        const { worker } = await createSite(server);
        const phone = await createBackgroundPhone(worker, { clockOffsetMs: 3 * HOUR_MS });

        await phone.syncNow();

        expect(countRequests(phone, 'POST /auth/refresh')).toBe(0);
    });

    test.each([
        ['a dropped connection', dropRequest],
        ['a 503', () => buildErrorResponse(503, 'internal')],
        ["a portal's 401 page", () => buildResponse(401, '<html>Log in to the Wi-Fi</html>')],
    ])('signs nobody out after %s', async (_name, handleRequest) => {
        const { phone } = await createSiteWithPhone();
        interceptRoute(phone, 'POST /auth/refresh', handleRequest);
        await advanceClock(phone, HOUR_MS);

        await phone.syncNow();

        expect(countRequests(phone, 'POST /auth/refresh')).toBe(1);
        expect(getSessionStatus(phone)).toBe('signedIn');
    });

    test('is not needed to open the app offline', async () => {
        const { phone, project } = await createSiteWithPhone();
        phone.setOnline(false);
        await advanceClock(phone, 72 * HOUR_MS);

        await restartPhone(phone);

        expect(await listRecords(phone, 'projects')).toMatchObject([{ id: project.id }]);
    });
});

describe('pending items', () => {
    test('go out at the next sign-in after a sign-out', async () => {
        const { phone, worker } = await createPhoneWithPendingNotes();
        await phone.runtime.signOut();

        await phone.signIn(worker);

        expect(await listServerFileNames(worker)).toEqual(NOTE_NAMES);
    });

    test('go out at the next sign-in after the server ended the session', async () => {
        const { phone, worker } = await createPhoneWithPendingNotes();
        const refreshToken = phone.getWorkspace().client.getRefreshToken();
        await worker.request('post', '/auth/logout').send({ refreshToken }).expect(204);
        await phone.syncNow();
        await waitUntil(() => phone.runtime.sessionStore.getState().wasEndedByServer);

        await phone.signIn(worker);

        expect(await listServerFileNames(worker)).toEqual(NOTE_NAMES);
    });

    test('include an upload that the sign-out aborted', async () => {
        const { phone, worker, project } = await createSiteWithPhone();
        interceptRoute(phone, 'POST /files', (request) =>
            request.position === 1 ? stallRequest(request) : request.send(),
        );
        await phone.getWorkspace().saveWrites([await buildDocumentWrite(phone, project)]);
        await waitUntil(() => countRequests(phone, 'POST /files') === 1);
        await phone.runtime.signOut();

        await phone.signIn(worker);

        expect(await listServerFileNames(worker)).toEqual(['Log.txt']);
    });
});

describe('a second user on the phone', () => {
    test('sees and sends nothing of the first', async () => {
        const { phone, lead } = await createPhoneWithPendingNotes();
        await phone.getWorkspace().drafts.saveDraft('defect', { title: 'Private' });
        await phone.runtime.signOut();

        await phone.signIn(lead);

        expect(listItems(phone)).toEqual([]);
        expect(await listRecords(phone, 'fileItems')).toEqual([]);
        expect(await phone.getWorkspace().drafts.loadDraft('defect')).toBeNull();
        expect(await listServerFileNames(lead)).toEqual([]);
    });

    test('holds the push token alone, also after an offline sign-out', async () => {
        const { phone, worker, lead } = await createSiteWithPhone();
        phone.setOnline(false);
        await phone.runtime.signOut();
        phone.setOnline(true);

        await phone.signIn(lead);

        expect((await lead.getJson('/me')).user.pushTokens).toEqual([phone.deviceState.getState().pushToken]);
        expect((await worker.getJson('/me')).user.pushTokens).toEqual([]);
    });
});

describe('sign-out', () => {
    async function createPhoneWithSyncedData() {
        const site = await createSiteWithPhone('lead');
        await createDefect(site.worker, site.project);
        await site.phone.syncNow();
        return site;
    }

    test('deletes tokens, records, cached media and alerts', async () => {
        const { phone, lead } = await createPhoneWithSyncedData();

        await phone.runtime.signOut();

        expect(phone.secureStorage.entries.size).toBe(0);
        expect(await listTableNames(phone, lead)).toEqual([]);
        expect(phone.disk.size).toBe(0);
        expect(phone.deviceState.getState().alerts).toEqual([]);
        expect(JSON.stringify([...phone.keyValueStorage.entries])).not.toContain(lead.displayName);
    });

    test('keeps drafts for the next sign-in', async () => {
        const { phone, worker } = await createSiteWithPhone();
        await phone.getWorkspace().drafts.saveDraft('defect', { title: 'Loose rail' });
        await phone.runtime.signOut();

        await phone.signIn(worker);

        expect(await phone.getWorkspace().drafts.loadDraft('defect')).toEqual({ title: 'Loose rail' });
    });

    test('ends the session on the server', async () => {
        const { phone, worker } = await createSiteWithPhone();
        const refreshToken = phone.getWorkspace().client.getRefreshToken();

        await phone.runtime.signOut();

        expect((await worker.request('post', '/auth/refresh').send({ refreshToken })).status).toBe(401);
    });

    test('is completed at the next start when the app was killed during it', async () => {
        const { phone, lead } = await createPhoneWithSyncedData();
        const deletionStarted = createDeferred();
        jest.spyOn(phone.files, 'deleteDirectory').mockImplementationOnce(() => new Promise(deletionStarted.resolve));
        phone.runtime.signOut();
        await deletionStarted.promise;

        await restartPhone(phone);

        expect(phone.disk.size).toBe(0);
        expect(JSON.stringify([...phone.keyValueStorage.entries])).not.toContain(lead.displayName);
    });

    test('holds after a restart when the tokens could not be deleted', async () => {
        const { phone } = await createSiteWithPhone();
        const keychainError = new Error('The keychain is unavailable');
        jest.spyOn(phone.secureStorage, 'removeItem').mockRejectedValueOnce(keychainError);
        await phone.runtime.signOut();

        await restartPhone(phone);

        expect(getSessionStatus(phone)).toBe('signedOut');
        expect(phone.takeReportedErrors()).toEqual([keychainError]);
    });
});

describe('the background task', () => {
    test('sends queued photos and records before it ends', async () => {
        const { phone, project, lead } = await createSiteWithPhone();
        makeServerUnreachable(phone);
        await saveDefect(phone, project, { photoCount: 2 });
        phone.network.interceptor = null;

        await phone.deviceState.getState().runBackgroundTask();
        phone.kill();

        expect(await lead.listRecords('/defects')).toHaveLength(1);
    });

    test('skips its run when the tokens cannot be read, and the app then opens signed in', async () => {
        const { phone } = await createSiteWithPhone();
        const keychainError = new Error('The keychain is locked');
        const readToken = jest.spyOn(phone.secureStorage, 'getItem').mockRejectedValue(keychainError);
        phone.network.requests.length = 0;
        await restartPhone(phone);
        await phone.deviceState.getState().runBackgroundTask();
        expect(phone.network.requests).toEqual([]);
        expect(phone.takeReportedErrors()).toContain(keychainError);

        readToken.mockRestore();
        phone.deviceState.setState({ isForeground: true });

        await waitUntil(() => getSessionStatus(phone) === 'signedIn');
    });

    test('does nothing when nobody is signed in', async () => {
        const { phone } = await createPhoneWithPendingNotes();
        await phone.runtime.signOut();
        phone.network.requests.length = 0;

        await phone.deviceState.getState().runBackgroundTask();

        expect(phone.network.requests).toEqual([]);
    });
});
