import { annotationsSchema } from '../src/annotations.js';
import { buildAnnotationShapes } from '../src/annotationShapes.js';
import { finishStroke, toAnnotationPoint } from '../src/annotationStrokes.js';

const SIZE = { width: 1000, height: 500 };

function buildAnnotation(type, ...points) {
    return { type, color: 'red', points };
}

function buildShape(annotation, size = SIZE) {
    return buildAnnotationShapes([annotation], size)[0];
}

function buildTextShape(text, point) {
    return buildShape({ ...buildAnnotation('text', point), text });
}

describe('buildAnnotationShapes', () => {
    test('an arrow has its head at the last point', () => {
        expect(buildShape(buildAnnotation('arrow', [0.1, 0.5], [0.5, 0.5])).path).toBe(
            'M 100.00 250.00 L 100.00 250.00 L 500.00 250.00 ' +
                'M 448.04 280.00 L 448.04 280.00 L 500.00 250.00 L 448.04 220.00',
        );
    });

    test('a circle dragged up and left fills the box between its points', () => {
        expect(buildShape(buildAnnotation('circle', [0.6, 0.8], [0.2, 0.4])).path).toBe(
            'M 600.00 300.00 A 200.00 100.00 0 1 0 200.00 300.00 A 200.00 100.00 0 1 0 600.00 300.00 Z',
        );
    });

    test('a pen stroke of one point is a dot', () => {
        expect(buildShape(buildAnnotation('pen', [0.5, 0.5])).path).toBe('M 500.00 250.00 L 500.00 250.00');
    });

    test('the stroke width follows the long edge of the photo', () => {
        expect(buildShape(buildAnnotation('pen', [0, 0]), { width: 250, height: 500 }).strokeWidth).toBe(6);
    });

    test('text starts at its point', () => {
        expect(buildTextShape('Crack', [0.2, 0.5])).toMatchObject({
            type: 'text',
            text: 'Crack',
            color: '#FF3B30',
            x: 200,
            y: 250,
            fontSize: 55,
        });
    });

    test('text in the top right corner moves inside the photo', () => {
        expect(buildTextShape('Crack', [1, 0])).toMatchObject({ x: 829.5, y: 55 });
    });

    test('text wider than the photo shrinks to fit', () => {
        expect(buildTextShape('a'.repeat(50), [0.5, 0.5])).toMatchObject({
            x: expect.closeTo(0),
            fontSize: expect.closeTo(32.26),
        });
    });
});

describe('toAnnotationPoint', () => {
    test('converts a touch to rounded fractions of the photo', () => {
        expect(toAnnotationPoint({ x: 333.33, y: 125 }, SIZE)).toEqual([0.333, 0.25]);
    });

    test('clamps a touch outside the photo to its edge', () => {
        expect(toAnnotationPoint({ x: -20, y: 600 }, SIZE)).toEqual([0, 1]);
    });
});

describe('finishStroke', () => {
    const longStroke = buildAnnotation('pen', ...Array.from({ length: 2001 }, (_, index) => [index / 2000, 0.5]));

    test('keeps only the ends of an arrow', () => {
        expect(finishStroke(buildAnnotation('arrow', [0, 0], [0.2, 0.7], [1, 1]))).toEqual(
            buildAnnotation('arrow', [0, 0], [1, 1]),
        );
    });

    test('drops a circle that is only a touch', () => {
        expect(finishStroke(buildAnnotation('circle', [0.5, 0.5], [0.51, 0.5]))).toBeNull();
    });

    test('downsamples a long pen stroke to the limit of the schema', () => {
        expect(annotationsSchema.parse([finishStroke(longStroke)])[0].points).toHaveLength(500);
    });

    test('keeps both ends of a downsampled stroke', () => {
        const { points } = finishStroke(longStroke);

        expect(points[0]).toEqual([0, 0.5]);
        expect(points.at(-1)).toEqual([1, 0.5]);
    });
});
