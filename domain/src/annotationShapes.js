import { ANNOTATION_COLORS } from './annotations.js';

// As fractions of the photo's long edge, so that markup looks alike at every size.
const STROKE_WIDTH = 0.012;
const ARROW_HEAD_LENGTH = 0.06;
const FONT_SIZE = 0.055;
const ARROW_HEAD_ANGLE = Math.PI / 6;
// As fractions of the font size. They are estimates, since the app and the report use different fonts.
const CHARACTER_WIDTH = 0.62;
const DESCENDER_HEIGHT = 0.3;
// The outline keeps text readable on any surface. Its width is a fraction of the font size.
const TEXT_OUTLINE_WIDTH = 0.16;
const TEXT_OUTLINE_COLOR = '#1E293B';

function formatPoint([x, y]) {
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function buildLinePath(points) {
    return `M ${formatPoint(points[0])} ${points.map((point) => `L ${formatPoint(point)}`).join(' ')}`;
}

function buildArrowPath(points, longEdge) {
    const [tail, tip] = [points[0], points.at(-1)];
    const direction = Math.atan2(tip[1] - tail[1], tip[0] - tail[0]);
    const length = ARROW_HEAD_LENGTH * longEdge;
    const [left, right] = [direction - ARROW_HEAD_ANGLE, direction + ARROW_HEAD_ANGLE].map((angle) => [
        tip[0] - length * Math.cos(angle),
        tip[1] - length * Math.sin(angle),
    ]);
    return `${buildLinePath([tail, tip])} ${buildLinePath([left, tip, right])}`;
}

/** The ellipse inside the box that the first and the last point span. */
function buildCirclePath(points) {
    const [[x1, y1], [x2, y2]] = [points[0], points.at(-1)];
    const radii = formatPoint([Math.abs(x2 - x1) / 2, Math.abs(y2 - y1) / 2]);
    const [start, end] = [x1, x2].map((x) => formatPoint([x, (y1 + y2) / 2]));
    return `M ${start} A ${radii} 0 1 0 ${end} A ${radii} 0 1 0 ${start} Z`;
}

/** Moves `text` from its point, and shrinks it if necessary, so that it stays inside the photo. */
function layOutText(text, [x, y], { width, height }) {
    const widthInEms = text.length * CHARACTER_WIDTH;
    const fontSize = Math.min(FONT_SIZE * Math.max(width, height), width / widthInEms);
    return {
        text,
        x: Math.max(0, Math.min(x, width - widthInEms * fontSize)),
        y: Math.max(fontSize, Math.min(y, height - DESCENDER_HEIGHT * fontSize)),
        fontSize,
        outlineWidth: TEXT_OUTLINE_WIDTH * fontSize,
        outlineColor: TEXT_OUTLINE_COLOR,
    };
}

const PATH_BUILDERS = { arrow: buildArrowPath, circle: buildCirclePath, pen: buildLinePath };

/**
 * Lays markup out on a photo of `width` × `height`, for the app and the report. A shape is
 * `{ type: 'path', path, color, strokeWidth }` with an SVG path and round caps, or
 * `{ type: 'text', text, x, y, color, fontSize, outlineWidth, outlineColor }` with the start of its baseline.
 */
export function buildAnnotationShapes(annotations, { width, height }) {
    const longEdge = Math.max(width, height);
    return annotations.map(({ type, text, ...annotation }) => {
        const color = ANNOTATION_COLORS[annotation.color];
        const points = annotation.points.map(([x, y]) => [x * width, y * height]);
        if (type === 'text') {
            return { type, color, ...layOutText(text ?? '', points[0], { width, height }) };
        }
        return {
            type: 'path',
            path: PATH_BUILDERS[type](points, longEdge),
            color,
            strokeWidth: STROKE_WIDTH * longEdge,
        };
    });
}
