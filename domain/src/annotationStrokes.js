import { MAX_POINT_COUNT } from './annotations.js';

const FRACTION_DIGITS = 3;
// An arrow or circle shorter than this fraction of the photo is an accidental touch.
const MIN_SHAPE_LENGTH = 0.03;

/** Converts a touch on a photo of `width` × `height` to an annotation's point. A touch outside moves to the edge. */
export function toAnnotationPoint({ x, y }, { width, height }) {
    return [x / width, y / height].map((fraction) =>
        Number(Math.min(1, Math.max(0, fraction)).toFixed(FRACTION_DIGITS)),
    );
}

/** Keeps at most MAX_POINT_COUNT evenly spaced points, with the first and the last. */
function downsamplePoints(points) {
    if (points.length <= MAX_POINT_COUNT) {
        return points;
    }
    const step = (points.length - 1) / (MAX_POINT_COUNT - 1);
    return Array.from({ length: MAX_POINT_COUNT }, (_, index) => points[Math.round(index * step)]);
}

/** Converts a stroke with every point that the finger passed to an annotation, or null for an accidental touch. */
export function finishStroke({ type, color, points }) {
    if (type === 'pen') {
        return { type, color, points: downsamplePoints(points) };
    }
    const [start, end] = [points[0], points.at(-1)];
    const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
    return length < MIN_SHAPE_LENGTH ? null : { type, color, points: [start, end] };
}
