import {
    getCenteringTransform,
    getPlanLayout,
    getPositionAt,
    getRegion,
    isInRegion,
} from '../../src/screens/plans/planGeometry';

const LAYOUT = getPlanLayout({ width: 4000, height: 2000 }, { width: 424, height: 600 });

test('fits a plan into the viewport within its margin', () => {
    expect(LAYOUT.planSize).toEqual({ width: 400, height: 200 });
});

test('converts a point to a position on the plan', () => {
    expect(getPositionAt(LAYOUT, { x: 112, y: 350 })).toEqual({ x: 0.25, y: 0.75 });
});

test('has no position for a point beside the plan', () => {
    expect(getPositionAt(LAYOUT, { x: 112, y: 150 })).toBeNull();
});

test.each([1, 1.9, 5, 12])('includes the corners of the viewport in the region at scale %d', (scale) => {
    const region = getRegion(LAYOUT, getCenteringTransform(LAYOUT, { x: 0.31, y: 0.62 }, scale));

    const corners = [-1, 1].map((sign) => ({
        x: 0.31 + (sign * 212) / (400 * scale),
        y: 0.62 + (sign * 300) / (200 * scale),
    }));

    expect(corners.map((corner) => isInRegion(LAYOUT, region, corner))).toEqual([true, true]);
});

test('excludes a position far outside the viewport from the region', () => {
    const region = getRegion(LAYOUT, getCenteringTransform(LAYOUT, { x: 0.2, y: 0.5 }, 8));

    expect(isInRegion(LAYOUT, region, { x: 0.5, y: 0.5 })).toBe(false);
});
