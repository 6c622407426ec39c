import { StyleSheet } from 'react-native';
import { colors, radii, TOUCH_TARGET } from '../constants/theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. Its default colors suit a header or a dark screen. */
export function IconButton({
    icon,
    label,
    size = 44,
    color = colors.onDark,
    fill = colors.onDarkFill,
    badgeCount,
    style,
    ...props
}) {
    return (
        <Touchable
            aria-label={label}
            hitSlop={Math.max(0, (TOUCH_TARGET - size) / 2)}
            style={[styles.button, { width: size, height: size, backgroundColor: fill }, style]}
            {...props}
        >
            <Icon name={icon} size={Math.round(size / 2)} color={color} />
            <CountBadge count={badgeCount} style={styles.badge} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    badge: { position: 'absolute', top: -3, right: -3 },
});
