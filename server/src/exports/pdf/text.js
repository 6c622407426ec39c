import { margins } from './theme.js';

const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };
const SYMBOL_REPLACEMENTS = { '≤': '<=', '≥': '>=', '≠': '!=', '≈': '~', '→': '->', '←': '<-', '↔': '<->', '⌀': 'Ø' };
const SYMBOL_PATTERN = new RegExp(`[${Object.keys(SYMBOL_REPLACEMENTS).join('')}]`, 'g');

// The font has no glyph for these symbols, nor for tabs and other control characters.
export function toPrintableText(text) {
    return text
        .normalize('NFC')
        .replace(SYMBOL_PATTERN, (symbol) => SYMBOL_REPLACEMENTS[symbol])
        .replace(/\r\n?/g, '\n')
        .replace(/(?!\n)\p{Cc}/gu, ' ');
}

// Only a paragraph keeps line breaks: in a box, they could make a short text taller than the page.
function toInlineText(text) {
    return toPrintableText(text).replace(/\s*\n\s*/g, ' ');
}

export function applyTextStyle({ document }, style) {
    document.font(style.font).fontSize(style.size).fillColor(style.color);
}

export function measureTextWidth({ document }, text, style) {
    return document.font(style.font).fontSize(style.size).widthOfString(toInlineText(text));
}

// Most texts fit on one line, and those skip PDFKit's line wrapper.
export function measureTextHeight(pdf, text, style, width) {
    return measureTextWidth(pdf, text, style) <= width
        ? pdf.document.currentLineHeight(true)
        : pdf.document.heightOfString(toInlineText(text), { width });
}

/** Draws wrapped text into a box. It never breaks the page: text beyond `height` ends in an ellipsis. */
export function drawText(pdf, text, style, { x, y, width, height = pdf.document.page.height, align = 'left' }) {
    const { document } = pdf;
    const inlineText = toInlineText(text);
    applyTextStyle(pdf, style);
    const freeWidth = width - document.widthOfString(inlineText);
    if (freeWidth >= 0) {
        document.text(inlineText, x + freeWidth * ALIGNMENT_FACTORS[align], y, { lineBreak: false });
        document.y = y + document.currentLineHeight(true);
    } else {
        document.text(inlineText, x, y, { width, height, align, ellipsis: true });
    }
}

/** Draws one line, which ends in an ellipsis when `text` is wider than `box.width`. */
export function drawTextLine(pdf, text, style, box) {
    drawText(pdf, text, style, { ...box, height: style.size * 2 });
}

export function measureParagraph({ document }, text, style, x = margins.left) {
    const width = document.page.width - x - margins.right;
    return document.font(style.font).fontSize(style.size).heightOfString(toPrintableText(text), { width });
}

/** Draws text from `x` to the right margin, and continues it on as many pages as it needs. */
export function drawParagraph(pdf, text, style, x = margins.left) {
    pdf.paragraphStyle = style;
    applyTextStyle(pdf, style);
    pdf.document.text(toPrintableText(text), x, pdf.document.y);
}
