import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radii, tones } from '../../constants/theme';
import { STATUS_STYLES } from '../defects/defectStyles';

export const PIN_SIZE = 34;
export const LARGE_PIN_SIZE = 44;

// The theme's shadows are too soft to separate a white border from white paper.
const MARKER_SHADOW = '0 1px 4px rgba(30, 41, 59, 0.45)';

/** A drop whose tip is its bottom left corner. */
function PinShape({ size, color, children }) {
    const shape = { width: size, height: size, borderRadius: size / 2, borderBottomLeftRadius: 0 };
    return <View style={[styles.pin, shape, { backgroundColor: color }]}>{children}</View>;
}

/** A defect has no number until the server has received it. */
export function DefectPin({ defect, size }) {
    const fontSize = Math.round(size * (defect.number > 99 ? 0.3 : 0.4));
    return (
        <PinShape size={size} color={tones[STATUS_STYLES[defect.status].tone].text}>
            {defect.number ? (
                <AppText variant="label" color={colors.onDark} allowFontScaling={false} style={{ fontSize }}>
                    {defect.number}
                </AppText>
            ) : (
                <Icon
                    name={defect.syncState === 'failed' ? 'alert-circle' : 'clock'}
                    size={size / 2}
                    color={colors.onDark}
                />
            )}
        </PinShape>
    );
}

export function DraftPin() {
    return (
        <PinShape size={LARGE_PIN_SIZE} color={colors.badge}>
            <Icon name="crosshair" size={22} color={colors.onDark} />
        </PinShape>
    );
}

export function ClusterBadge({ count }) {
    return (
        <View style={styles.cluster}>
            <Icon name="map-pin" size={12} color={colors.text} />
            <AppText variant="label" allowFontScaling={false} numberOfLines={1} style={count > 99 && styles.longCount}>
                {count}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    pin: {
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: colors.card,
        boxShadow: MARKER_SHADOW,
    },
    cluster: {
        minWidth: 40,
        height: PIN_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        paddingHorizontal: 4,
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: colors.text,
        backgroundColor: colors.card,
        boxShadow: MARKER_SHADOW,
    },
    longCount: { fontSize: 11 },
});
