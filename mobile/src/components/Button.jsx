import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing, tones, TOUCH_TARGET } from '../constants/theme';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
    primary: { text: colors.onDark, fill: colors.primary },
    secondary: tones.blue,
    danger: tones.red,
    white: { text: colors.primary, fill: colors.card },
    text: { text: colors.primary, fill: 'transparent' },
};

export function Button({ label, icon, variant = 'primary', compact, isBusy = false, disabled, style, ...props }) {
    const { text, fill } = VARIANTS[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            hitSlop={compact ? 2 : 0}
            style={[
                styles.button,
                styles[variant],
                compact && styles.compact,
                disabled && styles.disabled,
                { backgroundColor: fill },
                style,
            ]}
            {...props}
        >
            {variant === 'primary' && <Gradient style={StyleSheet.absoluteFill} />}
            {isBusy ? <ActivityIndicator color={text} /> : icon && <Icon name={icon} size={18} color={text} />}
            <AppText variant={compact ? 'label' : 'cardTitle'} color={text} centered style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 54,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        borderRadius: radii.button,
        overflow: 'hidden',
    },
    white: { boxShadow: shadows.card },
    text: { minHeight: TOUCH_TARGET },
    compact: { minHeight: 44, gap: 6, borderRadius: radii.pill },
    disabled: { opacity: 0.5 },
    label: { flexShrink: 1 },
});
