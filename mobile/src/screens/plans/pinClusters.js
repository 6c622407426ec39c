/** The least distance between two markers on screen, in points. */
export const CLUSTER_DISTANCE = 44;

const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((column) => [-1, 0, 1].map((row) => [column, row]));

function getCellKey({ x, y }, [columnOffset, rowOffset] = [0, 0]) {
    return `${Math.floor(x / CLUSTER_DISTANCE) + columnOffset}/${Math.floor(y / CLUSTER_DISTANCE) + rowOffset}`;
}

function findNearbyCluster(clustersByCell, point) {
    return NEIGHBOR_OFFSETS.flatMap((offset) => clustersByCell.get(getCellKey(point, offset)) ?? []).find(
        (cluster) => Math.hypot(cluster.point.x - point.x, cluster.point.y - point.y) < CLUSTER_DISTANCE,
    );
}

/**
 * Groups the defects whose pins crowd on a plan that is drawn at `scale` times `planSize`.
 * Returns a list of defects for each marker. The marker belongs at the pin of the first one.
 */
export function clusterDefects(defects, planSize, scale) {
    const clustersByCell = new Map();
    for (const defect of defects) {
        const point = { x: defect.pin.x * planSize.width * scale, y: defect.pin.y * planSize.height * scale };
        const cluster = findNearbyCluster(clustersByCell, point);
        if (cluster) {
            cluster.defects.push(defect);
        } else {
            const cellKey = getCellKey(point);
            clustersByCell.set(cellKey, [...(clustersByCell.get(cellKey) ?? []), { point, defects: [defect] }]);
        }
    }
    return [...clustersByCell.values()].flat().map((cluster) => cluster.defects);
}
