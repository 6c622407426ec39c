import { getObjectName } from '../../src/media/mediaObjects.js';
import { createDefect, createJpeg, createPhoto, createSite, createUser } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { readImageSizes, readPageTexts } from './readPdf.js';

const server = setUpTestServer();

function requestPdf(user, project, query) {
    return user.request('get', '/exports/defects.pdf').query({ projectId: project.id, ...query });
}

async function downloadPdf(user, project, query) {
    return (await requestPdf(user, project, query).expect(200).expect('Content-Type', 'application/pdf')).body;
}

async function downloadText(user, project, query) {
    return (await readPageTexts(await downloadPdf(user, project, query))).join(' ');
}

async function createRepairedDefect(user, project) {
    const { id } = await createDefect(user, project);
    const photo = await createPhoto(user, project);
    await user.updateRecord('defects', id, { status: 'in_progress', reopenCount: 0 });
    await user.createRecord('defectEvents', { defectId: id, type: 'comment', photoIds: [photo.id] });
    return user.updateRecord('defects', id, { status: 'ready_for_check', reopenCount: 0 });
}

test('counts the defects by status on the first page', async () => {
    const { lead, project } = await createSite(server);
    await createDefect(lead, project, { dueDate: '2020-01-01' });
    await createDefect(lead, project);
    const { id } = await createDefect(lead, project);
    await lead.updateRecord('defects', id, { status: 'in_progress', reopenCount: 0 });

    const [summary] = await readPageTexts(await downloadPdf(lead, project));

    expect(summary).toContain('3 Total 2 Open 1 In progress 0 Ready for check 0 Closed 1 Overdue');
});

test('prints the facts of a defect', async () => {
    const { lead, worker, project } = await createSite(server);
    await createDefect(lead, project, {
        locationNote: 'Washroom',
        trade: 'Tiling',
        responsibleIds: [worker.id],
        dueDate: '2027-03-15',
    });

    expect(await downloadText(lead, project)).toContain(
        'Location Washroom Trade Tiling Responsible Willi Worker Due date 15 Mar 2027',
    );
});

test('leaves out filtered defects and names the filter', async () => {
    const { lead, project } = await createSite(server);
    await createDefect(lead, project, { title: 'Guardrail missing', priority: 'critical' });
    await createDefect(lead, project, { title: 'Paint stain', priority: 'low' });

    const text = await downloadText(lead, project, { priority: 'critical' });

    expect(text).toMatch(/Included Priority: Critical.*Guardrail missing/);
    expect(text).not.toContain('Paint stain');
});

test('words the report in the requested locale', async () => {
    const { lead, project } = await createSite(server);
    await createDefect(lead, project, { dueDate: '2027-03-15' });

    expect(await downloadText(lead, project, { locale: 'de' })).toMatch(/Mängelbericht.*Frist 15\.03\.2027/);
});

test('prints Latin, Greek and Cyrillic text', async () => {
    const { lead, project } = await createSite(server);
    await createDefect(lead, project, { title: 'Pęknięcie Ρωγμή Трещина' });

    expect(await downloadText(lead, project)).toContain('Pęknięcie Ρωγμή Трещина');
});

test('spells out measurement symbols that the font lacks', async () => {
    const { lead, project } = await createSite(server);
    await createDefect(lead, project, { title: 'Gap ≥ 3 mm → seal ⌀12' });

    expect(await downloadText(lead, project)).toContain('Gap >= 3 mm -> seal Ø12');
});

test('does not break a word that is wider than its fact column', async () => {
    const { lead, project } = await createSite(server);
    await createDefect(lead, project, { trade: 'Wärmedämmverbundsystemarbeiten' });

    expect(await downloadText(lead, project)).toContain('Trade Wärmedämmverbundsystemarbeiten');
});

test('continues a long description on further numbered pages', async () => {
    const { lead, project } = await createSite(server);
    const lines = Array.from({ length: 150 }, (_, index) => `Item${index}`);
    await createDefect(lead, project, { description: lines.join('\n') });

    const pageTexts = await readPageTexts(await downloadPdf(lead, project));

    expect(pageTexts.join(' ').match(/Item\d+/g)).toEqual(lines);
    pageTexts.forEach((text, index) => expect(text).toContain(`Page ${index + 1}`));
});

test('gives an empty list one page with signature lines for both parties', async () => {
    const { lead, project } = await createSite(server, { client: 'Baltic Logistics' });

    expect(await readPageTexts(await downloadPdf(lead, project))).toEqual([
        expect.stringMatching(
            /There are no defects.*Contractor Test Bau.*signature.*Client Baltic Logistics.*signature/,
        ),
    ]);
});

test('shows a photo with EXIF orientation 6 upright', async () => {
    const { lead, project } = await createSite(server);
    const { storageKey } = await lead.uploadFile(await createJpeg({ width: 1600, height: 1200, orientation: 6 }));
    const photo = await createPhoto(lead, project, { storageKey });
    await createDefect(lead, project, { photoIds: [photo.id] });

    expect(await readImageSizes(await downloadPdf(lead, project))).toEqual([{ width: 600, height: 800 }]);
});

test('draws the text markup of a photo', async () => {
    const { lead, project } = await createSite(server);
    const annotations = [{ type: 'text', color: 'red', points: [[0.1, 0.5]], text: '3 mm wide' }];
    const photo = await createPhoto(lead, project, { annotations });
    await createDefect(lead, project, { photoIds: [photo.id] });

    expect(await downloadText(lead, project)).toContain('3 mm wide');
});

test('shows repair photos after the photos of the defect', async () => {
    const { lead, project } = await createSite(server);
    await createRepairedDefect(lead, project);

    expect(await downloadText(lead, project)).toContain('#1 · Photo 1 #1 · Repair photo');
});

test('leaves out the repair photos of a reopened defect', async () => {
    const { admin, lead, project } = await createSite(server);
    const { id } = await createRepairedDefect(lead, project);
    await admin.updateRecord('defects', id, { status: 'open', reopenCount: 0 });

    expect(await downloadText(lead, project)).not.toContain('Repair photo');
});

test('shows a plan on its own page and as the excerpt of its defect', async () => {
    const { lead, project } = await createSite(server);
    const planSize = { width: 900, height: 600 };
    const { body: plan } = await lead
        .request('post', `/projects/${project.id}/plans`)
        .field('name', 'Basement')
        .attach('file', await createJpeg(planSize), 'plan.jpg')
        .expect(201);
    await createDefect(lead, project, { pin: { planId: plan.id, x: 0.5, y: 0.5 } });

    const imageSizes = await readImageSizes(await downloadPdf(lead, project));

    expect(imageSizes).toEqual([planSize, { width: 64, height: 48 }, planSize]);
});

test('shows a placeholder for a missing media object', async () => {
    const { lead, project } = await createSite(server);
    const photo = await createPhoto(lead, project);
    await createDefect(lead, project, { photoIds: [photo.id] });
    await server.context.mediaStore.deleteObject(getObjectName(project.orgId, photo.storageKey, 'preview'));

    expect(await downloadText(lead, project)).toContain('Image not available');
});

test('keeps quotes, slashes and line breaks of a project name out of the header', async () => {
    const { lead, project } = await createSite(server, { name: 'Süd "A"\r\n/B' });

    const { headers } = await requestPdf(lead, project).expect(200);

    expect(headers['content-disposition']).toBe(
        `attachment; filename="Defect report S_d -A-B.pdf"; filename*=UTF-8''Defect%20report%20S%C3%BCd%20-A-B.pdf`,
    );
});

test('answers 404 to a user outside the project', async () => {
    const { admin, project } = await createSite(server);

    await requestPdf(await createUser(admin), project).expect(404);
});
