// A position is `{ x, y }` from 0 to 1 on the plan. A layout holds the `viewport` and the unzoomed `planSize`
// in points. The plan is centered in the viewport, and zooms around that center.

export const MAX_SCALE = 12;

/** The margin zooms with the plan, so that a pin at the edge can be moved clear of the controls. */
export const PLAN_MARGIN = { horizontal: 12, vertical: 72 };

const REGION_STEPS_PER_VIEWPORT = 4;
// Half a viewport, half a step and a marker's width.
const REGION_RADIUS_IN_VIEWPORTS = 0.75;

export function getPlanLayout(plan, viewport) {
    const factor = Math.min(
        (viewport.width - 2 * PLAN_MARGIN.horizontal) / plan.width,
        (viewport.height - 2 * PLAN_MARGIN.vertical) / plan.height,
    );
    return { viewport, planSize: { width: Math.ceil(plan.width * factor), height: Math.ceil(plan.height * factor) } };
}

/** Converts a point of the unzoomed viewport to a position. Returns null for a point beside the plan. */
export function getPositionAt({ viewport, planSize }, point) {
    const x = 0.5 + (point.x - viewport.width / 2) / planSize.width;
    const y = 0.5 + (point.y - viewport.height / 2) / planSize.height;
    return x >= 0 && x <= 1 && y >= 0 && y <= 1 ? { x, y } : null;
}

export function getCenteringTransform({ planSize }, position, scale) {
    return {
        scale,
        translateX: (0.5 - position.x) * planSize.width * scale,
        translateY: (0.5 - position.y) * planSize.height * scale,
    };
}

/** The visible region as its `scale` and center `x`, `y`. It changes in steps, so a gesture causes few renders. */
export function getRegion({ viewport, planSize }, transform) {
    'worklet';
    const scale = 2 ** (Math.floor(2 * Math.log2(Math.min(Math.max(transform.scale, 1), MAX_SCALE))) / 2);
    const getCenter = (translation, planLength, viewportLength) => {
        const step = viewportLength / REGION_STEPS_PER_VIEWPORT / (planLength * scale);
        return 0.5 - Math.round(translation / (planLength * transform.scale) / step) * step;
    };
    return {
        scale,
        x: getCenter(transform.translateX, planSize.width, viewport.width),
        y: getCenter(transform.translateY, planSize.height, viewport.height),
    };
}

export function isInRegion({ viewport, planSize }, region, position) {
    return (
        Math.abs(position.x - region.x) * planSize.width * region.scale <=
            viewport.width * REGION_RADIUS_IN_VIEWPORTS &&
        Math.abs(position.y - region.y) * planSize.height * region.scale <= viewport.height * REGION_RADIUS_IN_VIEWPORTS
    );
}
