// The child process of xlsx.js. It prints the sheets of the workbook at the given path as JSON.
import { readFile } from 'node:fs/promises';
import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { applyZeroPadding } from './zeroPadding.js';

const entries = applyZeroPadding(unzipSync(await readFile(process.argv[2])));
const sheets = await readXlsxFile(zipSync(entries, { level: 0 }), { parseNumber: (text) => text });
const textSheets = sheets.map(({ data }) => data.map((cells) => cells.map((cell) => String(cell ?? ''))));
process.stdout.write(JSON.stringify(textSheets));
