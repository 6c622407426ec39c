import { randomUUID } from 'node:crypto';
import { createDefect, createSite } from '@chalkline/server/test/support/fixtures.js';

export function testDefects(server) {
    let admin, lead, worker, project;

    beforeEach(async () => {
        ({ admin, lead, worker, project } = await createSite(server));
    });

    const createAssignedDefect = () => createDefect(lead, project, { responsibleIds: [worker.id] });
    const submitStatus = (user, defect, status) => user.submitUpdate('defects', defect.id, { status, reopenCount: 0 });

    test('defects are numbered in the order of their arrival', async () => {
        const defects = [await createAssignedDefect(), await createAssignedDefect()];

        expect(defects.map(({ number }) => number)).toEqual([1, 2]);
    });

    test('the responsible user is notified of a new defect', async () => {
        const { id } = await createAssignedDefect();

        expect(await worker.listRecords('/notifications')).toMatchObject([
            { type: 'defect_assigned', target: { id }, params: { number: 1, actorId: lead.id }, readAt: null },
        ]);
    });

    test('a user marks their notification as read', async () => {
        await createAssignedDefect();
        const [{ id, createdAt: readAt }] = await worker.listRecords('/notifications');

        expect(await worker.updateRecord('notifications', id, { readAt })).toMatchObject({ readAt });
    });

    test('a responsible user must be a member', async () => {
        const { id } = await createAssignedDefect();

        const { error } = await lead.submitUpdate('defects', id, { responsibleIds: [admin.id] });

        expect(error.details.fields).toEqual({ responsibleIds: 'not_a_member' });
    });

    test('a pin must lie on a plan of the project', async () => {
        const { id } = await createAssignedDefect();

        const { error } = await lead.submitUpdate('defects', id, { pin: { planId: randomUUID(), x: 0, y: 0 } });

        expect(error.details.fields).toEqual({ pin: 'unknown_plan' });
    });

    test('an edit records an event', async () => {
        const { id } = await createAssignedDefect();

        await lead.updateRecord('defects', id, { priority: 'high' });

        expect(await worker.listRecords('/defect-events', { type: 'edited' })).toMatchObject([
            { defectId: id, userId: lead.id, changes: { priority: { from: 'medium', to: 'high' } } },
        ]);
    });

    test('the lead is notified of a repair', async () => {
        const defect = await createAssignedDefect();

        await submitStatus(worker, defect, 'in_progress');
        await submitStatus(worker, defect, 'ready_for_check');

        expect(await lead.listRecords('/notifications')).toMatchObject([{ type: 'defect_ready_for_check' }]);
    });

    test('a worker cannot close a defect', async () => {
        expect((await submitStatus(worker, await createAssignedDefect(), 'closed')).status).toBe(403);
    });

    test('a status conflict also discards the edit of the same write', async () => {
        const defect = await createAssignedDefect();

        const { error } = await lead.submitUpdate('defects', defect.id, {
            title: 'Gap',
            status: 'closed',
            reopenCount: 0,
        });

        expect(error).toMatchObject({ code: 'status_conflict', details: { status: 'open' } });
        expect(await lead.getJson(`/defects/${defect.id}`)).toEqual(defect);
    });

    test('a comment notifies the creator', async () => {
        const { id: defectId } = await createAssignedDefect();

        await worker.createRecord('defectEvents', { defectId, type: 'comment', text: 'Tiles are ordered.' });

        expect(await lead.listRecords('/notifications')).toMatchObject([{ type: 'defect_commented' }]);
    });
}
