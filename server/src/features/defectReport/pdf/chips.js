import { drawTextLine, measureTextWidth } from '../../../exports/pdf/text.js';
import { spacing, textStyles, tones } from '../../../exports/pdf/theme.js';

export const CHIP_HEIGHT = 16;
export const STATUS_TONES = {
    open: tones.blue,
    in_progress: tones.violet,
    ready_for_check: tones.teal,
    closed: tones.green,
};
export const PRIORITY_TONES = { low: tones.gray, medium: tones.amber, high: tones.orange, critical: tones.red };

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
