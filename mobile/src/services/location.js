import * as Location from 'expo-location';

const RECENT_POSITION_AGE_MS = 120_000;
// Android's dialog asks for Google's network location, and declining it fails a request that GPS could answer.
const MEASUREMENT_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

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

    // On Android even a needless request pauses the activity, which the app takes for a move to the background.
    async requestAccess() {
        const access = await location.getAccess();
        return access === 'precise' ? access : toAccess(await Location.requestForegroundPermissionsAsync());
    },

    /** Has no timeout, and may never settle. */
    async measurePosition() {
        return toPosition(await Location.getCurrentPositionAsync(MEASUREMENT_OPTIONS));
    },

    async findRecentPosition() {
        const fix = await Location.getLastKnownPositionAsync({ maxAge: RECENT_POSITION_AGE_MS });
        return fix && toPosition(fix);
    },
};
