import {
    buildSubmissionPayload,
    createSiteWithTemplate,
    NOTES_FIELD,
    SIGNATURE_FIELD,
    uploadImage,
} from '@chalkline/server/test/support/formFixtures.js';

export function testForms(server) {
    let admin, lead, worker, project, template;

    beforeEach(async () => {
        ({ admin, lead, worker, project, template } = await createSiteWithTemplate(server));
    });

    const submitForm = (overrides) =>
        worker.submitCreate('submissions', buildSubmissionPayload({ template, project }, overrides));
    const addSignatureField = () =>
        admin.updateRecord('templates', template.id, { fields: [NOTES_FIELD, SIGNATURE_FIELD] });

    test('a lead cannot edit a template', async () => {
        expect((await lead.submitUpdate('templates', template.id, { active: false })).status).toBe(403);
    });

    test('a submission needs the required answers of its version', async () => {
        await addSignatureField();

        expect((await submitForm({ templateVersion: 2 })).error.details.fields).toEqual({ foreman: 'required' });
    });

    test('an earlier version still accepts a submission', async () => {
        await addSignatureField();

        expect((await submitForm({ templateVersion: 1 })).record).toMatchObject({
            status: 'submitted',
            fields: [NOTES_FIELD],
        });
    });

    test('the reviewer can download a signature', async () => {
        const signatureKey = await uploadImage(worker);

        await submitForm({ signatureKey });

        expect((await lead.request('get', `/files/${signatureKey}`)).status).toBe(200);
    });

    test('a review notifies the author', async () => {
        const { record } = await submitForm();

        await lead.updateRecord('submissions', record.id, { status: 'approved' });

        expect(await worker.listRecords('/notifications')).toMatchObject([{ type: 'submission_approved' }]);
    });
}
