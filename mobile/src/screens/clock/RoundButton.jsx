import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';

const SIZES = {
    large: { diameter: 132, ringWidth: 9, iconSize: 36, textVariant: 'cardTitle' },
    small: { diameter: 76, ringWidth: 6, iconSize: 24, textVariant: 'chip' },
};

export function RoundButton({ icon, label, size = 'large', isBusy = false, onPress }) {
    const { diameter, ringWidth, iconSize, textVariant } = SIZES[size];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={isBusy}
            onPress={() => onPress()}
            style={[styles.ring, { padding: ringWidth }]}
        >
            <Gradient style={[styles.face, { width: diameter, height: diameter }]}>
                {isBusy ? (
                    <ActivityIndicator size={size} color={colors.onDark} />
                ) : (
                    <Icon name={icon} size={iconSize} color={colors.onDark} />
                )}
                <AppText variant={textVariant} color={colors.onDark} numberOfLines={1} adjustsFontSizeToFit>
                    {label}
                </AppText>
            </Gradient>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    ring: { alignSelf: 'center', borderRadius: radii.pill, backgroundColor: colors.tint },
    face: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        paddingHorizontal: spacing.xs,
        borderRadius: radii.pill,
        overflow: 'hidden',
    },
});
