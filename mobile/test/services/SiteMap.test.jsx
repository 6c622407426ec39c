import { render, screen } from '@testing-library/react-native';
import { colors } from '../../src/constants/theme';
import { SiteMap } from '../../src/services/SiteMap';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Circle: 'Circle', Marker: 'Marker' }));

const SITE = { lat: 54.3151, lng: 10.1472, geofenceRadiusM: 200 };
const SITE_COORDINATE = { latitude: SITE.lat, longitude: SITE.lng };
// The points 200 m north, south, east and west of SITE.
const GEOFENCE_EDGES = [
    { lat: 54.3169, lng: 10.1472 },
    { lat: 54.3133, lng: 10.1472 },
    { lat: 54.3151, lng: 10.1503 },
    { lat: 54.3151, lng: 10.1441 },
];

function listProps(type) {
    return screen.root.findAllByType(type).map(({ props }) => props);
}

function isOutsideRegion({ lat, lng }) {
    const [{ region }] = listProps('MapView');
    return (
        Math.abs(lat - region.latitude) > region.latitudeDelta / 2 ||
        Math.abs(lng - region.longitude) > region.longitudeDelta / 2
    );
}

test('draws the geofence around the site', () => {
    render(<SiteMap site={SITE} />);

    expect(listProps('Circle')).toMatchObject([{ center: SITE_COORDINATE, radius: 200 }]);
});

test('marks only the site without a position', () => {
    render(<SiteMap site={SITE} position={null} />);

    expect(listProps('Marker')).toMatchObject([{ coordinate: SITE_COORDINATE }]);
});

test.each([
    [true, colors.badge],
    [false, colors.progress],
])('marks a position with isOutside %p in %s', (isOutside, pinColor) => {
    render(<SiteMap site={SITE} position={{ lat: 54.32, lng: 10.15 }} isOutside={isOutside} />);

    expect(listProps('Marker')[1]).toMatchObject({ coordinate: { latitude: 54.32, longitude: 10.15 }, pinColor });
});

test.each([SITE, { lat: 54.3227, lng: 10.1472 }, { lat: 54.3151, lng: 10.13 }, { lat: 48.1, lng: 11.6 }])(
    'frames the whole geofence and the position $lat, $lng',
    (position) => {
        render(<SiteMap site={SITE} position={position} />);

        expect([...GEOFENCE_EDGES, position].filter(isOutsideRegion)).toEqual([]);
    },
);

test('limits the region for a position on another continent', () => {
    render(<SiteMap site={SITE} position={{ lat: -41, lng: 174 }} />);

    expect(listProps('MapView')[0].region.latitudeDelta).toBe(90);
});
