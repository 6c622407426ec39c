import { buildAnnotationShapes } from '@chalkline/domain/annotationShapes';
import { ensureSpace, getColumns, splitIntoRows } from './document.js';
import { applyTextStyle, drawTextLine, toPrintableText } from './text.js';
import { colors, fonts, RADIUS, spacing, textStyles } from './theme.js';

export const PHOTO_COLUMN_COUNT = 3;

const MAX_IMAGE_HEIGHT = 190;
const CAPTION_HEIGHT = 18;

/** Returns the largest `{ width, height }` with `aspectRatio` inside `maxWidth` × `maxHeight`. */
export function fitSize(aspectRatio, maxWidth, maxHeight) {
    const width = Math.min(maxWidth, maxHeight * aspectRatio);
    return { width, height: width / aspectRatio };
}

export function drawMissingImage(pdf, { x, y, width, height }) {
    const textBox = { x, y: y + height / 2 - textStyles.caption.size, width, align: 'center' };
    pdf.document.rect(x, y, width, height).fill(colors.fill);
    drawTextLine(pdf, pdf.localizer.t('common.missingImage'), textStyles.caption, textBox);
}

/** Clips what `drawContent(box)` draws to a rounded, outlined frame. */
export function drawFrame({ document }, box, drawContent) {
    const { x, y, width, height } = box;
    const radius = Math.min(RADIUS, width / 2, height / 2);
    document.save().roundedRect(x, y, width, height, radius).clip();
    drawContent(box);
    document.restore().roundedRect(x, y, width, height, radius).lineWidth(0.6).stroke(colors.divider);
}

function drawMarkupText(pdf, { text, x, y, color, fontSize, outlineWidth, outlineColor }) {
    const options = { baseline: 'alphabetic', lineBreak: false };
    applyTextStyle(pdf, { font: fonts.semibold, size: fontSize, color });
    pdf.document.lineWidth(outlineWidth).strokeColor(outlineColor);
    pdf.document.text(text, x, y, { ...options, stroke: true });
    pdf.document.text(text, x, y, options);
}

function drawPhoto(pdf, bytes, annotations, { x, y, width, height }) {
    const { document } = pdf;
    document.image(bytes, x, y, { width, height });
    document.save().translate(x, y).lineCap('round').lineJoin('round');
    for (const shape of buildAnnotationShapes(annotations, { width, height })) {
        if (shape.type === 'text') {
            drawMarkupText(pdf, { ...shape, text: toPrintableText(shape.text) });
        } else {
            document.path(shape.path).lineWidth(shape.strokeWidth).stroke(shape.color);
        }
    }
    document.restore();
}

/** Builds the grid figure of a photo, which is `{ storageKey, width, height, annotations }`. */
export function buildPhotoFigure(pdf, photo, { caption, captionStyle }) {
    return {
        caption,
        captionStyle,
        aspectRatio: photo.width / photo.height,
        loadImage: () => pdf.imageReader.readPreview(photo.storageKey),
        drawImage: (bytes, box) => drawPhoto(pdf, bytes, photo.annotations, box),
    };
}

function layOutRow(pdf, figures) {
    const columns = getColumns(pdf, PHOTO_COLUMN_COUNT, spacing.sm);
    const sizes = figures.map(({ aspectRatio }) => fitSize(aspectRatio, columns[0].width, MAX_IMAGE_HEIGHT));
    return { columns, sizes, height: Math.max(0, ...sizes.map((size) => size.height)) + CAPTION_HEIGHT };
}

export function measurePhotoGrid(pdf, figures) {
    return splitIntoRows(figures, PHOTO_COLUMN_COUNT).reduce((sum, row) => sum + layOutRow(pdf, row).height, 0);
}

async function drawRow(pdf, figures) {
    const images = await Promise.all(figures.map((figure) => figure.loadImage()));
    const { columns, sizes, height } = layOutRow(pdf, figures);
    ensureSpace(pdf, height);
    const top = pdf.document.y;
    figures.forEach(({ caption, captionStyle = textStyles.caption, drawImage }, index) => {
        const box = { x: columns[index].x, y: top, ...sizes[index] };
        drawFrame(pdf, box, () => (images[index] ? drawImage(images[index], box) : drawMissingImage(pdf, box)));
        drawTextLine(pdf, caption, captionStyle, { ...columns[index], y: top + box.height + spacing.xs });
    });
    pdf.document.y = top + height;
}

/**
 * Draws uncropped images in rows, with one row in memory at a time. A figure is
 * `{ caption, captionStyle, aspectRatio, loadImage(), drawImage(image, box) }`. A null image gets a placeholder.
 */
export async function drawPhotoGrid(pdf, figures) {
    for (const rowFigures of splitIntoRows(figures, PHOTO_COLUMN_COUNT)) {
        await drawRow(pdf, rowFigures);
        await pdf.flush();
    }
}
