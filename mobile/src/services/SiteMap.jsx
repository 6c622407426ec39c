import { getDistanceM } from '@chalkline/domain/geofence';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { colors } from '../constants/theme';

const METERS_PER_DEGREE = 111_195;
const MARGIN_FACTOR = 1.3;

function toCoordinate({ lat, lng }) {
    return { latitude: lat, longitude: lng };
}

function getRegion(site, position) {
    const spanM = (getDistanceM(site, position) + 2 * site.geofenceRadiusM) * MARGIN_FACTOR;
    const latitudeDelta = Math.min(spanM / METERS_PER_DEGREE, 90);
    return {
        latitude: (site.lat + position.lat) / 2,
        longitude: (site.lng + position.lng) / 2,
        latitudeDelta,
        longitudeDelta: Math.min(latitudeDelta / Math.cos((site.lat * Math.PI) / 180), 180),
    };
}

/** Fills its parent with `site` (`{ lat, lng, geofenceRadiusM }`) and an optional `position`. It takes no touches. */
export function SiteMap({ site, position, isOutside }) {
    return (
        <View style={[StyleSheet.absoluteFill, styles.passive]}>
            <MapView
                region={getRegion(site, position ?? site)}
                toolbarEnabled={false}
                userInterfaceStyle="light"
                style={StyleSheet.absoluteFill}
            >
                <Circle
                    center={toCoordinate(site)}
                    radius={site.geofenceRadiusM}
                    strokeWidth={2}
                    strokeColor={colors.action}
                    fillColor={colors.geofence}
                />
                <Marker coordinate={toCoordinate(site)} pinColor={colors.primary} />
                {position && (
                    <Marker coordinate={toCoordinate(position)} pinColor={isOutside ? colors.badge : colors.progress} />
                )}
            </MapView>
        </View>
    );
}

const styles = StyleSheet.create({
    passive: { pointerEvents: 'none' },
});
