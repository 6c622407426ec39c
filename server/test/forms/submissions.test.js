import {
    anonymizeWorker,
    buildSubmissionPayload,
    createSiteWithTemplate,
    createSubmission,
    NOTES_FIELD,
    SIGNATURE_FIELD,
    uploadImage,
} from '../support/formFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const VOLUME_FIELD = { key: 'volume', type: 'number', label: 'Volume', required: true };

const server = setUpTestServer();

function submitForm(site, overrides) {
    return site.worker.submitCreate('submissions', buildSubmissionPayload(site, overrides));
}

function buildRefusal(fields) {
    return { status: 422, error: { details: { fields } } };
}

describe('answers', () => {
    test.each([
        ['12,5', 12.5],
        ['12.5', 12.5],
        ['0', 0],
    ])('stores %j in a required number field as %d', async (volume, expected) => {
        const site = await createSiteWithTemplate(server, [VOLUME_FIELD]);

        expect((await submitForm(site, { values: { volume } })).record.values).toEqual({ volume: expected });
    });

    test('refuses "1.2.3" at its number field', async () => {
        const site = await createSiteWithTemplate(server, [VOLUME_FIELD]);

        const result = await submitForm(site, { values: { volume: '1.2.3' } });

        expect(result).toMatchObject(buildRefusal({ volume: 'not_a_number' }));
    });

    test('refuses a form without its required signature', async () => {
        const site = await createSiteWithTemplate(server, [SIGNATURE_FIELD]);

        expect(await submitForm(site)).toMatchObject(buildRefusal({ foreman: 'required' }));
    });

    test('refuses a signature that another user uploaded', async () => {
        const site = await createSiteWithTemplate(server, [SIGNATURE_FIELD]);

        const result = await submitForm(site, { values: { foreman: await uploadImage(site.lead) } });

        expect(result).toMatchObject(buildRefusal({ values: 'unknown_file' }));
    });

    test('refuses a signature that is not an image', async () => {
        const site = await createSiteWithTemplate(server);
        const { storageKey } = await site.worker.uploadFile(Buffer.from('Signed'));

        const result = await submitForm(site, { signatureKey: storageKey });

        expect(result).toMatchObject(buildRefusal({ values: 'not_an_image' }));
    });

    test('ignores a status, author and reviewer that the client sends', async () => {
        const site = await createSiteWithTemplate(server);

        const { record } = await submitForm(site, {
            status: 'approved',
            userId: site.lead.id,
            reviewerId: site.lead.id,
        });

        expect(record).toMatchObject({ status: 'submitted', userId: site.worker.id, reviewerId: null });
    });
});

describe('template versions', () => {
    test('accepts version 1, signed offline, after the admin added a required field', async () => {
        const site = await createSiteWithTemplate(server, [SIGNATURE_FIELD]);
        await site.admin.updateRecord('templates', site.template.id, { fields: [SIGNATURE_FIELD, VOLUME_FIELD] });

        const { record } = await submitForm(site, { values: { foreman: await uploadImage(site.worker) } });

        expect(record).toMatchObject({ templateVersion: 1, fields: [SIGNATURE_FIELD] });
    });

    test('requires the added field in version 2', async () => {
        const site = await createSiteWithTemplate(server);
        await site.admin.updateRecord('templates', site.template.id, { fields: [VOLUME_FIELD] });

        expect(await submitForm(site, { templateVersion: 2 })).toMatchObject(buildRefusal({ volume: 'required' }));
    });

    test('refuses a version that does not exist', async () => {
        const site = await createSiteWithTemplate(server);

        const result = await submitForm(site, { templateVersion: 2 });

        expect(result).toMatchObject(buildRefusal({ templateVersion: 'out_of_range' }));
    });

    test('accepts a form whose template was deactivated meanwhile', async () => {
        const site = await createSiteWithTemplate(server);
        await site.admin.updateRecord('templates', site.template.id, { active: false });

        expect((await submitForm(site)).status).toBe(200);
    });

    test('keeps the name and fields of a submission when its template changes', async () => {
        const site = await createSiteWithTemplate(server);
        const { id } = await createSubmission(site.worker, site);

        await site.admin.updateRecord('templates', site.template.id, { name: 'Renamed', fields: [VOLUME_FIELD] });

        expect(await site.worker.getJson(`/submissions/${id}`)).toMatchObject({
            templateName: 'Pour record',
            fields: [NOTES_FIELD],
        });
    });
});

describe('after the deletion of its author', () => {
    let site;
    let submission;
    let otherSubmission;

    async function createSignedSubmission(user) {
        return createSubmission(user, site, {
            values: { notes: 'Slab poured.', foreman: await uploadImage(user) },
            photoKeys: [await uploadImage(user)],
            signatureKey: await uploadImage(user),
        });
    }

    beforeAll(async () => {
        site = await createSiteWithTemplate(server, [NOTES_FIELD, SIGNATURE_FIELD]);
        submission = await createSignedSubmission(site.worker);
        otherSubmission = await createSignedSubmission(site.lead);
        await anonymizeWorker(site);
    });

    test('a form keeps its answers and photos, and loses its signatures', async () => {
        expect(await site.admin.getJson(`/submissions/${submission.id}`)).toMatchObject({
            values: { notes: 'Slab poured.', foreman: null },
            photoKeys: submission.photoKeys,
            signatureKey: null,
        });
    });

    test('only the photo can still be downloaded', async () => {
        const storageKeys = [submission.photoKeys[0], submission.values.foreman, submission.signatureKey];

        const responses = await Promise.all(storageKeys.map((key) => site.admin.request('get', `/files/${key}`)));

        expect(responses.map(({ status }) => status)).toEqual([200, 404, 404]);
    });

    test('the form of another user is unchanged', async () => {
        expect(await site.admin.getJson(`/submissions/${otherSubmission.id}`)).toEqual(otherSubmission);
    });
});
