import { createSite } from '@chalkline/server/test/support/fixtures';
import { expectText, launchApp, openProject, restartApp } from '../../support/app';
import { server } from '../../support/server';
import { listServerFileNames } from '../../sync/support/inspection';
import { addDocument, addNote } from '../files/fileSteps';

test.each(['online', 'offline'])(
    'acceptance check 12: a document and a note added %s are listed under Files after a restart',
    async (connection) => {
        const { worker, lead } = await createSite(server);
        const phone = await launchApp(worker);
        phone.setOnline(connection === 'online');
        await openProject('Hall 3', 'Files');
        await addDocument(phone, { name: 'Delivery note.pdf' });
        await addNote({ title: 'Scaffold handover', text: 'Checked and tagged.' });
        await expectText('Note saved');

        await restartApp(phone);

        await openProject('Hall 3', 'Files');
        await expectText('Delivery note.pdf');
        await expectText('Scaffold handover');
        phone.setOnline(true);
        await phone.syncNow();
        expect(await listServerFileNames(lead)).toEqual(['Delivery note.pdf', 'Scaffold handover']);
    },
);
