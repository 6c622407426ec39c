import { randomUUID } from 'node:crypto';
import { submitForm } from '@chalkline/mobile/src/hooks/submissionWrites';
import { duplicateUnsentPhotos, loadFormDraft } from '@chalkline/mobile/src/storage/formDrafts';
import { listSubmissions } from '@chalkline/mobile/src/storage/queries/submissions';
import { createSite } from '@chalkline/server/test/support/fixtures';
import { createSignedInPhone } from '../support/phone';
import { server } from '../support/server';
import { createSignaturePng } from '../support/SignaturePad';
import { createDataUri, demoPhotoUris } from '../support/testMedia';
import { findRecord, listErrorCodes } from './support/inspection';

const NOTES = { key: 'notes', label: 'Notes', type: 'text', required: false, options: [] };
const VOLUME = { key: 'volume', label: 'Volume', type: 'number', required: true, options: [] };
const TEMPLATE = { name: 'Daily site report', fields: [NOTES] };
const STATUSES = ['submitted', 'approved', 'rejected'];

let site;
let template;

beforeEach(async () => {
    site = await createSite(server);
    template = await site.admin.createRecord('templates', TEMPLATE);
});

async function createOfflinePhone(user) {
    const phone = await createSignedInPhone(user);
    phone.setOnline(false);
    return phone;
}

async function reconnectPhone(phone) {
    phone.setOnline(true);
    await phone.syncNow();
}

function startDraft(phone, params) {
    return loadFormDraft(phone.getWorkspace(), { submissionId: randomUUID(), templateId: template.id, ...params });
}

function submitDraft(phone, draft, content) {
    const defaults = {
        projectId: site.project.id,
        values: { notes: 'Slab poured' },
        photoKeys: [],
        signatureKey: null,
    };
    return submitForm(phone.getWorkspace(), draft.metadata, { ...defaults, ...content });
}

async function importSignature(phone) {
    const pngBase64 = (await createSignaturePng()).toString('base64');
    return (await phone.getWorkspace().unsentMedia.importBase64(pngBase64, 'png')).storageKey;
}

function saveTemplateWrite(phone, op, docId, payload) {
    return phone.getWorkspace().saveWrites([{ op, collection: 'templates', docId, payload }]);
}

describe('submitting', () => {
    test('a signature drawn offline reaches the server unchanged after a restart', async () => {
        const phone = await createOfflinePhone(site.worker);
        await submitDraft(phone, await startDraft(phone), { signatureKey: await importSignature(phone) });

        await phone.launch();
        await reconnectPhone(phone);

        const [{ signatureKey }] = await site.lead.listRecords('/submissions');
        const { body } = await site.lead.request('get', `/files/${signatureKey}`).expect(200);
        expect(body).toEqual(await createSignaturePng());
    });

    test('two taps at once make one submission', async () => {
        const phone = await createOfflinePhone(site.worker);
        const draft = await startDraft(phone);

        await Promise.all([submitDraft(phone, draft), submitDraft(phone, draft)]);
        await reconnectPhone(phone);

        expect(await site.lead.listRecords('/submissions')).toHaveLength(1);
        expect(listErrorCodes(phone)).toEqual([]);
    });

    test('a tap after the submission was sent queues nothing', async () => {
        const phone = await createSignedInPhone(site.worker);
        const draft = await startDraft(phone);
        await submitDraft(phone, draft);
        await phone.syncNow();
        phone.setOnline(false);

        await submitDraft(phone, draft);

        expect(phone.listUnsentChanges()).toEqual([]);
    });

    test('the copy of an unsent form keeps its photo after the original was sent', async () => {
        const phone = await createOfflinePhone(site.worker);
        jest.spyOn(phone.files, 'getUri').mockImplementation(async (path) => createDataUri(phone.disk.get(path)));
        const { storageKey } = await phone.getWorkspace().unsentMedia.importPhoto(demoPhotoUris[0]);
        const draft = await startDraft(phone);
        await submitDraft(phone, draft, { photoKeys: [storageKey] });
        const original = await findRecord(phone, 'submissions', draft.metadata.submissionId);
        const { photoKeys } = await duplicateUnsentPhotos(phone.getWorkspace(), original);
        await reconnectPhone(phone);

        await submitDraft(phone, await startDraft(phone), { photoKeys });
        await phone.syncNow();

        expect(await site.lead.listRecords('/submissions')).toHaveLength(2);
    });
});

describe('template versions', () => {
    test('version 1, signed offline while the admin adds a required field, is accepted and keeps its fields', async () => {
        const phone = await createOfflinePhone(site.worker);
        const draft = await startDraft(phone);
        await site.admin.updateRecord('templates', template.id, { fields: [NOTES, VOLUME] });

        await submitDraft(phone, draft, { signatureKey: await importSignature(phone) });
        await reconnectPhone(phone);

        expect(await findRecord(phone, 'submissions', draft.metadata.submissionId)).toMatchObject({
            syncState: null,
            templateVersion: 1,
            fields: [NOTES],
        });
    });

    test("a form ignores the admin's own unsent edit of its template", async () => {
        const phone = await createOfflinePhone(site.admin);
        await saveTemplateWrite(phone, 'update', template.id, { fields: [VOLUME] });

        const draft = await startDraft(phone);

        expect(draft.metadata.template).toMatchObject({ version: 1, fields: [NOTES] });
    });

    test('a form of a template that was created and edited offline arrives as version 1', async () => {
        const phone = await createOfflinePhone(site.admin);
        const templateId = randomUUID();
        await saveTemplateWrite(phone, 'create', templateId, TEMPLATE);
        await saveTemplateWrite(phone, 'update', templateId, { fields: [VOLUME] });
        const draft = await startDraft(phone, { templateId });

        await submitDraft(phone, draft);
        await reconnectPhone(phone);

        expect(await site.admin.listRecords('/submissions')).toMatchObject([
            {
                templateId,
                templateVersion: 1,
                fields: draft.metadata.template.fields,
                values: { notes: 'Slab poured' },
            },
        ]);
    });
});

describe('the project of a new form', () => {
    function createSecondProject() {
        const values = { name: 'Harbour', status: 'active', leadId: site.lead.id, memberIds: [site.worker.id] };
        return site.admin.createRecord('projects', values);
    }

    async function findDefaultProjectId() {
        return (await startDraft(await createSignedInPhone(site.worker))).defaultProjectId;
    }

    test("is the user's only project", async () => {
        expect(await findDefaultProjectId()).toBe(site.project.id);
    });

    test('is the clocked-in one of several', async () => {
        const { id: projectId } = await createSecondProject();
        await site.worker.createRecord('timeEntries', { projectId, clockIn: new Date().toISOString() });

        expect(await findDefaultProjectId()).toBe(projectId);
    });

    test('is left to a user who has several and is not clocked in', async () => {
        await createSecondProject();

        expect(await findDefaultProjectId()).toBeNull();
    });
});

describe('listSubmissions', () => {
    async function createSubmission(user, minutesAgo) {
        const payload = { templateId: template.id, templateVersion: 1, projectId: site.project.id, values: {} };
        const updatedAt = new Date(Date.now() - minutesAgo * 60_000).toISOString();
        return (await user.submitCreate('submissions', payload, { updatedAt })).record.id;
    }

    async function listLeadIds(params) {
        const { records } = (await createSignedInPhone(site.lead)).getWorkspace();
        const submissions = await listSubmissions(records, {
            userId: site.lead.id,
            statuses: STATUSES,
            limit: 10,
            ...params,
        });
        return submissions.map(({ id }) => id);
    }

    test("omits the crew's forms from a lead's own", async () => {
        await createSubmission(site.worker, 1);
        const ownId = await createSubmission(site.lead, 2);

        expect(await listLeadIds()).toEqual([ownId]);
    });

    test("lists a project's forms newest first", async () => {
        const olderId = await createSubmission(site.worker, 2);
        const newerId = await createSubmission(site.lead, 1);

        expect(await listLeadIds({ projectId: site.project.id })).toEqual([newerId, olderId]);
    });

    test('filters by status', async () => {
        await createSubmission(site.lead, 1);
        const approvedId = await createSubmission(site.lead, 2);
        await site.admin.updateRecord('submissions', approvedId, { status: 'approved' });

        expect(await listLeadIds({ statuses: ['approved'] })).toEqual([approvedId]);
    });

    test.each([
        [{ userId: 'ana' }, 'submissions_by_user'],
        [{ projectId: 'hall' }, 'submissions_by_project'],
    ])('reads %j through the index %s', async (params, indexName) => {
        const { records } = (await createSignedInPhone(site.lead)).getWorkspace();
        const selectRecords = (sql, parameters) =>
            records.selectRows(`EXPLAIN QUERY PLAN SELECT * FROM records ${sql}`, parameters);

        const [step] = await listSubmissions({ selectRecords }, { ...params, statuses: STATUSES, limit: 10 });

        expect(step.detail).toContain(indexName);
    });
});
