import { DEFECT_PRIORITIES, DEFECT_STATUSES } from '@chalkline/domain/defects';
import { drawFactGrid, drawSectionHeading } from '../../../exports/pdf/blocks.js';
import { ensureSpace, getColumns } from '../../../exports/pdf/document.js';
import { drawTable } from '../../../exports/pdf/table.js';
import { drawParagraph, drawText, drawTextLine } from '../../../exports/pdf/text.js';
import { RADIUS, spacing, textStyles, tones } from '../../../exports/pdf/theme.js';
import { drawTitleBlock } from '../../../exports/pdf/titleBlock.js';
import { PRIORITY_TONES, STATUS_TONES } from './tones.js';

const FACT_COLUMN_COUNT = 4;
const TILE_HEIGHT = 58;
const PRIORITY_TABLE_HEIGHT = 110;

function describeFilter(filter, t) {
    const criteria = [
        [t('fields.status'), filter.statuses.map((status) => t(`status.${status}`)).join(', ')],
        [t('fields.priority'), filter.priorities.map((priority) => t(`priority.${priority}`)).join(', ')],
        [t('fields.responsible'), filter.responsibleNames.join(', ')],
        [t('fields.trade'), filter.trades.join(', ')],
        [t('selection.search'), filter.searchText],
    ];
    const descriptions = criteria.filter(([, value]) => value).map(([label, value]) => `${label}: ${value}`);
    if (filter.isOverdue) {
        descriptions.push(t('selection.overdue'));
    }
    return descriptions.join(' · ') || t('selection.all');
}

function listProjectFacts({ project, filter, issuedAt, issuerName }, { t, formatDateTime }) {
    return [
        { label: t('project.client'), value: project.client },
        { label: t('project.address'), value: project.address },
        { label: t('project.number'), value: project.number },
        { label: t('project.lead'), value: project.leadName },
        { label: t('issuedBy'), value: issuerName },
        { label: t('issuedAt'), value: formatDateTime(issuedAt) },
        { label: t('selection.label'), value: describeFilter(filter, t) },
    ];
}

function listCounts(defects, t) {
    return [
        { label: t('total'), tone: tones.gray, count: defects.length },
        ...DEFECT_STATUSES.map((status) => ({
            label: t(`status.${status}`),
            tone: STATUS_TONES[status],
            count: defects.filter((defect) => defect.status === status).length,
        })),
        { label: t('overdue'), tone: tones.red, count: defects.filter((defect) => defect.isOverdue).length },
    ];
}

function drawCountTiles(pdf, defects) {
    const { document, localizer } = pdf;
    const counts = listCounts(defects, localizer.t);
    const top = document.y;
    getColumns(pdf, counts.length, spacing.sm).forEach(({ x, width }, index) => {
        const { label, tone, count } = counts[index];
        const box = { x, width, align: 'center' };
        document.roundedRect(x, top, width, TILE_HEIGHT, RADIUS).fill(tone.fill);
        drawTextLine(pdf, String(count), { ...textStyles.title, color: tone.text }, { ...box, y: top + spacing.xs });
        drawText(pdf, label, { ...textStyles.label, color: tone.text }, { ...box, y: document.y });
    });
    document.y = top + TILE_HEIGHT + spacing.md;
}

function buildTonedCell(text, tone) {
    return { text, style: { ...textStyles.label, color: tone.text } };
}

function buildPriorityTable(defects, { t }) {
    const countColumns = listCounts(defects, t).map(({ label }) => ({ label, weight: 8, align: 'center' }));
    return {
        columns: [{ label: t('fields.priority'), weight: 5 }, ...countColumns],
        rows: DEFECT_PRIORITIES.toReversed().map((priority) => {
            const priorityDefects = defects.filter((defect) => defect.priority === priority);
            return [
                buildTonedCell(t(`priority.${priority}`), PRIORITY_TONES[priority]),
                ...listCounts(priorityDefects, t).map(({ count }) => String(count || '–')),
            ];
        }),
    };
}

function buildDefectTable(defects, { t, formatDate }) {
    const weights = { number: 7, title: 35, location: 22, priority: 11, status: 17, dueDate: 14 };
    return {
        columns: Object.entries(weights).map(([field, weight]) => ({ label: t(`fields.${field}`), weight })),
        rows: defects.map((defect) => {
            const dueDate = defect.dueDate ? formatDate(defect.dueDate) : '–';
            return [
                { text: String(defect.number), style: textStyles.label },
                defect.title,
                defect.locationNote || '–',
                buildTonedCell(t(`priority.${defect.priority}`), PRIORITY_TONES[defect.priority]),
                buildTonedCell(t(`status.${defect.status}`), STATUS_TONES[defect.status]),
                defect.isOverdue ? buildTonedCell(dueDate, tones.red) : dueDate,
            ];
        }),
    };
}

export async function drawSummary(pdf, report) {
    const { localizer } = pdf;
    const { defects } = report;
    drawTitleBlock(pdf);
    drawFactGrid(pdf, listProjectFacts(report, localizer), FACT_COLUMN_COUNT);
    drawSectionHeading(pdf, localizer.t('summary'));
    drawCountTiles(pdf, defects);
    if (defects.length === 0) {
        drawParagraph(pdf, localizer.t('empty'), textStyles.body);
        return;
    }
    ensureSpace(pdf, PRIORITY_TABLE_HEIGHT);
    await drawTable(pdf, buildPriorityTable(defects, localizer));
    drawSectionHeading(pdf, localizer.t('listTitle'));
    await drawTable(pdf, buildDefectTable(defects, localizer));
}
