import { createAdmin } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { listRoutes } from './listRoutes.js';
import { exportRows, getExpectedOutcomes, mapRoles, toOutcome } from './matrix.js';
import { createAccessSite, ROLES } from './site.js';

const server = setUpTestServer();

test('every export has a row file', () => {
    const exportNames = listRoutes(server).flatMap(({ path }) => path.match(/^\/exports\/([\w-]+)/)?.[1] ?? []);

    expect(new Set(exportRows.map(({ name }) => name))).toEqual(new Set(exportNames));
});

const exportCases = exportRows.flatMap(({ paths, cases }) =>
    paths.flatMap((path) => Object.entries(cases).map(([caseName, row]) => ({ path, caseName, row }))),
);

describe.each(exportCases)('$path of $caseName', ({ path, row }) => {
    let responses;

    beforeAll(async () => {
        const site = await createAccessSite(server, await createAdmin(server));
        const query = await row.query(site);
        responses = await mapRoles((role) => site[role].request('get', path).query({ locale: 'en', ...query }));
    });

    test('is served to exactly the allowed roles', async () => {
        expect(await mapRoles((role) => toOutcome(responses[role]))).toEqual(getExpectedOutcomes(row));
    });

    if (row.content && path.endsWith('.csv')) {
        test('holds a record for exactly its viewers', () => {
            const viewers = ROLES.filter((role) => responses[role].text.includes(row.content.text));

            expect(new Set(viewers)).toEqual(new Set(row.content.visibleTo));
        });
    }
});
