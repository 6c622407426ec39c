import {
    anonymizeWorker,
    createSiteWithTemplate,
    createSubmission,
    NOTES_FIELD,
    SIGNATURE_FIELD,
    uploadImage,
} from '@chalkline/server/test/support/formFixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { expectNoText, expectText, fillField, launchApp, openDeepLink, pressControl } from '../support/app';
import { server } from '../support/server';

async function createSiteWithSubmission(authorRole = 'worker') {
    const site = await createSiteWithTemplate(server);
    return {
        ...site,
        submission: await createSubmission(site[authorRole], site, { values: { notes: 'Slab poured.' } }),
    };
}

async function openSubmission(user, submission) {
    const phone = await launchApp(user);
    await openDeepLink(`submissions/${submission.id}`);
    await expectText('Slab poured.');
    return phone;
}

test('shows the fields of the submitted version', async () => {
    const { admin, worker, template, submission } = await createSiteWithSubmission();
    await admin.updateRecord('templates', template.id, { fields: [{ ...NOTES_FIELD, label: 'Delays' }] });

    await openSubmission(worker, submission);

    await expectText('Notes');
});

test('says that an optional signature was erased with its author', async () => {
    const site = await createSiteWithTemplate(server, [NOTES_FIELD, { ...SIGNATURE_FIELD, required: false }]);
    const { admin, worker } = site;
    const values = { notes: 'Slab poured.', foreman: await uploadImage(worker) };
    const submission = await createSubmission(worker, site, { values });
    await anonymizeWorker(site);

    await openSubmission(admin, submission);

    await expectText('Any signature was erased with the author’s personal data');
});

test('a lead rejects a form with a comment', async () => {
    const { lead, submission } = await createSiteWithSubmission();
    const phone = await openSubmission(lead, submission);

    await pressControl('Reject');
    await fillField('Comment', 'The volume is missing.');
    await pressControl('Reject');

    await expectText(/^Rejected by Lena Lead/);
    await phone.syncNow();
    expect(await lead.getJson(`/submissions/${submission.id}`)).toMatchObject({
        status: 'rejected',
        reviewComment: 'The volume is missing.',
    });
});

test('offers a lead no review of their own form', async () => {
    const { lead, submission } = await createSiteWithSubmission('lead');

    await openSubmission(lead, submission);

    await expectText('Hall 3');
    await expectNoText('Approve');
});

test('offers the author a copy of a rejected form, under the comment', async () => {
    const { lead, worker, submission } = await createSiteWithSubmission();
    await lead.updateRecord('submissions', submission.id, { status: 'rejected', reviewComment: 'Which slab?' });

    await openSubmission(worker, submission);

    await expectText('Which slab?');
    await expectText('Copy into a new draft');
});

test('shares the PDF under its date and name', async () => {
    const { worker, submission } = await createSiteWithSubmission();
    const phone = await openSubmission(worker, submission);

    await pressControl('Share as PDF');
    await pressControl('Share PDF');

    const { name, bytes } = await waitUntil(() => phone.deviceState.getState().sharedItems[0]);
    expect(name).toMatch(/^\d{4}-\d\d-\d\d Pour record\.pdf$/);
    expect(Buffer.from(bytes).toString('latin1')).toMatch(/^%PDF-.*%%EOF\n$/s);
});
