import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function Pill({ label, icon, isSelected = false, hidesLabel, ...props }) {
    const color = isSelected ? colors.onDark : colors.text;
    return (
        <Touchable
            aria-label={label}
            aria-selected={isSelected}
            hitSlop={5}
            style={[styles.pill, isSelected && styles.selected]}
            {...props}
        >
            {icon && <Icon name={icon} size={16} color={color} />}
            {!hidesLabel && (
                <AppText variant="control" color={color} numberOfLines={1} style={styles.label}>
                    {label}
                </AppText>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    pill: {
        minHeight: 38,
        maxWidth: 280,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: spacing.lg - 2,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.card,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
});
