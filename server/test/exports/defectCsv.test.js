import { parse } from 'csv-parse/sync';
import { createDefect, createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function requestCsv({ lead, project }, query) {
    return lead.request('get', '/exports/defects.csv').query({ projectId: project.id, ...query });
}

async function downloadRows(site, query) {
    const { text } = await requestCsv(site, query).expect(200);
    return parse(text, { bom: true, columns: true });
}

test('writes German CSV with a BOM, semicolons, quoted line breaks and escaped formulas', async () => {
    const site = await createSite(server);
    await createDefect(site.lead, site.project, { title: '=1+1', description: 'Tür; Maß\nprüfen' });

    const { text } = await requestCsv(site, { locale: 'de' }).expect('Content-Type', 'text/csv; charset=utf-8');

    expect(text).toMatch(/^\uFEFFNr\.;Titel;Beschreibung;/);
    expect(text).toContain(`\r\n1;'=1+1;"Tür; Maß\nprüfen";Offen;`);
});

test('keeps a due date as its calendar day', async () => {
    const site = await createSite(server);
    await createDefect(site.lead, site.project, { dueDate: '2027-03-15' });

    expect(await downloadRows(site)).toMatchObject([{ 'Due date': '2027-03-15' }]);
});

describe('filters', () => {
    let site;

    beforeAll(async () => {
        site = await createSite(server);
        const { lead, worker, project } = site;
        await createDefect(lead, project, { priority: 'low', trade: 'Tiling', dueDate: '2020-01-01' });
        await createDefect(lead, project, { priority: 'high', title: 'Tür klemmt', responsibleIds: [worker.id] });
        const { id } = await createDefect(lead, project, { priority: 'critical', trade: 'Roofing' });
        await lead.updateRecord('defects', id, { status: 'in_progress', reopenCount: 0 });
    });

    test.each([
        [{}, ['1', '2', '3']],
        [{ status: 'in_progress' }, ['3']],
        [{ priority: ['low', 'high'] }, ['1', '2']],
        [{ trade: ['Tiling', 'Roofing'], status: 'open' }, ['1']],
        [{ overdue: true }, ['1']],
        [{ search: 'tur' }, ['2']],
        [{ search: '#3' }, ['3']],
    ])('%j selects the defects %j', async (query, expectedNumbers) => {
        expect((await downloadRows(site, query)).map((row) => row['No.'])).toEqual(expectedNumbers);
    });

    test('responsibleId selects the defects of that user', async () => {
        expect(await downloadRows(site, { responsibleId: site.worker.id })).toMatchObject([{ 'No.': '2' }]);
    });

    test.each([{ status: 'done' }, { responsibleId: 'me' }, { locale: 'xx' }, { projectId: undefined }])(
        'answers 400 to %p',
        async (query) => {
            await requestCsv(site, query).expect(400);
        },
    );
});
