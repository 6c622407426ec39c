import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function IconText({
    icon,
    variant = 'caption',
    color = colors.secondaryText,
    iconColor = color,
    numberOfLines = 1,
    style,
    children,
}) {
    const isLarge = variant === 'body';
    return (
        <View style={[styles.row, { gap: isLarge ? spacing.sm : spacing.xs }, style]}>
            <Icon name={icon} size={isLarge ? 16 : 13} color={iconColor} />
            <AppText variant={variant} color={color} numberOfLines={numberOfLines} style={styles.text}>
                {children}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
    text: { flexShrink: 1 },
});
