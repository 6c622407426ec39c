import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { renderPdfPage } from '../../src/features/plans/pdfPage.js';
import { createAdmin, createJpeg, createSite } from '../support/fixtures.js';
import { uploadPlan } from '../support/planFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createPlanPdf } from './planPdf.js';

const server = setUpTestServer();

test('renders the first page of a PDF at 4096 px on its long edge', async () => {
    const { lead, project } = await createSite(server);

    const { body } = await uploadPlan(lead, project, await createPlanPdf()).expect(201);

    expect(body).toMatchObject({ projectId: project.id, name: 'Ground floor', width: 4096, height: 2048 });
});

test('renders the requested page in its colors', async () => {
    const { lead, project } = await createSite(server);

    const { body: plan } = await uploadPlan(lead, project, await createPlanPdf(), { pageNumber: 2 }).expect(201);

    const { body: image } = await lead.request('get', `/files/${plan.storageKey}`).expect(200);
    const pixel = await sharp(image).extract({ left: 512, top: 4000, width: 1, height: 1 }).raw().toBuffer();
    expect([...pixel]).toEqual([0, 0, 255]);
});

test.each([
    ['turns a JPEG upright', { width: 600, height: 400, orientation: 6 }, { width: 400, height: 600 }],
    ['limits an image to 4096 px', { width: 8192, height: 100 }, { width: 4096, height: 50 }],
])('%s', async (title, image, expectedSize) => {
    const { admin, project } = await createSite(server);

    const { body } = await uploadPlan(admin, project, await createJpeg(image)).expect(201);

    expect(body).toMatchObject(expectedSize);
});

test.each([
    ['broken_pdf', async () => (await createPlanPdf()).subarray(0, 200)],
    ['password_protected_pdf', () => createPlanPdf({ userPassword: 'secret' })],
    ['broken_image', async () => (await createJpeg()).subarray(0, 100)],
    ['unsupported_plan_type', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
])('refuses an unusable file with %s', async (code, createBytes) => {
    const { lead, project } = await createSite(server);

    const { body } = await uploadPlan(lead, project, await createBytes()).expect(422);

    expect(body.error.details.fields).toEqual({ file: code });
});

test('names the page count when the page is out of range', async () => {
    const { lead, project } = await createSite(server);

    const { body } = await uploadPlan(lead, project, await createPlanPdf(), { pageNumber: 3 }).expect(422);

    expect(body.error.details).toEqual({ fields: { pageNumber: 'page_out_of_range' }, pageCount: 2 });
});

test.each([
    [{ name: ' ' }, { name: 'required' }],
    [{ pageNumber: '0' }, { pageNumber: 'out_of_range' }],
    [{ pageNumber: 'two' }, { pageNumber: 'invalid' }],
])('refuses the fields %j', async (fields, expectedErrors) => {
    const { lead, project } = await createSite(server);

    const { body } = await uploadPlan(lead, project, await createJpeg(), fields).expect(422);

    expect(body.error.details.fields).toEqual(expectedErrors);
});

test('ends a rendering after its timeout', async () => {
    const filePath = path.join(server.mediaDirectory, 'plan.pdf');
    await writeFile(filePath, await createPlanPdf());

    const rendering = renderPdfPage({ filePath, pageNumber: 1, edgePx: 4096, timeoutMs: 0 });

    await expect(rendering).rejects.toMatchObject({ details: { fields: { file: 'pdf_too_complex' } } });
});

test('answers 403 to a worker', async () => {
    const { worker, project } = await createSite(server);

    const { status } = await uploadPlan(worker, project, await createJpeg());

    expect(status).toBe(403);
});

test('answers 404 to the admin of another organization', async () => {
    const { project } = await createSite(server);

    const { status } = await uploadPlan(await createAdmin(server), project, await createJpeg());

    expect(status).toBe(404);
});
