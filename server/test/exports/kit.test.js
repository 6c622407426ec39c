import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { buildCsv } from '../../src/exports/csv.js';
import { createLocalizer } from '../../src/exports/localizer.js';
import { addPage, writePdf } from '../../src/exports/pdf/document.js';
import { waitUntil } from '../support/waitUntil.js';

const PAGE_COUNT = 20;

function createTestLocalizer(options) {
    return createLocalizer({ catalogs: {}, locale: 'en', timeZone: 'America/New_York', ...options });
}

/** Starts a document on an output that nobody reads, and waits until that output is full. */
async function startBlockedPdf() {
    const output = new PassThrough({ highWaterMark: 1 });
    const progress = { pageCount: 0 };
    const options = { title: 'Report', subtitle: 'Hall 3', author: 'Test Bau', localizer: createTestLocalizer() };
    const completion = writePdf(output, options, async (pdf) => {
        while (progress.pageCount < PAGE_COUNT) {
            addPage(pdf);
            progress.pageCount += 1;
            await pdf.flush();
        }
    });
    await waitUntil(() => output.writableNeedDrain);
    return { output, progress, completion };
}

test('draws no further page while the output is full', async () => {
    const { progress } = await startBlockedPdf();

    // Without backpressure, each turn of the event loop would add a page.
    await setImmediate();
    await setImmediate();

    expect(progress.pageCount).toBe(1);
});

test('completes the document once the output is read', async () => {
    const { output, progress, completion } = await startBlockedPdf();

    output.resume();
    await completion;

    expect(progress.pageCount).toBe(PAGE_COUNT);
});

test('stops drawing when the output is destroyed', async () => {
    const { output, progress, completion } = await startBlockedPdf();

    output.destroy(new Error('Premature close'));

    await expect(completion).rejects.toThrow('Premature close');
    expect(progress.pageCount).toBe(1);
});

test.each([
    ['en', '\uFEFF7.5,-1200.25\r\n'],
    ['de', '\uFEFF7,5;-1200,25\r\n'],
])('writes CSV numbers with the separator and decimal mark of %s', (locale, expectedCsv) => {
    expect(buildCsv([[7.5, -1200.25]], createTestLocalizer({ locale }))).toBe(expectedCsv);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('escapes the CSV text %s', (text) => {
    expect(buildCsv([[text]], createTestLocalizer())).toBe(`\uFEFF'${text}\r\n`);
});

test('formats a calendar day without a time zone shift', () => {
    expect(createTestLocalizer().formatDate('2027-03-15')).toBe('15 Mar 2027');
});

test("formats an instant in the organization's time zone", () => {
    expect(createTestLocalizer().formatDateTime('2027-03-15T02:30:00Z')).toBe('14 Mar 2027, 22:30');
});

test('falls back to the English text', () => {
    const { t } = createTestLocalizer({ locale: 'de', catalogs: { en: { greeting: 'Hello {{name}}' } } });

    expect(t('greeting', { name: 'Ada' })).toBe('Hello Ada');
});
