import * as Location from 'expo-location';

const RECENT_POSITION_AGE_MS = 120_000;

function toAccess({ granted, ios, android }) {
    if (!granted) {
        return 'denied';
    }
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

function toPosition({ coords }) {
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}

/** Access is 'precise', 'approximate' or 'denied'. A position is `{ lat, lng, accuracyM }`. */
export const location = {
    isEnabled: () => Location.hasServicesEnabledAsync(),
    getAccess: async () => toAccess(await Location.getForegroundPermissionsAsync()),
    requestAccess: async () => toAccess(await Location.requestForegroundPermissionsAsync()),

    /** Has no timeout, and may never settle. */
    async measurePosition() {
        return toPosition(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
    },

    async findRecentPosition() {
        const fix = await Location.getLastKnownPositionAsync({ maxAge: RECENT_POSITION_AGE_MS });
        return fix && toPosition(fix);
    },
};
