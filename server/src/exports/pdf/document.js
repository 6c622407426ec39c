import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { PDFDocument } from 'pdfkit';
import { applyTextStyle, drawTextLine } from './text.js';
import { colors, fonts, margins, spacing, textStyles } from './theme.js';

const HEADER_Y = 26;
const FOOTER_HEIGHT = 34;
const CORNER_TEXT_WIDTH = 130;

export function getContentWidth({ document }) {
    return document.page.width - margins.left - margins.right;
}

export function getRemainingHeight({ document }) {
    return document.page.height - margins.bottom - document.y;
}

/** Divides the content width into `count` equal columns, each `{ x, width }`. */
export function getColumns(pdf, count, gap) {
    const width = (getContentWidth(pdf) - gap * (count - 1)) / count;
    return Array.from({ length: count }, (_, index) => ({ x: margins.left + index * (width + gap), width }));
}

export function splitIntoRows(items, columnCount) {
    return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, index) =>
        items.slice(index * columnCount, (index + 1) * columnCount),
    );
}

export function addPage({ document }, layout = 'portrait') {
    document.addPage({ size: 'A4', layout, margins });
}

/** Starts a new page unless `height` fits on the current one. */
export function ensureSpace(pdf, height) {
    if (height > getRemainingHeight(pdf)) {
        addPage(pdf);
    }
}

export function drawRule(pdf, y, { x = margins.left, width = getContentWidth(pdf), color = colors.divider } = {}) {
    pdf.document
        .moveTo(x, y)
        .lineTo(x + width, y)
        .lineWidth(0.6)
        .stroke(color);
}

function drawMarginLine(pdf, y, leftText, rightText) {
    const width = getContentWidth(pdf) - CORNER_TEXT_WIDTH;
    const cornerBox = { x: margins.left + width, y, width: CORNER_TEXT_WIDTH, align: 'right' };
    drawTextLine(pdf, leftText, textStyles.caption, { x: margins.left, y, width });
    drawTextLine(pdf, rightText, textStyles.caption, cornerBox);
}

function drawHeaderAndFooter(pdf) {
    const { document, localizer, title, subtitle, author, pageNumber } = pdf;
    // The first page has the title block instead.
    if (pageNumber > 1) {
        drawMarginLine(pdf, HEADER_Y, subtitle, title);
    }
    const footerY = document.page.height - FOOTER_HEIGHT;
    drawRule(pdf, footerY - spacing.sm);
    drawMarginLine(pdf, footerY, author, localizer.t('common.page', { number: pageNumber }));

    // A paragraph that caused this page break continues with its own style.
    applyTextStyle(pdf, pdf.paragraphStyle);
    document.x = margins.left;
    document.y = margins.top;
}

// PDFKit ignores backpressure, so its bytes are read between blocks rather than piped.
async function flushDocument(document, output) {
    // Lets other requests run between two blocks.
    await setImmediate();
    if (output.destroyed) {
        throw new Error('The output stream closed before the PDF was complete');
    }
    const bytes = document.read();
    if (bytes && !output.write(bytes)) {
        await once(output, 'drain');
    }
}

/** Writes the A4 document that `drawContent(pdf)` draws to `output`, and ends that stream. */
export async function writePdf(output, { title, subtitle, author, localizer, imageReader }, drawContent) {
    const document = new PDFDocument({
        autoFirstPage: false,
        pdfVersion: '1.7',
        font: fonts.regular,
        lang: localizer.locale,
        displayTitle: true,
        info: { Title: `${title} · ${subtitle}`, Author: author, Creator: 'Chalkline' },
    });
    const pdf = {
        document,
        title,
        subtitle,
        author,
        localizer,
        imageReader,
        pageNumber: 0,
        paragraphStyle: textStyles.body,
        flush: () => flushDocument(document, output),
    };
    document.on('pageAdded', () => {
        pdf.pageNumber += 1;
        drawHeaderAndFooter(pdf);
    });

    addPage(pdf);
    await drawContent(pdf);
    document.end();
    document.pipe(output);
}
