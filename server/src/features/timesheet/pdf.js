import { drawFactGrid, drawSectionHeading } from '../../exports/pdf/blocks.js';
import { addPage } from '../../exports/pdf/document.js';
import { drawTable } from '../../exports/pdf/table.js';
import { drawParagraph } from '../../exports/pdf/text.js';
import { textStyles, tones } from '../../exports/pdf/theme.js';
import { drawTitleBlock } from '../../exports/pdf/titleBlock.js';
import { ENTRY_CELLS, toDecimalHours } from './cells.js';

const FACT_COLUMN_COUNT = 5;
// A page holds 33 rows, and the title block takes the room of 8.
const FIRST_PAGE_ROW_COUNT = 25;
const ABSENCE_STYLE = { ...textStyles.cell, color: tones.violet.text };

// The weights are points, and fit each column's longest word in every language.
function listEntryColumns({ t }) {
    return [
        { label: t('columns.date'), weight: 64 },
        { label: `${t('columns.project')} / ${t('columns.absenceType')}`, weight: 160 },
        { label: t('columns.start'), weight: 48 },
        { label: t('columns.end'), weight: 42 },
        { label: t('columns.break'), weight: 64, align: 'right' },
        { label: t('columns.netHours'), weight: 71, align: 'right' },
        { label: t('columns.source'), weight: 62, align: 'right' },
    ];
}

function formatHours(minutes, { formatFixedNumber }) {
    return formatFixedNumber(toDecimalHours(minutes));
}

function buildEntryCells(row, localizer) {
    const getText = (name) => String(ENTRY_CELLS[name](row, localizer.t) ?? '');
    const style = row.kind === 'absence' ? ABSENCE_STYLE : textStyles.cell;
    return [
        localizer.formatDate(row.date),
        [getText('project'), getText('absenceType')].filter(Boolean).join(' / '),
        getText('start'),
        getText('end'),
        getText('break'),
        row.clockOut ? formatHours(row.netMinutes, localizer) : '',
        getText('source'),
    ].map((text) => ({ text, style }));
}

// `weight` is the column's width in the overview.
const PERSON_FACTS = [
    { key: 'columns.personnelNumber', weight: 92, getText: ({ user }) => user.personnelNumber ?? '' },
    { key: 'workHours', weight: 84, getText: ({ totals }, localizer) => formatHours(totals.workMinutes, localizer) },
    {
        key: 'absenceHours',
        weight: 108,
        getText: ({ totals }, localizer) => formatHours(totals.absenceMinutes, localizer),
    },
    { key: 'openEntries', weight: 100, getText: ({ rows }) => formatOpenCount(rows) },
];

function formatOpenCount(rows) {
    const openCount = rows.filter(({ clockOut }) => clockOut === null).length;
    return openCount > 0 ? String(openCount) : '';
}

async function drawOverview(pdf, people, projectFact) {
    const { localizer } = pdf;
    const factColumns = PERSON_FACTS.map(({ key, weight }) => ({ label: localizer.t(key), weight, align: 'right' }));
    drawFactGrid(pdf, [projectFact], 1);
    await drawTable(pdf, {
        columns: [{ label: localizer.t('columns.name'), weight: 127 }, ...factColumns],
        rows: people.map((person) => [
            person.user.displayName,
            ...PERSON_FACTS.map(({ getText }) => getText(person, localizer)),
        ]),
    });
}

async function drawPerson(pdf, person, projectFact) {
    const { localizer } = pdf;
    const facts = PERSON_FACTS.map(({ key, getText }) => ({
        label: localizer.t(key),
        value: getText(person, localizer),
    }));
    drawSectionHeading(pdf, person.user.displayName);
    drawFactGrid(pdf, [...facts, projectFact], FACT_COLUMN_COUNT);
    await drawTable(pdf, {
        columns: listEntryColumns(localizer),
        rows: person.rows.map((row) => buildEntryCells(row, localizer)),
    });
}

/** After an overview of the totals, each person starts a page, so that it can be handed to them alone. */
export async function drawTimesheet(pdf, { people, projectName }) {
    const projectFact = { label: pdf.localizer.t('columns.project'), value: projectName };
    drawTitleBlock(pdf);
    if (people.length === 0) {
        drawParagraph(pdf, pdf.localizer.t('empty'), textStyles.body);
        return;
    }
    if (people.length === 1 && people[0].rows.length <= FIRST_PAGE_ROW_COUNT) {
        await drawPerson(pdf, people[0], projectFact);
        return;
    }
    await drawOverview(pdf, people, projectFact);
    for (const person of people) {
        addPage(pdf);
        await pdf.flush();
        await drawPerson(pdf, person, projectFact);
    }
}
