import { drawRule, ensureSpace, getColumns, getContentWidth, splitIntoRows } from './document.js';
import { drawParagraph, drawText, drawTextLine, measureTextHeight, measureTextWidth } from './text.js';
import { colors, margins, spacing, textStyles } from './theme.js';

const HEADING_HEIGHT = 48;
const MIN_SECTION_HEIGHT = 60;
const MIN_FACT_HEIGHT = 40;
const MAX_COLUMN_TEXT_LENGTH = 70;
const SIGNATURE_NAME_HEIGHT = 28;
const SIGNATURE_LINE_OFFSETS = { placeAndDate: 66, signature: 120 };

export const SIGNATURE_LINES_HEIGHT = 136;

/** Keeps the heading on one page with the first `contentHeight` points of its section. */
export function drawSectionHeading(pdf, text, contentHeight = MIN_SECTION_HEIGHT) {
    ensureSpace(pdf, HEADING_HEIGHT + contentHeight);
    if (pdf.document.y > margins.top) {
        pdf.document.y += spacing.lg;
    }
    pdf.document.outline.addItem(text);
    drawText(pdf, text, textStyles.heading, { x: margins.left, y: pdf.document.y, width: getContentWidth(pdf) });
    pdf.document.y += spacing.sm;
}

function measureFact(pdf, { label, value }, width) {
    const labelHeight = measureTextHeight(pdf, label, textStyles.caption, width);
    return labelHeight + measureTextHeight(pdf, value, textStyles.body, width) + spacing.sm;
}

// A word wider than its column would be broken without a hyphen.
function fitsColumn(pdf, text, columnWidth) {
    return (
        text.length <= MAX_COLUMN_TEXT_LENGTH &&
        text.split(/[\s-]/).every((word) => measureTextWidth(pdf, word, textStyles.body) <= columnWidth)
    );
}

function layOutFacts(pdf, facts, columnCount) {
    const columns = getColumns(pdf, columnCount, spacing.md);
    const filledFacts = facts.filter(({ value }) => value);
    const shortFacts = filledFacts.filter(({ value }) => fitsColumn(pdf, value, columns[0].width));
    const rows = splitIntoRows(shortFacts, columnCount).map((rowFacts) => ({
        facts: rowFacts,
        height: Math.max(...rowFacts.map((fact) => measureFact(pdf, fact, columns[0].width))),
    }));
    return { columns, rows, longFacts: filledFacts.filter((fact) => !shortFacts.includes(fact)) };
}

export function measureFactGrid(pdf, facts, columnCount) {
    const { rows, longFacts } = layOutFacts(pdf, facts, columnCount);
    const longFactHeights = longFacts.map((fact) => measureFact(pdf, fact, getContentWidth(pdf)));
    return [...rows.map((row) => row.height), ...longFactHeights].reduce((sum, height) => sum + height, 0);
}

/** Draws `{ label, value }` texts in columns. Empty values are left out, and long ones follow at full width. */
export function drawFactGrid(pdf, facts, columnCount) {
    const { document } = pdf;
    const { columns, rows, longFacts } = layOutFacts(pdf, facts, columnCount);
    for (const row of rows) {
        ensureSpace(pdf, row.height);
        const top = document.y;
        row.facts.forEach(({ label, value }, index) => {
            drawText(pdf, label, textStyles.caption, { ...columns[index], y: top });
            drawText(pdf, value, textStyles.body, { ...columns[index], y: document.y });
        });
        document.y = top + row.height;
    }
    for (const { label, value } of longFacts) {
        ensureSpace(pdf, MIN_FACT_HEIGHT);
        drawParagraph(pdf, label, textStyles.caption);
        drawParagraph(pdf, value, textStyles.body);
        document.y += spacing.sm;
    }
}

/** Draws lines to sign on, side by side, for each `{ role, name }` of `parties`. */
export function drawSignatureLines(pdf, parties) {
    const { document, localizer } = pdf;
    ensureSpace(pdf, SIGNATURE_LINES_HEIGHT);
    const top = document.y;
    getColumns(pdf, parties.length, 2 * spacing.lg).forEach((column, index) => {
        const { role, name } = parties[index];
        drawTextLine(pdf, role, textStyles.label, { ...column, y: top });
        drawText(pdf, name, textStyles.body, { ...column, y: document.y, height: SIGNATURE_NAME_HEIGHT });
        for (const [key, offset] of Object.entries(SIGNATURE_LINE_OFFSETS)) {
            const y = top + offset;
            drawRule(pdf, y, { ...column, color: colors.line });
            drawTextLine(pdf, localizer.t(`common.${key}`), textStyles.caption, { ...column, y: y + spacing.xs });
        }
    });
    document.y = top + SIGNATURE_LINES_HEIGHT;
}
