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

test('does not request access that is already precise', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, android: { accuracy: 'fine' } });
    Location.requestForegroundPermissionsAsync.mockClear();

    await location.requestAccess();

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('requests an upgrade of approximate access', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, android: { accuracy: 'coarse' } });
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, android: { accuracy: 'fine' } });

    expect(await location.requestAccess()).toBe('precise');
});

test('reports that location services are off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await location.isEnabled()).toBe(false);
});

test('measures the position with high accuracy', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(FIX);

    expect(await location.measurePosition()).toEqual(POSITION);
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
        expect.objectContaining({ accuracy: Location.Accuracy.High }),
    );
});

test('measures the position without asking for network location', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(FIX);

    await location.measurePosition();

    expect(Location.getCurrentPositionAsync.mock.lastCall).toMatchObject([{ mayShowUserSettingsDialog: false }]);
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
