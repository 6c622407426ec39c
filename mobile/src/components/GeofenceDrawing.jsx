import { getDistanceM } from '@chalkline/domain/geofence';
import { StyleSheet } from 'react-native';
import { Circle, Line, Svg } from 'react-native-svg';
import { colors } from '../constants/theme';

const WIDTH = 320;
const HEIGHT = 150;
const MARGIN = 20;
const CENTER_Y = HEIGHT / 2;

function Dot({ x, color }) {
    return (
        <>
            <Circle cx={x} cy={CENTER_Y} r={15} fill={color} opacity={0.16} />
            <Circle cx={x} cy={CENTER_Y} r={7} fill={color} stroke={colors.card} strokeWidth={3} />
        </>
    );
}

/** The geofence and the distance of `position`, to one scale. It shows no direction. */
export function GeofenceDrawing({ site, position, isOutside }) {
    const radiusM = Math.max(site.geofenceRadiusM, 1);
    const distanceM = position ? getDistanceM(site, position) : 0;
    const spanM = radiusM + Math.max(radiusM, distanceM);
    const scale = Math.min((CENTER_Y - MARGIN) / radiusM, (WIDTH - 3 * MARGIN) / spanM);
    const siteX = (WIDTH - spanM * scale) / 2 + radiusM * scale;
    const positionX = siteX + distanceM * scale;
    return (
        <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Circle
                cx={siteX}
                cy={CENTER_Y}
                r={radiusM * scale}
                fill={colors.geofence}
                stroke={colors.action}
                strokeWidth={2}
            />
            <Line
                x1={siteX}
                y1={CENTER_Y}
                x2={positionX}
                y2={CENTER_Y}
                stroke={colors.secondaryText}
                strokeWidth={2}
                strokeDasharray="4 5"
            />
            <Dot x={siteX} color={colors.primary} />
            {position && <Dot x={positionX} color={isOutside ? colors.badge : colors.progress} />}
        </Svg>
    );
}
