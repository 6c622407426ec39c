import { StyleSheet, View } from 'react-native';
import { colors, fonts, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function SectionHeader({ title, actionLabel, onAction }) {
    return (
        <View style={styles.row}>
            <AppText variant="cardTitle" role="heading" style={styles.title}>
                {title}
            </AppText>
            {onAction && (
                <Touchable onPress={onAction} hitSlop={14}>
                    <AppText variant="control" color={colors.primary} style={styles.action}>
                        {actionLabel}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
    action: { fontFamily: fonts.semibold },
});
