const EARTH_RADIUS_M = 6_371_000;
const MAX_ACCURACY_ALLOWANCE_M = 100;

function toRadians(degrees) {
    return (degrees * Math.PI) / 180;
}

export function hasCoordinates(point) {
    return Number.isFinite(point?.lat) && Number.isFinite(point?.lng);
}

/** The haversine distance between two `{ lat, lng }` points. */
export function getDistanceM(from, to) {
    const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
    const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
    const haversine = latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function findRefusalCode(project, position) {
    if (!hasCoordinates(project)) {
        return 'no_site_coordinates';
    }
    if (!hasCoordinates(position)) {
        return 'position_required';
    }
    const allowanceM = Math.min(position.accuracyM ?? 0, MAX_ACCURACY_ALLOWANCE_M);
    return getDistanceM(project, position) <= project.geofenceRadiusM + allowanceM ? null : 'outside_geofence';
}

/** Judges a clock-in at `position`, which is `{ lat, lng, accuracyM }` or null. `refusalCode` is null if it passes. */
export function checkLocation(project, position) {
    const hasDistance = hasCoordinates(project) && hasCoordinates(position);
    return {
        refusalCode: project.locationCheckRequired ? findRefusalCode(project, position) : null,
        distanceM: hasDistance ? Math.round(getDistanceM(project, position)) : null,
        allowedM: project.geofenceRadiusM,
    };
}
