import { zipSync } from 'fflate';

const RELATIONSHIPS_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

// Style 1 shows a number with five digits.
const STYLES_XML = `<styleSheet>
    <numFmts count="1"><numFmt numFmtId="164" formatCode="00000"/></numFmts>
    <cellStyleXfs count="1"><xf numFmtId="0"/></cellStyleXfs>
    <cellXfs count="2"><xf numFmtId="0"/><xf numFmtId="164" applyNumberFormat="1"/></cellXfs>
</styleSheet>`;

function buildCellXml(value, address) {
    if (typeof value === 'string') {
        return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
    }
    return typeof value === 'number'
        ? `<c r="${address}"><v>${value}</v></c>`
        : `<c r="${address}" s="1"><v>${value.zeroPadded}</v></c>`;
}

/** A cell is text, a number, or `{ zeroPadded: number }`. */
export function buildRowsXml(rows) {
    return rows
        .map((cells, rowIndex) => {
            const cellsXml = cells.map((value, index) => buildCellXml(value, `${'ABCDEFGH'[index]}${rowIndex + 1}`));
            return cells.length > 0 ? `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>` : '';
        })
        .join('');
}

/** Builds an .xlsx file with one sheet for each of `sheetContents`, which hold the XML of its rows. */
export function buildWorkbook(...sheetContents) {
    const joinSheets = (buildXml) => sheetContents.map((content, index) => buildXml(index + 1)).join('');
    const sheetsXml = joinSheets((id) => `<sheet name="Sheet${id}" sheetId="${id}" r:id="rId${id}"/>`);
    const relationshipsXml = joinSheets(
        (id) =>
            `<Relationship Id="rId${id}" Type="${RELATIONSHIPS_URL}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
    );
    const entries = [
        ['xl/workbook.xml', `<workbook xmlns:r="${RELATIONSHIPS_URL}"><sheets>${sheetsXml}</sheets></workbook>`],
        ['xl/_rels/workbook.xml.rels', `<Relationships>${relationshipsXml}</Relationships>`],
        ['xl/styles.xml', STYLES_XML],
        ...sheetContents.map((content, index) => [
            `xl/worksheets/sheet${index + 1}.xml`,
            `<worksheet><sheetData>${content}</sheetData></worksheet>`,
        ]),
    ];
    return Buffer.from(zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, Buffer.from(xml)]))));
}

export function postImport(user, content, query = {}) {
    return user.request('post', '/users/import').query(query).attach('file', Buffer.from(content), 'users');
}

export async function previewRows(admin, content) {
    return (await postImport(admin, content, { dryRun: true }).expect(200)).body.rows;
}

export async function importRows(admin, content) {
    return (await postImport(admin, content).expect(200)).body.rows;
}
