import { DEFECT_STATUSES } from '@chalkline/domain/defects';
import pLimit from 'p-limit';
import { drawSectionHeading } from '../../../exports/pdf/blocks.js';
import { CHIP_HEIGHT, drawChips } from '../../../exports/pdf/chips.js';
import { addPage, getContentWidth, getRemainingHeight } from '../../../exports/pdf/document.js';
import { drawFrame, drawMissingImage, fitSize } from '../../../exports/pdf/photoGrid.js';
import { drawTextLine, measureTextWidth } from '../../../exports/pdf/text.js';
import { colors, margins, spacing, textStyles } from '../../../exports/pdf/theme.js';
import { STATUS_TONES } from './tones.js';

// About 250 dpi across a landscape page.
export const PLAN_EDGE_PX = 2600;
const PIN_RADIUS = 8.5;
const PIN_TEXT_OFFSET = 6;
const PIN_STYLE = { ...textStyles.label, color: colors.onDark };
const EXCERPT_ASPECT_RATIO = 4 / 3;
const EXCERPT_ZOOM = 3;

/** Centers the defect's number on its position in `planBox`, the rectangle that the whole plan covers. */
function drawPin(pdf, { number, status, pin }, planBox) {
    const label = String(number);
    const width = Math.max(2 * PIN_RADIUS, measureTextWidth(pdf, label, PIN_STYLE) + PIN_RADIUS);
    const left = planBox.x + pin.x * planBox.width - width / 2;
    const centerY = planBox.y + pin.y * planBox.height;
    pdf.document.roundedRect(left, centerY - PIN_RADIUS, width, 2 * PIN_RADIUS, PIN_RADIUS);
    pdf.document.lineWidth(1.2).fillAndStroke(STATUS_TONES[status].text, colors.onDark);
    drawTextLine(pdf, label, PIN_STYLE, { x: left, y: centerY - PIN_TEXT_OFFSET, width, align: 'center' });
}

function drawPlanImage({ document }, image, { x, y, width, height }) {
    document.image(image, x, y, { width, height });
}

function drawLegend(pdf, defects) {
    const top = pdf.document.y;
    const chips = DEFECT_STATUSES.map((status) => {
        const count = defects.filter((defect) => defect.status === status).length;
        return {
            label: `${pdf.localizer.t(`status.${status}`)} · ${count}`,
            tone: { text: colors.onDark, fill: STATUS_TONES[status].text },
        };
    });
    drawChips(pdf, chips, { x: margins.left, y: top });
    pdf.document.y = top + CHIP_HEIGHT + spacing.md;
}

function drawPlanPage(pdf, plan, image, defects) {
    addPage(pdf, plan.width > plan.height ? 'landscape' : 'portrait');
    drawSectionHeading(pdf, pdf.localizer.t('planTitle', { name: plan.name }));
    drawLegend(pdf, defects);
    const size = fitSize(plan.width / plan.height, getContentWidth(pdf), getRemainingHeight(pdf));
    const box = { x: (pdf.document.page.width - size.width) / 2, y: pdf.document.y, ...size };
    drawFrame(pdf, box, () => (image ? drawPlanImage(pdf, image, box) : drawMissingImage(pdf, box)));
    defects.forEach((defect) => drawPin(pdf, defect, box));
}

/** Starts to resize the plans, one at a time and off the main thread. Returns plan id → promise of JPEG bytes. */
export function startResizingPlans({ imageReader }, plans) {
    const limitConcurrency = pLimit(1);
    return new Map(
        plans.map(({ id, storageKey }) => [
            id,
            limitConcurrency(() => imageReader.readResizedOriginal(storageKey, PLAN_EDGE_PX)),
        ]),
    );
}

/** Draws one page for each plan. Returns the embedded images by plan id, which the excerpts reuse. */
export async function drawPlanPages(pdf, { plans, defects }, resizedPlans) {
    const planImages = new Map();
    for (const plan of plans) {
        const bytes = await resizedPlans.get(plan.id);
        const image = bytes && pdf.document.openImage(bytes);
        const pinnedDefects = defects.filter((defect) => defect.plan?.id === plan.id);
        drawPlanPage(pdf, plan, image, pinnedDefects);
        planImages.set(plan.id, image);
        await pdf.flush();
    }
    return planImages;
}

/** The offset on one axis that centers the pin, or comes as close as the plan's edge allows. */
function getExcerptOffset(pinFraction, planLength, boxLength) {
    const edgeMargin = 2 * PIN_RADIUS;
    const centeredOffset = boxLength / 2 - pinFraction * planLength;
    return Math.min(edgeMargin, Math.max(boxLength - planLength - edgeMargin, centeredOffset));
}

function drawExcerpt(pdf, defect, image, box) {
    const { plan, pin } = defect;
    const scale = EXCERPT_ZOOM * Math.max(box.width / plan.width, box.height / plan.height);
    const [width, height] = [plan.width * scale, plan.height * scale];
    const planBox = {
        x: box.x + getExcerptOffset(pin.x, width, box.width),
        y: box.y + getExcerptOffset(pin.y, height, box.height),
        width,
        height,
    };
    drawPlanImage(pdf, image, planBox);
    drawPin(pdf, defect, planBox);
}

/** Builds the photo grid figure that shows the surroundings of the defect's pin. */
export function buildExcerptFigure(pdf, defect, planImages) {
    return {
        caption: pdf.localizer.t('planTitle', { name: defect.plan.name }),
        aspectRatio: EXCERPT_ASPECT_RATIO,
        loadImage: () => planImages.get(defect.plan.id),
        drawImage: (image, box) => drawExcerpt(pdf, defect, image, box),
    };
}
