import { randomUUID } from 'node:crypto';
import { createDefect, createSite } from '@chalkline/server/test/support/fixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { server } from '../support/server';
import {
    advanceClock,
    createBackgroundPhone,
    createSiteWithPhone,
    reconnectPhone,
    restartPhone,
    saveDefect,
    saveDefectProgress,
    saveNote,
    saveUpdate,
} from './support/actions';
import { buildResponse, dropRequest, interceptRoute } from './support/faults';
import {
    countRequests,
    findRecord,
    listErrorCodes,
    listItems,
    listRecords,
    listServerFileNames,
} from './support/inspection';

const HOUR_MS = 3_600_000;

function buildComment(text) {
    return { id: randomUUID(), text, photos: [] };
}

async function listCommentTexts(user) {
    return (await user.listRecords('/defect-events')).filter(({ type }) => type === 'comment').map(({ text }) => text);
}

/** The worker's phone holds a defect that the worker created and is responsible for. */
async function createSyncedDefect(phoneOptions) {
    const site = await createSite(server);
    const defect = await createDefect(site.worker, site.project, { responsibleIds: [site.worker.id] });
    return { ...site, defect, phone: await createBackgroundPhone(site.worker, phoneOptions) };
}

describe('a refused create', () => {
    /** The lead assigns a defect offline to a worker who leaves the project meanwhile, and comments on it. */
    async function createRefusedDefect() {
        const site = await createSiteWithPhone('lead');
        const { phone, project, admin, worker } = site;
        phone.setOnline(false);
        const defect = await saveDefect(phone, project, { responsibleIds: [worker.id] });
        await saveDefectProgress(phone, defect.id, { comment: buildComment('Behind the door') });
        await saveNote(phone, project, { name: 'Unrelated' });
        await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });
        await reconnectPhone(phone);
        return { ...site, defect };
    }

    test('is shown as one change with the items that need it, while others go on', async () => {
        const { phone, lead } = await createRefusedDefect();

        expect(phone.listUnsentChanges()).toMatchObject([
            {
                error: { code: 'invalid_values', details: { fields: { responsibleIds: 'not_a_member' } } },
                items: [{ collection: 'defects' }, { collection: 'defectEvents' }],
            },
        ]);
        expect(await listServerFileNames(lead)).toContain('Unrelated');
    });

    test('takes a later comment into its change', async () => {
        const { phone, defect } = await createRefusedDefect();

        await saveDefectProgress(phone, defect.id, { comment: buildComment('Still there') });

        expect(listErrorCodes(phone)).toEqual(['invalid_values']);
    });

    test('does not hold back later defects', async () => {
        const { phone, project } = await createRefusedDefect();

        const { id } = await saveDefect(phone, project);

        expect(await findRecord(phone, 'defects', id)).toMatchObject({ number: 1 });
    });

    test('stays readable after a restart, and is not sent again unasked', async () => {
        const { phone, defect } = await createRefusedDefect();
        phone.network.requests.length = 0;

        await restartPhone(phone);

        expect(await findRecord(phone, 'defects', defect.id)).toMatchObject({
            title: defect.title,
            syncState: 'failed',
        });
        expect(countRequests(phone, 'POST /outbox')).toBe(0);
    });

    test('is retried with the items that need it', async () => {
        const { phone, project, admin, worker } = await createRefusedDefect();
        await admin.updateRecord('projects', project.id, { addMemberIds: [worker.id] });

        await phone.getWorkspace().retryChanges(phone.listUnsentChanges());
        await phone.waitUntilIdle();

        expect(await listCommentTexts(admin)).toEqual(['Behind the door']);
        expect(listItems(phone)).toEqual([]);
    });

    test('is sent once the user has corrected the refused value', async () => {
        const { phone, defect, lead } = await createRefusedDefect();

        await saveUpdate(phone, 'defects', defect.id, { responsibleIds: [lead.id] });

        expect(await lead.getJson(`/defects/${defect.id}`)).toMatchObject({ responsibleIds: [lead.id] });
        expect(listItems(phone)).toEqual([]);
    });

    test('is discarded with the items that need it', async () => {
        const { phone } = await createRefusedDefect();

        await phone.getWorkspace().discardChange(phone.listUnsentChanges()[0]);

        expect(listItems(phone)).toEqual([]);
        expect(await listRecords(phone, 'defects')).toEqual([]);
        expect(await listRecords(phone, 'defectEvents')).toEqual([]);
    });
});

describe('a status change', () => {
    async function reportRepairOfReopenedDefect() {
        const site = await createSyncedDefect();
        const { phone, defect, lead } = site;
        const onRefusal = jest.fn();
        phone.getWorkspace().subscribeToRefusals(onRefusal);
        phone.setOnline(false);
        await saveDefectProgress(phone, defect.id, { status: 'ready_for_check', comment: buildComment('Replaced') });
        for (const status of ['in_progress', 'ready_for_check', 'open']) {
            await lead.updateRecord('defects', defect.id, { status, reopenCount: 0 });
        }
        await reconnectPhone(phone);
        return { ...site, onRefusal };
    }

    test("gives way to the server's status after a reopening, and the user is told", async () => {
        const { phone, defect, onRefusal } = await reportRepairOfReopenedDefect();

        expect(await findRecord(phone, 'defects', defect.id)).toMatchObject({ status: 'open', reopenCount: 1 });
        expect(listErrorCodes(phone)).toEqual(['status_conflict']);
        expect(onRefusal.mock.calls[0][0].error).toMatchObject({
            code: 'status_conflict',
            details: { status: 'open' },
        });
    });

    test('does not take its comment with it when it is refused', async () => {
        const { lead } = await reportRepairOfReopenedDefect();

        expect(await listCommentTexts(lead)).toEqual(['Replaced']);
    });

    test('can be made again after a conflict', async () => {
        const { phone, defect, lead } = await reportRepairOfReopenedDefect();

        await saveDefectProgress(phone, defect.id, { status: 'ready_for_check' });

        expect(await lead.getJson(`/defects/${defect.id}`)).toMatchObject({ status: 'ready_for_check' });
    });

    test('is not refused because its first step met a server error', async () => {
        const { phone, defect, lead } = await createSyncedDefect();
        const results = [
            { id: 'first', status: 500, error: { code: 'internal' } },
            { id: 'second', status: 409, error: { code: 'status_conflict' } },
        ];
        interceptRoute(phone, 'POST /outbox', ({ position, send }) =>
            position === 1 ? buildResponse(200, { results }) : send(),
        );
        await saveDefectProgress(phone, defect.id, { status: 'ready_for_check' });

        await advanceClock(phone, 5000);

        expect(await lead.getJson(`/defects/${defect.id}`)).toMatchObject({ status: 'ready_for_check' });
    });
});

describe('concurrent edits', () => {
    test('a pull brings other fields without overwriting an unsent edit', async () => {
        const { phone, defect, lead } = await createSyncedDefect();
        await lead.updateRecord('defects', defect.id, { title: 'From the lead', priority: 'high' });
        interceptRoute(phone, 'POST /outbox', dropRequest);

        await saveUpdate(phone, 'defects', defect.id, { title: 'From the phone' });

        expect(await findRecord(phone, 'defects', defect.id)).toMatchObject({
            title: 'From the phone',
            priority: 'high',
        });
    });

    test("the lead's later edit wins over that of a phone that is 3 hours fast", async () => {
        const { phone, defect, lead } = await createSyncedDefect({ clockOffsetMs: 3 * HOUR_MS });
        phone.setOnline(false);
        await restartPhone(phone);
        await saveUpdate(phone, 'defects', defect.id, { title: 'From the phone' });
        // The measured offset is exact only to within one round trip.
        await waitUntil(() => Date.now() > Date.parse(listItems(phone)[0].updatedAt));
        await lead.updateRecord('defects', defect.id, { title: 'From the lead' });

        await reconnectPhone(phone);

        expect(await findRecord(phone, 'defects', defect.id)).toMatchObject({
            title: 'From the lead',
            syncState: null,
        });
    });

    test("a user's second edit wins although their clock was set back before it", async () => {
        const { phone, defect, lead } = await createSyncedDefect();
        phone.setOnline(false);
        await saveUpdate(phone, 'defects', defect.id, { title: 'First' });
        await advanceClock(phone, -HOUR_MS);
        await saveUpdate(phone, 'defects', defect.id, { title: 'Second' });

        await reconnectPhone(phone);

        expect(await lead.getJson(`/defects/${defect.id}`)).toMatchObject({ title: 'Second' });
    });

    test('an edit replaces the synced value that its user saw, although the clock was set back offline', async () => {
        const { phone, defect, lead } = await createSyncedDefect();
        phone.setOnline(false);
        phone.clock.shiftTime(-HOUR_MS);
        await saveUpdate(phone, 'defects', defect.id, { title: 'Edited' });

        await reconnectPhone(phone);

        expect(await lead.getJson(`/defects/${defect.id}`)).toMatchObject({ title: 'Edited' });
    });
});
