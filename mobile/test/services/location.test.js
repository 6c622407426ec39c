import * as Location from 'expo-location';
import { location } from '../../src/services/location';

jest.mock('expo-location', () => ({
    Accuracy: { High: 4 },
    getCurrentPositionAsync: jest.fn(),
    getForegroundPermissionsAsync: jest.fn(),
    getLastKnownPositionAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 52.52, longitude: 13.4, accuracy: 8 } };
const POSITION = { lat: 52.52, lng: 13.4, accuracyM: 8 };

test.each([
    ['denied', { granted: false }],
    ['precise', { granted: true, ios: { accuracy: 'full' } }],
    ['precise', { granted: true, android: { accuracy: 'fine' } }],
    ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
    ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
])('reports the access "%s" for the permission %j', async (expectedAccess, permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await location.getAccess()).toBe(expectedAccess);
    expect(await location.requestAccess()).toBe(expectedAccess);
});

test('reports that location services are off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await location.isEnabled()).toBe(false);
});

test('measures the position with high accuracy', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(FIX);

    expect(await location.measurePosition()).toEqual(POSITION);
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Location.Accuracy.High });
});

test('finds a position of the last 2 minutes', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(FIX);

    expect(await location.findRecentPosition()).toEqual(POSITION);
    expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 120_000 });
});

test('returns null without a recent position', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);

    expect(await location.findRecentPosition()).toBeNull();
});
