import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function Banner({ message, tone = 'red', icon = 'alert-circle', actionLabel, onAction }) {
    const { text, fill } = tones[tone];
    return (
        <View role="alert" style={[styles.banner, { backgroundColor: fill }]}>
            <Icon name={icon} size={18} color={text} />
            <AppText variant="control" color={text} style={styles.message}>
                {message}
            </AppText>
            {onAction && (
                <Touchable onPress={onAction} hitSlop={14}>
                    <AppText variant="label" color={text} style={styles.action}>
                        {actionLabel}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: spacing.md,
        paddingVertical: 10,
        borderRadius: radii.input,
    },
    message: { flex: 1 },
    action: { textDecorationLine: 'underline' },
});
