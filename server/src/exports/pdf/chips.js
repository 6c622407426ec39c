import { drawTextLine, measureTextWidth } from './text.js';
import { spacing, textStyles } from './theme.js';

export const CHIP_HEIGHT = 16;

const TEXT_OFFSET = 2;

/** Draws each `{ label, tone }` of `chips` in a row. Returns the x coordinate after the last one. */
export function drawChips(pdf, chips, { x, y }) {
    let left = x;
    for (const { label, tone } of chips) {
        const style = { ...textStyles.label, color: tone.text };
        const width = measureTextWidth(pdf, label, style) + 2 * spacing.sm;
        pdf.document.roundedRect(left, y, width, CHIP_HEIGHT, CHIP_HEIGHT / 2).fill(tone.fill);
        drawTextLine(pdf, label, style, { x: left, y: y + TEXT_OFFSET, width, align: 'center' });
        left += width + spacing.xs;
    }
    return left;
}
