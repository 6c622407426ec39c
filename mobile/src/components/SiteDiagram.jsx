import { StyleSheet } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';
import { colors } from '../constants/theme';
import { GeofenceDrawing } from './GeofenceDrawing';

/** Takes the map's place in an Android build without a map key. */
export function SiteDiagram(props) {
    return (
        <>
            <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
                <Defs>
                    <Pattern id="grid" width={20} height={20} patternUnits="userSpaceOnUse">
                        <Path d="M20 0H0V20" fill="none" stroke={colors.action} strokeOpacity={0.25} />
                    </Pattern>
                </Defs>
                <Rect width="100%" height="100%" fill={colors.tint} />
                <Rect width="100%" height="100%" fill="url(#grid)" />
            </Svg>
            <GeofenceDrawing {...props} />
        </>
    );
}
