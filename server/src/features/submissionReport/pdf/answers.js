import { isFilled } from '@chalkline/domain/submissions';
import { drawRule, ensureSpace, getColumns, getContentWidth } from '../../../exports/pdf/document.js';
import {
    buildPhotoFigure,
    drawMissingImage,
    drawPhotoGrid,
    measurePhotoGrid,
    PHOTO_COLUMN_COUNT,
} from '../../../exports/pdf/photoGrid.js';
import { drawParagraph, drawText, measureParagraph, measureTextHeight } from '../../../exports/pdf/text.js';
import { colors, margins, spacing, textStyles } from '../../../exports/pdf/theme.js';

const ROW_PADDING = 4;
// A text up to this height stays on one page. A taller one starts wherever this much is left.
const MAX_UNBROKEN_HEIGHT = 80;
const SIGNATURE_SIZE = { width: 180, height: 56 };
// A photo is erased if its file was also used as a signature.
const ERASED_PHOTO_SIZE = { width: 4, height: 3 };
const SECONDARY_STYLE = { ...textStyles.body, color: colors.secondaryText };

/** Labels take the first third of the page, and values the rest. */
function getRowColumns(pdf) {
    const [labelColumn, { x }] = getColumns(pdf, 3, spacing.md);
    return { labelColumn, valueColumn: { x, width: margins.left + getContentWidth(pdf) - x } };
}

/** Draws a rule, then `label` with what `drawValue()` draws beside it. `valueHeight` must fit on the same page. */
function drawRow(pdf, label, valueHeight, drawValue) {
    const { document } = pdf;
    const { labelColumn } = getRowColumns(pdf);
    const labelHeight = measureTextHeight(pdf, label, SECONDARY_STYLE, labelColumn.width);
    ensureSpace(pdf, Math.max(labelHeight, valueHeight) + 2 * ROW_PADDING);
    drawRule(pdf, document.y);

    const { pageNumber } = pdf;
    const top = document.y + ROW_PADDING;
    drawText(pdf, label, SECONDARY_STYLE, { ...labelColumn, y: top });
    document.y = top;
    drawValue();
    const labelBottom = pdf.pageNumber === pageNumber ? top + labelHeight : 0;
    document.y = Math.max(document.y, labelBottom) + ROW_PADDING;
}

function formatAnswer(answer, { t, formatDate, formatNumber }) {
    const { type, value } = answer;
    if (type === 'checkbox') {
        return value ? t('yes') : t('no');
    }
    if (!isFilled(value)) {
        return answer.isErased ? t('signatureErased') : t('noAnswer');
    }
    if (type === 'number') {
        return formatNumber(value);
    }
    return type === 'date' ? formatDate(value) : value;
}

function drawTextAnswer(pdf, answer) {
    const { valueColumn } = getRowColumns(pdf);
    const text = formatAnswer(answer, pdf.localizer);
    const style = isFilled(answer.value) || answer.type === 'checkbox' ? textStyles.body : SECONDARY_STYLE;
    const height = Math.min(measureParagraph(pdf, text, style, valueColumn.x), MAX_UNBROKEN_HEIGHT);
    drawRow(pdf, answer.label, height, () => drawParagraph(pdf, text, style, valueColumn.x));
}

async function drawSignatureAnswer(pdf, { label, value }) {
    const { document } = pdf;
    const bytes = await pdf.imageReader.readPreview(value);
    drawRow(pdf, label, SIGNATURE_SIZE.height, () => {
        const box = { x: getRowColumns(pdf).valueColumn.x, y: document.y, ...SIGNATURE_SIZE };
        if (bytes) {
            document.image(bytes, box.x, box.y, { fit: [box.width, box.height], valign: 'center' });
        } else {
            drawMissingImage(pdf, box);
        }
        document.y = box.y + box.height;
    });
}

async function drawPhotoAnswer(pdf, { label, value }, imagesByKey) {
    const figures = value.map((storageKey, index) => {
        const caption = pdf.localizer.t('photo', { position: index + 1 });
        const image = imagesByKey.get(storageKey) ?? { storageKey, ...ERASED_PHOTO_SIZE };
        return buildPhotoFigure(pdf, { ...image, annotations: [] }, { caption });
    });
    const labelHeight = measureTextHeight(pdf, label, SECONDARY_STYLE, getContentWidth(pdf));
    ensureSpace(pdf, labelHeight + 2 * ROW_PADDING + measurePhotoGrid(pdf, figures.slice(0, PHOTO_COLUMN_COUNT)));
    drawRule(pdf, pdf.document.y);
    const labelBox = { x: margins.left, y: pdf.document.y + ROW_PADDING, width: getContentWidth(pdf) };
    drawText(pdf, label, SECONDARY_STYLE, labelBox);
    pdf.document.y += ROW_PADDING;
    await drawPhotoGrid(pdf, figures);
}

/** Each of `answers` is a field with its `value`. */
export async function drawAnswers(pdf, answers, imagesByKey) {
    for (const answer of answers) {
        if (answer.type === 'photo' && isFilled(answer.value)) {
            await drawPhotoAnswer(pdf, answer, imagesByKey);
        } else if (answer.type === 'signature' && isFilled(answer.value)) {
            await drawSignatureAnswer(pdf, answer);
        } else {
            drawTextAnswer(pdf, answer);
        }
        await pdf.flush();
    }
}
