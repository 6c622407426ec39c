import { strFromU8, strToU8 } from 'fflate';

const STYLES_PATH = 'xl/styles.xml';
const SHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
const INTEGER_CELL = /(<c [^<>]*>)<v>(\d+)<\/v>/g;

function listTags(xml, name) {
    return xml.match(new RegExp(`<${name}\\b[^<>]*>`, 'g')) ?? [];
}

function getAttribute(tag, name) {
    return tag.match(new RegExp(` ${name}="([^"]*)"`))?.[1];
}

/** Returns the least number of digits that each cell style shows, by style index. */
function listDigitCounts(stylesXml) {
    const formatCodes = new Map(
        listTags(stylesXml, 'numFmt').map((tag) => [getAttribute(tag, 'numFmtId'), getAttribute(tag, 'formatCode')]),
    );
    const [, cellStylesXml = ''] = stylesXml.split(/<\/?cellXfs/);
    return listTags(cellStylesXml, 'xf').map((tag) => {
        const formatCode = formatCodes.get(getAttribute(tag, 'numFmtId')) ?? '';
        return /^0+$/.test(formatCode) ? formatCode.length : 0;
    });
}

function padIntegerCells(sheetXml, digitCounts) {
    return sheetXml.replace(INTEGER_CELL, (cellXml, tag, digits) => {
        const isNumber = (getAttribute(tag, 't') ?? 'n') === 'n';
        const digitCount = digitCounts[getAttribute(tag, 's')];
        return isNumber && digitCount ? `${tag}<v>${digits.padStart(digitCount, '0')}</v>` : cellXml;
    });
}

/**
 * Excel stores a number that it shows as 00042 as 42 with the format "00000", and read-excel-file reports no formats.
 * Returns the archive's `entries` (path → bytes) with those zeros written into the values.
 */
export function applyZeroPadding(entries) {
    const digitCounts = entries[STYLES_PATH] ? listDigitCounts(strFromU8(entries[STYLES_PATH])) : [];
    const paddedSheets = Object.keys(entries)
        .filter((path) => SHEET_PATH.test(path))
        .map((path) => [path, strToU8(padIntegerCells(strFromU8(entries[path]), digitCounts))]);
    return { ...entries, ...Object.fromEntries(paddedSheets) };
}
