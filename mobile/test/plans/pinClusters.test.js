import { CLUSTER_DISTANCE, clusterDefects } from '../../src/screens/plans/pinClusters';

const PLAN_SIZE = { width: 400, height: 200 };

function buildDefect(x, y) {
    return { pin: { x, y } };
}

function buildScatteredDefects(count) {
    return Array.from({ length: count }, (_, index) => buildDefect((index * 0.7549) % 1, (index * 0.5698) % 1));
}

test('groups the pins that crowd and leaves the others alone', () => {
    const [first, second, distant] = [buildDefect(0.1, 0.5), buildDefect(0.15, 0.5), buildDefect(0.9, 0.5)];

    expect(clusterDefects([first, distant, second], PLAN_SIZE, 1)).toEqual([[first, second], [distant]]);
});

test('separates a cluster at a larger scale', () => {
    const [first, second] = [buildDefect(0.1, 0.5), buildDefect(0.15, 0.5)];

    expect(clusterDefects([first, second], PLAN_SIZE, 3)).toEqual([[first], [second]]);
});

test('puts each of 1,000 pins in exactly one cluster', () => {
    const clusteredDefects = clusterDefects(buildScatteredDefects(1000), PLAN_SIZE, 2).flat();

    expect([clusteredDefects.length, new Set(clusteredDefects).size]).toEqual([1000, 1000]);
});

test('keeps the markers of 1,000 pins apart', () => {
    const pins = clusterDefects(buildScatteredDefects(1000), PLAN_SIZE, 1).map(([defect]) => defect.pin);

    const distances = pins.flatMap((pin, index) =>
        pins
            .slice(index + 1)
            .map(({ x, y }) => Math.hypot((x - pin.x) * PLAN_SIZE.width, (y - pin.y) * PLAN_SIZE.height)),
    );
    expect(Math.round(Math.min(...distances))).toBeGreaterThanOrEqual(CLUSTER_DISTANCE);
});
