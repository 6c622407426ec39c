import { buildDefectPayload, createSite } from '@chalkline/server/test/support/fixtures';
import { expectText, launchApp, openDeepLink, pressControl } from '../support/app';
import { server } from '../support/server';
import { buildCreateWrite, reconnectPhone, saveNote, saveWrites } from '../sync/support/actions';
import { listServerFileNames } from '../sync/support/inspection';

async function openSyncWithNotes(names) {
    const site = await createSite(server);
    const phone = await launchApp(site.worker);
    phone.setOnline(false);
    for (const name of names) {
        await saveNote(phone, site.project, { name, noteText: 'Checked and tagged.' });
    }
    await openDeepLink('sync');
    return { ...site, phone };
}

async function openSyncWithRefusedNotes(names) {
    const site = await openSyncWithNotes(names);
    await site.admin.updateRecord('projects', site.project.id, { removeMemberIds: [site.worker.id] });
    await reconnectPhone(site.phone);
    return site;
}

test('names a waiting change in the words of its user', async () => {
    await openSyncWithNotes(['Scaffold']);

    await expectText('1 change not sent yet');
    await expectText('Note “Scaffold”');
});

test('shows the text of a refused note after its project has left the phone', async () => {
    await openSyncWithRefusedNotes(['Scaffold']);

    await pressControl('View');

    await expectText(/Checked and tagged\./);
});

test('sends every refused change again with Retry all', async () => {
    const { admin, worker, project } = await openSyncWithRefusedNotes(['Crane', 'Scaffold']);
    await admin.updateRecord('projects', project.id, { addMemberIds: [worker.id] });

    await pressControl('Retry all');

    await expectText('Everything is sent');
    expect(await listServerFileNames(admin)).toEqual(['Crane', 'Scaffold']);
});

test('discards a refused change only after a confirmation', async () => {
    const { phone } = await openSyncWithRefusedNotes(['Scaffold']);
    await pressControl('View');

    await pressControl('Discard');
    expect(phone.listUnsentChanges()).toHaveLength(1);
    await pressControl('Discard for good');

    await expectText('Everything is sent');
});

test('says why "Sync now" failed', async () => {
    await openSyncWithNotes(['Scaffold']);

    await pressControl('Sync now');

    await expectText(/the server cannot be reached/);
});

describe('a comment on a refused defect', () => {
    async function viewRefusedDefect() {
        const { admin, worker, project, phone } = await openSyncWithNotes([]);
        const defect = buildCreateWrite('defects', await buildDefectPayload(worker, project));
        const comment = { projectId: project.id, defectId: defect.docId, text: 'The tiler comes on Monday.' };
        await saveWrites(phone, [defect]);
        await saveWrites(phone, [buildCreateWrite('defectEvents', comment)]);
        await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });
        await reconnectPhone(phone);
        await pressControl('View');
    }

    test('is shown with the defect', async () => {
        await viewRefusedDefect();

        await expectText('The tiler comes on Monday.');
    });

    test('is counted before both are discarded', async () => {
        await viewRefusedDefect();

        await pressControl('Discard');

        await expectText('1 later change depends on it and is deleted too.');
    });
});
