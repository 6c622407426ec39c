import { addPage, drawRule, getContentWidth, getRemainingHeight } from './document.js';
import { drawText, measureTextHeight } from './text.js';
import { colors, margins, textStyles, tones } from './theme.js';

const CELL_PADDING = 4;
const HEADER_STYLE = { ...textStyles.label, color: colors.primary };

function getCellBoxes(pdf, columns) {
    const unitWidth = getContentWidth(pdf) / columns.reduce((sum, { weight }) => sum + weight, 0);
    let left = margins.left;
    return columns.map(({ weight, align }) => {
        const box = { x: left + CELL_PADDING, width: weight * unitWidth - 2 * CELL_PADDING, align };
        left += weight * unitWidth;
        return box;
    });
}

function layOutRow(pdf, boxes, values) {
    const cells = values.map((value, index) => ({
        box: boxes[index],
        ...(typeof value === 'string' ? { text: value, style: textStyles.cell } : value),
    }));
    const textHeights = cells.map(({ text, style, box }) => measureTextHeight(pdf, text, style, box.width));
    return { cells, height: Math.max(...textHeights) + 2 * CELL_PADDING };
}

function drawRow(pdf, { cells, height }) {
    const top = pdf.document.y;
    cells.forEach(({ text, style, box }) => drawText(pdf, text, style, { ...box, y: top + CELL_PADDING }));
    pdf.document.y = top + height;
}

function drawHeaderRow(pdf, row) {
    pdf.document.rect(margins.left, pdf.document.y, getContentWidth(pdf), row.height).fill(tones.blue.fill);
    drawRow(pdf, row);
}

/**
 * Draws a table whose header repeats on each page. A column is `{ label, weight, align }`, where `weight` is its
 * share of the width. A cell is a string or `{ text, style }`. A row must fit on one page.
 */
export async function drawTable(pdf, { columns, rows }) {
    const boxes = getCellBoxes(pdf, columns);
    const headerCells = columns.map(({ label }) => ({ text: label, style: HEADER_STYLE }));
    const headerRow = layOutRow(pdf, boxes, headerCells);
    drawHeaderRow(pdf, headerRow);
    for (const values of rows) {
        const row = layOutRow(pdf, boxes, values);
        if (row.height > getRemainingHeight(pdf)) {
            addPage(pdf);
            await pdf.flush();
            drawHeaderRow(pdf, headerRow);
        }
        drawRow(pdf, row);
        drawRule(pdf, pdf.document.y);
    }
}
