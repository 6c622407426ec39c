import { drawFactGrid, measureFactGrid } from '../../../exports/pdf/blocks.js';
import { CHIP_HEIGHT, drawChips } from '../../../exports/pdf/chips.js';
import { drawRule, ensureSpace, getContentWidth } from '../../../exports/pdf/document.js';
import { buildPhotoFigure, drawPhotoGrid, measurePhotoGrid } from '../../../exports/pdf/photoGrid.js';
import {
    drawParagraph,
    drawText,
    drawTextLine,
    measureParagraph,
    measureTextHeight,
} from '../../../exports/pdf/text.js';
import { colors, fonts, margins, RADIUS, spacing, textStyles, tones } from '../../../exports/pdf/theme.js';
import { buildExcerptFigure } from './plans.js';
import { PRIORITY_TONES, STATUS_TONES } from './tones.js';

const FACT_COLUMN_COUNT = 4;
const BADGE = { width: 44, height: 36, textOffset: 10 };
const TITLE_INDENT = BADGE.width + 2 * spacing.sm;
// A defect up to this height stays on one page. A taller one starts wherever MIN_START_HEIGHT is left.
const MAX_UNBROKEN_HEIGHT = 480;
const MIN_START_HEIGHT = 200;
const SEPARATOR_HEIGHT = 12;
const SEPARATOR_RULE_OFFSET = 3;
const NUMBER_STYLE = { ...textStyles.subheading, color: colors.onDark };
const REPAIR_CAPTION_STYLE = { ...textStyles.caption, font: fonts.semibold, color: tones.green.text };

function listChips({ status, priority, closedOn, isOverdue }, { t, formatDate }) {
    const statusLabel = closedOn ? t('closedOn', { date: formatDate(closedOn) }) : t(`status.${status}`);
    return [
        { label: statusLabel, tone: STATUS_TONES[status] },
        { label: t(`priority.${priority}`), tone: PRIORITY_TONES[priority] },
        ...(isOverdue ? [{ label: t('overdue'), tone: tones.red }] : []),
    ];
}

function listFacts(defect, { t, formatDate }) {
    return [
        { label: t('fields.location'), value: defect.locationNote },
        { label: t('fields.trade'), value: defect.trade },
        { label: t('fields.responsible'), value: defect.responsibleNames.join(', ') },
        { label: t('fields.dueDate'), value: defect.dueDate && formatDate(defect.dueDate) },
    ].map((fact) => ({ ...fact, value: fact.value || '–' }));
}

function listFigures(pdf, defect, planImages) {
    const { t, formatDate } = pdf.localizer;
    const { number } = defect;
    return [
        ...defect.photos.map((photo, index) =>
            buildPhotoFigure(pdf, photo, { caption: t('photo', { number, position: index + 1 }) }),
        ),
        ...defect.repairPhotos.map((photo) =>
            buildPhotoFigure(pdf, photo, {
                caption: t('repairPhoto', { number, date: formatDate(photo.addedOn) }),
                captionStyle: REPAIR_CAPTION_STYLE,
            }),
        ),
        ...(defect.plan ? [buildExcerptFigure(pdf, defect, planImages)] : []),
    ];
}

function layOutHeader(pdf, defect) {
    const titleWidth = getContentWidth(pdf) - TITLE_INDENT;
    const chipOffset = measureTextHeight(pdf, defect.title, textStyles.subheading, titleWidth) + spacing.xs;
    return { titleWidth, chipOffset, height: chipOffset + CHIP_HEIGHT + spacing.xs };
}

function drawHeader(pdf, defect, { titleWidth, chipOffset, height }) {
    const { document, localizer } = pdf;
    const [x, top] = [margins.left + TITLE_INDENT, document.y];
    const numberBox = { x: margins.left, y: top + BADGE.textOffset, width: BADGE.width, align: 'center' };
    document.roundedRect(margins.left, top, BADGE.width, BADGE.height, RADIUS).fill(STATUS_TONES[defect.status].text);
    drawTextLine(pdf, `#${defect.number}`, NUMBER_STYLE, numberBox);
    drawText(pdf, defect.title, textStyles.subheading, { x, y: top, width: titleWidth });

    const chipsEnd = drawChips(pdf, listChips(defect, localizer), { x, y: top + chipOffset });
    const origin = localizer.t('recorded', { date: localizer.formatDate(defect.createdOn), name: defect.creatorName });
    drawTextLine(pdf, origin, textStyles.caption, {
        x: chipsEnd,
        y: top + chipOffset + spacing.xs,
        width: x + titleWidth - chipsEnd,
        align: 'right',
    });
    document.y = top + height;
}

async function drawDefect(pdf, defect, { planImages, isFirst }) {
    const { document } = pdf;
    const header = layOutHeader(pdf, defect);
    const facts = listFacts(defect, pdf.localizer);
    const figures = listFigures(pdf, defect, planImages);
    const height =
        SEPARATOR_HEIGHT +
        header.height +
        measureFactGrid(pdf, facts, FACT_COLUMN_COUNT) +
        (defect.description ? measureParagraph(pdf, defect.description, textStyles.body) + spacing.xs : 0) +
        measurePhotoGrid(pdf, figures);
    ensureSpace(pdf, height <= MAX_UNBROKEN_HEIGHT ? height : MIN_START_HEIGHT);

    if (!isFirst && document.y > margins.top) {
        drawRule(pdf, document.y + SEPARATOR_RULE_OFFSET);
        document.y += SEPARATOR_HEIGHT;
    }
    drawHeader(pdf, defect, header);
    drawFactGrid(pdf, facts, FACT_COLUMN_COUNT);
    if (defect.description) {
        drawParagraph(pdf, defect.description, textStyles.body);
        document.y += spacing.xs;
    }
    await drawPhotoGrid(pdf, figures);
}

export async function drawDefects(pdf, defects, planImages) {
    for (const [index, defect] of defects.entries()) {
        await drawDefect(pdf, defect, { planImages, isFirst: index === 0 });
    }
}
