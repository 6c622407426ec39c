import { createDefect, createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { readPageTexts } from './readPdf.js';

const server = setUpTestServer();

test.each([
    ['pl', /Raport usterek.*Szczegóły usterek.*Termin 15 mar 2027/],
    ['es', /Informe de repasos.*Detalle de los repasos.*Plazo 15 mar 2027/],
])('words and dates the defect report in %s', async (locale, expectedPattern) => {
    const { lead, project } = await createSite(server);
    await createDefect(lead, project, { dueDate: '2027-03-15' });

    const { body } = await lead
        .request('get', '/exports/defects.pdf')
        .query({ projectId: project.id, locale })
        .expect(200);

    expect((await readPageTexts(body)).join(' ')).toMatch(expectedPattern);
});
