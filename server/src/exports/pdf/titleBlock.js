import { getContentWidth } from './document.js';
import { drawText, drawTextLine, measureTextHeight } from './text.js';
import { colors, margins, spacing, textStyles } from './theme.js';

const TOP = 42;
const PADDING = 22;
const CORNER_RADIUS = 14;
const LOGO_SIZE = 46;
const LOGO_VIEW_BOX_SIZE = 96;
const TITLE_OFFSET = 13;
const SUBTITLE_GAP = 2;

function drawLogo({ document }, x, y) {
    document
        .save()
        .translate(x, y)
        .scale(LOGO_SIZE / LOGO_VIEW_BOX_SIZE)
        .lineCap('round');
    document.roundedRect(0, 0, LOGO_VIEW_BOX_SIZE, LOGO_VIEW_BOX_SIZE, 24).fill(colors.onDark);
    document.path('M63.5 29.5a25 25 0 1 0 0 37').lineWidth(11).stroke(colors.primary);
    document.path('M47 48h33').lineWidth(5).stroke(colors.accent);
    document.circle(46.7, 48, 7.5).fill(colors.accent);
    document.restore();
}

function drawBackdrop({ document }, width, height) {
    const [right, bottom] = [margins.left + width, TOP + height];
    const gradient = document.linearGradient(margins.left, TOP, right, bottom);
    colors.gradient.forEach((color, index) => gradient.stop(index / (colors.gradient.length - 1), color));
    document.save().roundedRect(margins.left, TOP, width, height, CORNER_RADIUS).clip();
    document.rect(margins.left, TOP, width, height).fill(gradient);
    document.fillOpacity(0.07);
    document.circle(right - 30, TOP, 95).fill(colors.onDark);
    document.circle(right - 150, bottom + 15, 55).fill(colors.onDark);
    document.restore();
}

/** Opens the first page with the document's author, title and subtitle. */
export function drawTitleBlock(pdf) {
    const [authorStyle, titleStyle, subtitleStyle] = [textStyles.body, textStyles.title, textStyles.subheading].map(
        (style) => ({ ...style, color: colors.onDark }),
    );
    const blockWidth = getContentWidth(pdf);
    const [x, y] = [margins.left + PADDING, TOP + PADDING];
    const width = blockWidth - 3 * PADDING - LOGO_SIZE;
    const subtitleOffset = TITLE_OFFSET + measureTextHeight(pdf, pdf.title, titleStyle, width) + SUBTITLE_GAP;
    const blockHeight = 2 * PADDING + subtitleOffset + measureTextHeight(pdf, pdf.subtitle, subtitleStyle, width);

    drawBackdrop(pdf, blockWidth, blockHeight);
    drawLogo(pdf, x + width + PADDING, y);
    drawTextLine(pdf, pdf.author, authorStyle, { x, y, width });
    drawText(pdf, pdf.title, titleStyle, { x, y: y + TITLE_OFFSET, width });
    drawText(pdf, pdf.subtitle, subtitleStyle, { x, y: y + subtitleOffset, width });
    pdf.document.y = TOP + blockHeight + spacing.lg;
}
