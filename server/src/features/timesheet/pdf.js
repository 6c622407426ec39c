import { drawFactGrid, drawSectionHeading } from '../../exports/pdf/blocks.js';
import { addPage } from '../../exports/pdf/document.js';
import { drawTable } from '../../exports/pdf/table.js';
import { drawParagraph } from '../../exports/pdf/text.js';
import { textStyles } from '../../exports/pdf/theme.js';
import { drawTitleBlock } from '../../exports/pdf/titleBlock.js';
import { ENTRY_CELLS, toDecimalHours } from './cells.js';

const FACT_COLUMN_COUNT = 5;

const COLUMNS = {
    date: { weight: 13 },
    project: { weight: 27 },
    start: { weight: 8 },
    end: { weight: 9 },
    break: { weight: 12, align: 'right' },
    netHours: { weight: 14, align: 'right' },
    absenceType: { weight: 17 },
    source: { weight: 12 },
};

function formatHours(minutes, { formatFixedNumber }) {
    return formatFixedNumber(toDecimalHours(minutes));
}

function buildCells(row, localizer) {
    const texts = {
        date: localizer.formatDate(row.date),
        netHours: row.clockOut && formatHours(row.netMinutes, localizer),
    };
    return Object.keys(COLUMNS).map((name) => String(texts[name] ?? ENTRY_CELLS[name](row, localizer.t) ?? ''));
}

function listFacts({ user, rows, totals }, projectName, localizer) {
    const { t } = localizer;
    const openCount = rows.filter(({ clockOut }) => clockOut === null).length;
    return [
        { label: t('columns.personnelNumber'), value: user.personnelNumber },
        { label: t('workHours'), value: formatHours(totals.workMinutes, localizer) },
        { label: t('absenceHours'), value: formatHours(totals.absenceMinutes, localizer) },
        { label: t('openEntries'), value: openCount > 0 && String(openCount) },
        { label: t('columns.project'), value: projectName },
    ];
}

async function drawPerson(pdf, person, { projectName }) {
    const { t } = pdf.localizer;
    drawSectionHeading(pdf, person.user.displayName);
    drawFactGrid(pdf, listFacts(person, projectName, pdf.localizer), FACT_COLUMN_COUNT);
    await drawTable(pdf, {
        columns: Object.entries(COLUMNS).map(([name, column]) => ({ ...column, label: t(`columns.${name}`) })),
        rows: person.rows.map((row) => buildCells(row, pdf.localizer)),
    });
}

/** Each person starts a page, so that it can be handed to them alone. */
export async function drawTimesheet(pdf, timesheet) {
    drawTitleBlock(pdf);
    if (timesheet.people.length === 0) {
        drawParagraph(pdf, pdf.localizer.t('empty'), textStyles.body);
    }
    for (const [index, person] of timesheet.people.entries()) {
        if (index > 0) {
            addPage(pdf);
        }
        await drawPerson(pdf, person, timesheet);
    }
}
