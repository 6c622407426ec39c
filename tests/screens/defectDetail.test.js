import { createSiteWithDefect, submitStatus } from '@chalkline/server/test/defects/defectFixtures';
import { expectNoText, expectText, fillField, launchApp, openDeepLink, pressControl, takePhotos } from '../support/app';
import { server } from '../support/server';
import { stallRequest } from '../sync/support/faults';

async function openDefect(user, defect, options) {
    const phone = await launchApp(user, options);
    await openDeepLink(`defects/${defect.id}`);
    return phone;
}

test('shows before and after once the repair is reported with a photo', async () => {
    const { worker, defect } = await createSiteWithDefect(server);
    await openDefect(worker, defect);

    await pressControl('Ready for check');
    await pressControl('Add a photo');
    await takePhotos(1);
    await pressControl('Send for check');

    await expectText('Before');
    await expectText('After');
});

test('shows how much of a full-size photo has loaded', async () => {
    const { worker, defect } = await createSiteWithDefect(server);
    const phone = await openDefect(worker, defect);
    jest.spyOn(phone.files, 'downloadFile').mockImplementation(({ signal, onProgress }) => {
        onProgress(0.4);
        return stallRequest({ config: { signal } });
    });

    await pressControl('Photo 1 of 1');

    await expectText('Loading in full size: 40%');
});

test('shows a reopening and its reason as one entry', async () => {
    const { lead, defect } = await createSiteWithDefect(server, { status: 'closed' });
    const phone = await openDefect(lead, defect);

    await pressControl('Reopen');
    await fillField('Reason', 'The grout is missing.');
    await pressControl('Reopen defect');
    await expectText('Lena Lead reopened it');
    await phone.syncNow();

    await expectText('The grout is missing.');
    await expectNoText('Lena Lead commented');
});

test('words edits and reassignments in the language of the reader', async () => {
    const { lead, worker, defect } = await createSiteWithDefect(server);
    await lead.updateRecord('defects', defect.id, { priority: 'critical', responsibleIds: [lead.id] });

    await openDefect(worker, defect, { language: 'de' });

    await expectText('Priorität: Mittel → Kritisch');
    await expectText('Zuständig: Willi Worker → Lena Lead');
});

test('shows a step that was taken offline as waiting', async () => {
    const { worker, defect } = await createSiteWithDefect(server);
    const phone = await openDefect(worker, defect);
    phone.setOnline(false);

    await pressControl('Start work');

    await expectText('Willi Worker started work');
    await expectText(/^Waiting to send · /);
});

test('tells the worker that a reopening overruled their offline report, and keeps their note', async () => {
    const { lead, worker, defect } = await createSiteWithDefect(server, { status: 'in_progress' });
    const phone = await openDefect(worker, defect);
    phone.setOnline(false);
    await pressControl('Ready for check');
    await fillField('What was done? (optional)', 'Two tiles replaced.');
    await pressControl('Send for check');
    await expectText('Willi Worker marked it ready for check');
    await submitStatus(lead, defect, 'ready_for_check');
    await submitStatus(lead, defect, 'open');

    phone.setOnline(true);
    await phone.syncNow();

    await expectText(/Someone else changed this defect first\. It stays “Open”\./);
    await expectText('Start work');
    expect(await lead.listRecords('/defect-events', { type: 'comment' })).toMatchObject([
        { text: 'Two tiles replaced.' },
    ]);
});
