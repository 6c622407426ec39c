import { checkLocation, getDistanceM } from '../src/geofence.js';

const METERS_PER_DEGREE = (6_371_000 * Math.PI) / 180;
const SITE = { lat: 54, lng: 10, geofenceRadiusM: 200, locationCheckRequired: true };

function buildPosition(distanceM, accuracyM) {
    return { lat: SITE.lat + distanceM / METERS_PER_DEGREE, lng: SITE.lng, accuracyM };
}

test('measures a quarter of the equator with a radius of 6,371,000 m', () => {
    expect(getDistanceM({ lat: 0, lng: 0 }, { lat: 0, lng: 90 })).toBeCloseTo(10_007_543.4, 0);
});

test('measures the short way across the 180th meridian', () => {
    expect(getDistanceM({ lat: 60, lng: 179.999 }, { lat: 60, lng: -179.999 })).toBeCloseTo(111.2, 1);
});

test.each([
    [199.9, null, null],
    [200.1, null, 'outside_geofence'],
    [229.9, 30, null],
    [230.1, 30, 'outside_geofence'],
    [299.9, 5000, null],
    [300.1, 5000, 'outside_geofence'],
])('judges a distance of %d m with accuracy %p as refusal %p', (distanceM, accuracyM, expectedCode) => {
    expect(checkLocation(SITE, buildPosition(distanceM, accuracyM)).refusalCode).toBe(expectedCode);
});

test('reports the rounded distance and the radius without the allowance', () => {
    expect(checkLocation(SITE, buildPosition(850.3, 20))).toMatchObject({ distanceM: 850, allowedM: 200 });
});

test('refuses a required check without a position', () => {
    expect(checkLocation(SITE, null).refusalCode).toBe('position_required');
});

test('refuses a required check without site coordinates', () => {
    expect(checkLocation({ ...SITE, lat: null, lng: null }, buildPosition(0)).refusalCode).toBe('no_site_coordinates');
});

test('accepts 0 as a coordinate', () => {
    expect(checkLocation({ ...SITE, lng: 0 }, { lat: 54, lng: 0 }).refusalCode).toBeNull();
});

test('reports the distance without a refusal where no check is required', () => {
    const result = checkLocation({ ...SITE, locationCheckRequired: false }, buildPosition(850));

    expect(result).toMatchObject({ refusalCode: null, distanceM: 850 });
});
