import { activateUser } from '../support/apiUser.js';
import { createAdmin, createEmail, createUser } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { importRows, postImport, previewRows } from './importFiles.js';

const server = setUpTestServer();
let admin;
beforeEach(async () => {
    admin = await createAdmin(server);
});

function buildCsv(lines) {
    return ['Name,Email,Role', ...lines].join('\n');
}

function buildCrewCsv(userCount) {
    return buildCsv(Array.from({ length: userCount }, (value, index) => `Worker ${index},${createEmail()}`));
}

test('a dry run creates nobody and gives no code', async () => {
    const email = createEmail();

    expect(await previewRows(admin, buildCsv([`Ana,${email}`]))).toEqual([
        {
            rowNumber: 2,
            user: { displayName: 'Ana', email, username: null, personnelNumber: null, role: 'worker' },
            error: null,
        },
    ]);
    expect(await admin.listRecords('/users')).toHaveLength(1);
});

test('an imported user activates their account with the code of their row', async () => {
    const [row] = await importRows(admin, buildCsv([`Ana,${createEmail()},Site lead`]));

    const user = await activateUser(server, row.user.email, row.signInCode);

    expect(user).toMatchObject({ id: row.user.id, orgId: admin.orgId, displayName: 'Ana', role: 'lead' });
});

test('invalid rows name their field and leave the valid rows alone', async () => {
    const rows = await importRows(
        admin,
        buildCsv([`,${createEmail()}`, 'Ben,ben@', 'Cem', `Dora,${createEmail()},Boss`, `Eva,${createEmail()}`]),
    );

    expect(rows.map(({ rowNumber, error }) => [rowNumber, error?.details.fields])).toEqual([
        [2, { displayName: 'required' }],
        [3, { email: 'invalid_email' }],
        [4, { email: 'identifier_required' }],
        [5, { role: 'invalid' }],
        [6, undefined],
    ]);
    expect(await admin.listRecords('/users')).toHaveLength(2);
});

test('a repeated identifier names the row of its first use', async () => {
    const email = createEmail();

    expect(await importRows(admin, buildCsv([`Ana,${email}`, `Anna,${email.toUpperCase()}`]))).toMatchObject([
        { error: null },
        { error: { code: 'duplicate_row', details: { firstRowNumber: 2 } } },
    ]);
});

test('a second import reports duplicates and gives no codes', async () => {
    const csv = buildCrewCsv(1);
    await importRows(admin, csv);

    const [row] = await importRows(admin, csv);

    expect(row.error).toMatchObject({ code: 'duplicate', details: { fields: { email: 'duplicate' } } });
    expect(row.signInCode).toBeUndefined();
});

test('parallel imports create each user once', async () => {
    const csv = buildCrewCsv(3);

    const results = await Promise.all([importRows(admin, csv), importRows(admin, csv)]);

    expect(results.flat().filter((row) => row.signInCode)).toHaveLength(3);
    expect(await admin.listRecords('/users')).toHaveLength(4);
});

test('the preview reports an identifier that another organization uses', async () => {
    const { email } = await createAdmin(server);

    expect(await previewRows(admin, buildCsv([`Ana,${email}`]))).toMatchObject([{ error: { code: 'duplicate' } }]);
});

test('2,000 rows get 2,000 different codes', async () => {
    const rows = await importRows(admin, buildCrewCsv(2000));

    expect(new Set(rows.map((row) => row.signInCode)).size).toBe(2000);
});

test('a misspelled dryRun value answers 400', async () => {
    await postImport(admin, buildCrewCsv(1), { dryRun: 'ture' }).expect(400);
});

test.each(['worker', 'lead'])('a %s cannot preview an import', async (role) => {
    await postImport(await createUser(admin, { role }), buildCrewCsv(1), { dryRun: true }).expect(403);
});
