import { MAX_IMPORT_BYTES } from '@chalkline/domain/userImport';
import { createAdmin } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { buildRowsXml, buildWorkbook, postImport, previewRows } from './importFiles.js';

const server = setUpTestServer();
let admin;
beforeAll(async () => {
    admin = await createAdmin(server);
});

const HEADER = 'Name,Email,Username,Role,Personnel number';
const ROW = 'Jörg Müller,joerg@bau.example,joerg,lead,00042';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;
const EXPECTED_USER = {
    displayName: 'Jörg Müller',
    email: 'joerg@bau.example',
    username: 'joerg',
    role: 'lead',
    personnelNumber: '00042',
};
const SHEET_XML = buildRowsXml([HEADER.split(','), ROW.split(',')]);

test.each([
    ['commas', CLEAN_FILE],
    ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
    ['tabs and an empty column', CLEAN_FILE.replaceAll(',', '\t\t')],
    ['a BOM and Windows line endings', `\ufeff${CLEAN_FILE.replaceAll('\n', '\r\n')}`],
    ['quoted cells and semicolons', CLEAN_FILE.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ';')],
    ['a title that holds another delimiter', `Crew, North, 2027\n\n${CLEAN_FILE.replaceAll(',', ';')}`],
    ['empty rows', `\n${HEADER}\n,,,,\n\n${ROW}\n${',,,,\n'.repeat(60_000)}`],
    ['a repeated header', `${CLEAN_FILE}${HEADER}`],
    ['other spellings of the headings', `NAME*, E-Mail (optional) ,user_name,Role:,"Personnel\nNo."\n${ROW}`],
    ['German headings and roles', `Name,E-Mail,Benutzername,Rolle,Personalnummer\n${ROW.replace('lead', 'Bauleiter')}`],
    ['first names in their own column', `Vorname,${HEADER}\n${ROW.replace(' ', ',')}`],
    ['decomposed umlauts and no-break spaces', CLEAN_FILE.normalize('NFD').replaceAll(' ', '\u00a0')],
    ['NUL padding', CLEAN_FILE.replace('Müller', 'Müller\0\0')],
    [
        'extra and reordered columns',
        'Role,Phone,Personnel number,Username,Email,Name\nlead,0171,00042,Joerg,JOERG@bau.example,Jörg Müller',
    ],
    ['the .xlsx format', buildWorkbook(SHEET_XML)],
    ['a cover sheet', buildWorkbook(buildRowsXml([['Crew 2027']]), SHEET_XML)],
])('a file with %s gives the same user', async (description, content) => {
    expect(await previewRows(admin, content)).toMatchObject([{ user: EXPECTED_USER, error: null }]);
});

test.each([
    ['CSV', `sep=,\n"Crew\nNorth"\n\n${HEADER}\n\n${ROW}`],
    ['.xlsx', buildWorkbook(buildRowsXml([[], ['Crew'], HEADER.split(','), [], ROW.split(',')]))],
])('%s rows are numbered as a spreadsheet shows them', async (format, content) => {
    expect(await previewRows(admin, content)).toMatchObject([{ rowNumber: 5 }]);
});

test('numeric personnel numbers keep the leading zeros that Excel shows', async () => {
    const sheetXml = buildRowsXml([
        ['Name', 'Username', 'Personnel number'],
        ['Ana', 'ana', { zeroPadded: 42 }],
        ['Ben', 'ben', 42],
    ]);

    const rows = await previewRows(admin, buildWorkbook(sheetXml));

    expect(rows.map(({ user }) => user.personnelNumber)).toEqual(['00042', '42']);
});

test.each([
    ['Windows-1252 text', Buffer.from(CLEAN_FILE, 'latin1'), 'unreadable_spreadsheet'],
    ['UTF-16 text', Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le'), 'unreadable_spreadsheet'],
    ['a truncated workbook', buildWorkbook(SHEET_XML).subarray(0, 300), 'unreadable_spreadsheet'],
    ['a damaged sheet', buildWorkbook(SHEET_XML + SHEET_XML), 'unreadable_spreadsheet'],
    ['a file without a header', ROW, 'missing_header'],
    ['a header alone', HEADER, 'no_user_rows'],
])('%s is refused with its cause', async (description, content, code) => {
    const { body } = await postImport(admin, content).expect(422);

    expect(body.error.details.fields).toEqual({ file: code });
});

test('an unquoted comma in a name fails its row instead of shifting the username', async () => {
    const rows = await previewRows(admin, 'Name,Username\nMüller, Jörg,joerg\nAna,ana,,\nBen,ben');

    expect(rows).toMatchObject([{ error: { code: 'extra_cells' } }, { error: null }, { error: null }]);
});

test('an unclosed quotation mark is refused with its row', async () => {
    const { body } = await postImport(admin, `${CLEAN_FILE}"Ana,,ana\nBen,,ben`).expect(422);

    expect(body.error).toMatchObject({ code: 'misplaced_quote', details: { rowNumber: 3 } });
});

test.each([
    ['a file over 2 MB', () => CLEAN_FILE.padEnd(MAX_IMPORT_BYTES + 1), 'too_large'],
    ['a file of 2,001 users', () => `${HEADER}${`\n${ROW}`.repeat(2001)}`, 'table_too_large'],
    ['a file of 900,000 rows', () => `${HEADER}${'\nx'.repeat(900_000)}`, 'table_too_large'],
    ['a small workbook that unpacks to 21 MB', () => buildWorkbook(' '.repeat(21 * 1024 ** 2)), 'table_too_large'],
    [
        'a workbook with a value in its last cell',
        () => buildWorkbook(`${SHEET_XML}<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>`),
        'table_too_large',
    ],
])('%s answers 413', async (description, buildContent, code) => {
    const { body } = await postImport(admin, buildContent()).expect(413);

    expect(body.error.code).toBe(code);
});
