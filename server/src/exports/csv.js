import { stringify } from 'csv-stringify/sync';

/** Each cell of `rows` is a string, a number or null. Give dates as `YYYY-MM-DD`, which Excel reads in any locale. */
export function buildCsv(rows, { formatNumber }) {
    const hasDecimalComma = formatNumber(0.5).includes(',');
    return stringify(rows, {
        bom: true,
        delimiter: hasDecimalComma ? ';' : ',',
        record_delimiter: 'windows',
        quoted_match: /[\r\n\t;]/,
        escape_formulas: true,
        // A negative number is not a formula.
        cast: { number: (number) => ({ value: formatNumber(number), escape_formulas: false }) },
    });
}
