const METERS_PER_DEGREE = (6_371_000 * Math.PI) / 180;

export const CHECKED_SITE = { lat: 54.3151, lng: 10.1472, geofenceRadiusM: 200, locationCheckRequired: true };

/** Returns the position that lies `distanceM` north of CHECKED_SITE. */
export function buildPosition(distanceM) {
    return { lat: CHECKED_SITE.lat + distanceM / METERS_PER_DEGREE, lng: CHECKED_SITE.lng, accuracyM: 10 };
}

/** Returns the UTC timestamp of an `HH:mm` time on a fixed day in the past. */
export function getTimestamp(time) {
    return `2025-10-06T${time}:00.000Z`;
}

export async function createClosedEntry(user, project, { clockIn, ...changes }) {
    const entry = await user.createRecord('timeEntries', { projectId: project.id, clockIn });
    return user.updateRecord('timeEntries', entry.id, changes);
}
