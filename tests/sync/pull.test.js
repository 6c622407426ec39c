import { randomUUID } from 'node:crypto';
import { saveClockIn, saveClockOut } from '@chalkline/mobile/src/hooks/clockWrites';
import { buildNotePayload, createDefect, createSite, createUser } from '@chalkline/server/test/support/fixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { WebSocket } from 'ws';
import { createSignedInPhone } from '../support/phone';
import { server } from '../support/server';
import { advanceClock, createBackgroundPhone, restartPhone, saveNote } from './support/actions';
import { buildErrorResponse, dropRequest, interceptRoute } from './support/faults';
import { findRecord, listErrorCodes, listRecords } from './support/inspection';

const NOTE_COUNT = 6;

/** A project with notes, and the phone of a user who is not a member yet. */
async function createSiteWithNewcomer() {
    const site = await createSite(server);
    for (let count = 0; count < NOTE_COUNT; count++) {
        await site.lead.createRecord('fileItems', buildNotePayload(site.project));
    }
    const newcomer = await createUser(site.admin);
    return { ...site, newcomer, phone: await createBackgroundPhone(newcomer) };
}

/** Adds the newcomer to the project, and drops the third page of their pull. */
async function joinWithInterruptedPull() {
    const site = await createSiteWithNewcomer();
    await site.admin.updateRecord('projects', site.project.id, { addMemberIds: [site.newcomer.id] });
    interceptRoute(site.phone, 'GET /sync', ({ position, config, send }) => {
        config.params.limit = 2;
        return position === 3 ? dropRequest() : send();
    });
    await site.phone.syncNow();
    site.phone.network.interceptor = null;
    return site;
}

function setRole(admin, user, role) {
    return admin.request('patch', `/users/${user.id}`).send({ role }).expect(200);
}

async function createSiteWithOpenSocket() {
    const site = await createSite(server);
    const phone = await createSignedInPhone(site.worker);
    await waitUntil(() => phone.appProcess.sockets.at(-1)?.readyState === WebSocket.OPEN);
    await phone.waitUntilIdle();
    return { ...site, phone, socket: phone.appProcess.sockets.at(-1) };
}

describe('joining a project', () => {
    test('brings its history', async () => {
        const { phone, admin, project, newcomer } = await createSiteWithNewcomer();
        await admin.updateRecord('projects', project.id, { addMemberIds: [newcomer.id] });

        await phone.syncNow();

        expect(await listRecords(phone, 'fileItems')).toHaveLength(NOTE_COUNT);
    });

    test('resumes an interrupted pull at its cursor after a restart', async () => {
        const { phone } = await joinWithInterruptedPull();
        const { cursor } = phone.getWorkspace().records.getPullState();
        const sentCursors = [];
        interceptRoute(phone, 'GET /sync', ({ config, send }) => {
            sentCursors.push(config.params.cursor);
            return send();
        });

        await restartPhone(phone);

        expect(cursor).toEqual(expect.any(String));
        expect(sentCursors[0]).toBe(cursor);
        expect(await listRecords(phone, 'fileItems')).toHaveLength(NOTE_COUNT);
    });

    test('also brings what changed while the pull was interrupted', async () => {
        const { phone, lead, project } = await joinWithInterruptedPull();
        await lead.createRecord('fileItems', buildNotePayload(project));

        await advanceClock(phone, 5000);

        expect(await listRecords(phone, 'fileItems')).toHaveLength(NOTE_COUNT + 1);
    });

    test('starts the pull again when the server refuses its cursor', async () => {
        const { phone } = await joinWithInterruptedPull();
        interceptRoute(phone, 'GET /sync', ({ config, send }) =>
            config.params.cursor ? buildErrorResponse(400, 'bad_request') : send(),
        );

        await phone.syncNow();

        expect(await listRecords(phone, 'fileItems')).toHaveLength(NOTE_COUNT);
    });
});

describe('a change of role', () => {
    test('brings a new admin the history of all projects, and their new role', async () => {
        const { phone, admin, newcomer } = await createSiteWithNewcomer();
        await setRole(admin, newcomer, 'admin');

        await phone.syncNow();

        expect(await listRecords(phone, 'fileItems')).toHaveLength(NOTE_COUNT);
        expect(phone.getWorkspace().profileStore.getState().user.role).toBe('admin');
    });

    test("replaces a former admin's records, and keeps their Outbox", async () => {
        const { phone, admin, newcomer, project } = await createSiteWithNewcomer();
        await setRole(admin, newcomer, 'admin');
        await phone.syncNow();
        await setRole(admin, newcomer, 'worker');
        interceptRoute(phone, 'POST /outbox', dropRequest);

        const noteId = await saveNote(phone, project);

        expect(await listRecords(phone, 'projects')).toEqual([]);
        expect(await listRecords(phone, 'fileItems')).toMatchObject([{ id: noteId, syncState: 'pending' }]);
    });
});

describe('removal from a project', () => {
    test('takes the project and its media off a phone with an open socket', async () => {
        const { phone, admin, lead, worker, project } = await createSiteWithOpenSocket();
        await createDefect(lead, project);
        await waitUntil(() => phone.disk.size === 1);

        await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });

        await waitUntil(() => phone.disk.size === 0);
        for (const collection of ['projects', 'defects', 'defectEvents', 'fileItems']) {
            expect(await listRecords(phone, collection)).toEqual([]);
        }
    });

    test('fails an unsent note, which stays readable', async () => {
        const { phone, admin, worker, project } = await createSiteWithOpenSocket();
        interceptRoute(phone, 'POST /outbox', dropRequest);
        const noteId = await saveNote(phone, project, { noteText: 'Valve closed' });
        await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });

        phone.network.interceptor = null;
        await phone.syncNow();

        expect(listErrorCodes(phone)).toEqual(['not_found']);
        expect(await findRecord(phone, 'fileItems', noteId)).toMatchObject({
            noteText: 'Valve closed',
            syncState: 'failed',
        });
    });

    test('leaves a clocked-in worker with an unsent note and an open socket only their own work', async () => {
        const { phone, admin, lead, worker, project } = await createSiteWithOpenSocket();
        const workspace = phone.getWorkspace();
        await createDefect(lead, project);
        await saveClockIn(workspace, { id: randomUUID(), project, clockIn: workspace.serverClock.getTimestamp() });
        await phone.syncNow();
        interceptRoute(phone, 'POST /outbox', dropRequest);
        await saveNote(phone, project, { noteText: 'Valve closed' });

        await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });
        await waitUntil(() => phone.disk.size === 0);
        phone.network.interceptor = null;
        await saveClockOut(workspace);
        await phone.waitUntilIdle();

        expect(await listRecords(phone, 'projects')).toEqual([]);
        expect(await listRecords(phone, 'fileItems')).toMatchObject([
            { noteText: 'Valve closed', syncState: 'failed' },
        ]);
        expect(await lead.listRecords('/time-entries')).toMatchObject([{ clockOut: expect.any(String) }]);
    });
});

describe('the socket', () => {
    async function expectNoteToArrive({ phone, lead, project }, triggerSync = () => {}) {
        const note = await lead.createRecord('fileItems', buildNotePayload(project));
        triggerSync();
        expect(await waitUntil(() => findRecord(phone, 'fileItems', note.id))).toMatchObject({ name: note.name });
    }

    test("brings a colleague's change without a timer", async () => {
        await expectNoteToArrive(await createSiteWithOpenSocket());
    });

    test('reconnects after a drop, and catches up', async () => {
        const site = await createSiteWithOpenSocket();
        site.socket.terminate();
        await waitUntil(() => site.socket.readyState === WebSocket.CLOSED);

        await expectNoteToArrive(site, () => site.phone.clock.advance(1000));
    });

    test('is backed by a pull every 5 minutes when it delivers nothing', async () => {
        const site = await createSiteWithOpenSocket();
        site.socket.pause();

        await expectNoteToArrive(site, () => site.phone.clock.advance(300_000));
    });

    test('closes when the app goes to the background', async () => {
        const { phone, socket } = await createSiteWithOpenSocket();

        phone.deviceState.setState({ isForeground: false });

        expect(socket.readyState).toBe(WebSocket.CLOSING);
    });
});
