import { getObjectName } from '../../src/media/mediaObjects.js';
import {
    anonymizeWorker,
    createSiteWithTemplate,
    createSubmission,
    NOTES_FIELD,
    SIGNATURE_FIELD,
    uploadImage,
} from '../support/formFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { readImageSizes, readPageTexts } from './readPdf.js';

const TYPED_FIELDS = [
    { key: 'date', type: 'date', label: 'Day' },
    { key: 'volume', type: 'number', label: 'Volume' },
    { key: 'cracks', type: 'number', label: 'Cracks' },
    { key: 'grade', type: 'select', label: 'Grade', options: ['C25/30'] },
    { key: 'covered', type: 'checkbox', label: 'Covered' },
    { key: 'sampled', type: 'checkbox', label: 'Sampled' },
    NOTES_FIELD,
];

const server = setUpTestServer();

function requestPdf(user, query) {
    return user.request('get', '/exports/submission.pdf').query(query);
}

async function downloadPdf(user, query) {
    return (await requestPdf(user, query).expect(200).expect('Content-Type', 'application/pdf')).body;
}

async function downloadText(user, query) {
    return (await readPageTexts(await downloadPdf(user, query))).join(' ');
}

test.each([
    ['en', 'Day 15 Mar 2027 Volume 12.5 Cracks 0 Grade C25/30 Covered Yes Sampled No Notes No answer'],
    ['de', 'Day 15.03.2027 Volume 12,5 Cracks 0 Grade C25/30 Covered Ja Sampled Nein Notes Keine Angabe'],
])('prints the answers in order, in the locale %s', async (locale, expectedText) => {
    const site = await createSiteWithTemplate(server, TYPED_FIELDS);
    const values = { date: '2027-03-15', volume: 12.5, cracks: 0, grade: 'C25/30', covered: true };
    const { id } = await createSubmission(site.worker, site, { values });

    expect(await downloadText(site.lead, { id, locale })).toContain(expectedText);
});

test('draws the photos and signatures of the fields, then the attached ones', async () => {
    const site = await createSiteWithTemplate(server, [{ key: 'slab', type: 'photo', label: 'Slab' }, SIGNATURE_FIELD]);
    const sizes = [60, 70, 80, 90].map((width) => ({ width, height: 40 }));
    const [slab, foreman, photoKey, signatureKey] = await Promise.all(
        sizes.map((size) => uploadImage(site.worker, size)),
    );
    const content = { values: { slab: [slab], foreman }, photoKeys: [photoKey], signatureKey };
    const { id } = await createSubmission(site.worker, site, content);

    expect(await readImageSizes(await downloadPdf(site.lead, { id }))).toEqual(sizes);
});

test('says that a submitted form is not reviewed yet', async () => {
    const site = await createSiteWithTemplate(server);
    const { id } = await createSubmission(site.worker, site);

    expect(await downloadText(site.worker, { id })).toContain('Not reviewed yet');
});

test('prints the decision, the reviewer and the comment', async () => {
    const site = await createSiteWithTemplate(server);
    const { id } = await createSubmission(site.worker, site);
    await site.lead.updateRecord('submissions', id, { status: 'rejected', reviewComment: 'Größe fehlt, см. план' });

    expect(await downloadText(site.worker, { id })).toMatch(
        /Rejected by Lena Lead on .+ comment Größe fehlt, см\. план/,
    );
});

test('prints the fields of the submitted version', async () => {
    const site = await createSiteWithTemplate(server);
    const { id } = await createSubmission(site.worker, site, { values: { notes: 'Slab poured.' } });
    await site.admin.updateRecord('templates', site.template.id, { fields: [{ ...NOTES_FIELD, label: 'Delays' }] });

    expect(await downloadText(site.lead, { id })).toContain('Notes Slab poured.');
});

test('continues a long answer on further pages', async () => {
    const site = await createSiteWithTemplate(server);
    const lines = Array.from({ length: 200 }, (_, index) => `Line ${index}`);
    const { id } = await createSubmission(site.worker, site, { values: { notes: lines.join('\n') } });

    expect((await downloadText(site.lead, { id })).match(/Line \d+/g)).toEqual(lines);
});

test('prints a long template name in full', async () => {
    const site = await createSiteWithTemplate(server);
    const name = 'Inspection of working and protective scaffolds before their use';
    await site.admin.updateRecord('templates', site.template.id, { name });
    const { id } = await createSubmission(site.worker, site);

    expect(await downloadText(site.lead, { id })).toContain(name);
});

test('hides the project from an author who has left it', async () => {
    const site = await createSiteWithTemplate(server);
    const { id } = await createSubmission(site.worker, site);
    await site.admin.updateRecord('projects', site.project.id, { removeMemberIds: [site.worker.id] });

    expect(await downloadText(site.worker, { id })).not.toContain('Hall 3');
});

test('says that a signature was erased with its author', async () => {
    const site = await createSiteWithTemplate(server, [SIGNATURE_FIELD]);
    const { id } = await createSubmission(site.worker, site, { values: { foreman: await uploadImage(site.worker) } });
    await anonymizeWorker(site);

    expect(await downloadText(site.lead, { id })).toContain(
        'Foreman Any signature was erased with the author’s personal data',
    );
});

test('draws a placeholder for a photo that was erased as a signature', async () => {
    const site = await createSiteWithTemplate(server);
    const storageKey = await uploadImage(site.worker);
    const { id } = await createSubmission(site.worker, site, { photoKeys: [storageKey], signatureKey: storageKey });
    await anonymizeWorker(site);

    expect(await downloadText(site.lead, { id })).toContain('Photos Image not available');
});

test('draws a placeholder for a signature that the store has lost', async () => {
    const site = await createSiteWithTemplate(server);
    const signatureKey = await uploadImage(site.worker);
    const { id, orgId } = await createSubmission(site.worker, site, { signatureKey });
    await server.context.mediaStore.deleteObject(getObjectName(orgId, signatureKey, 'preview'));

    expect(await downloadText(site.lead, { id })).toContain('Signature Image not available');
});

test.each([
    [{}, 400],
    [{ id: 'abc' }, 404],
    [{ id: 'abc', locale: 'xx' }, 400],
])('answers the query %j with %d', async (query, expectedStatus) => {
    const { lead } = await createSiteWithTemplate(server);

    expect((await requestPdf(lead, query)).status).toBe(expectedStatus);
});
