import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { AppText } from './AppText';

export function CountBadge({ count, fill = colors.badge, style }) {
    if (!count) {
        return null;
    }
    return (
        <View style={[styles.badge, { backgroundColor: fill }, style]}>
            <AppText variant="tab" color={colors.onDark} maxFontSizeMultiplier={1.1}>
                {count > 99 ? '99+' : count}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        minWidth: 19,
        height: 19,
        paddingHorizontal: 5,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
});
