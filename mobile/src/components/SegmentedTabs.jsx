import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Pill tabs for a Header. `tabs` holds `{ value, label }`. */
export function SegmentedTabs({ tabs, value, onChange }) {
    return (
        <View role="tablist" style={styles.track}>
            {tabs.map((tab) => (
                <Touchable
                    key={tab.value}
                    role="tab"
                    aria-selected={tab.value === value}
                    hitSlop={5}
                    onPress={() => onChange(tab.value)}
                    style={[styles.tab, tab.value === value && styles.selected]}
                >
                    <AppText
                        variant="control"
                        color={tab.value === value ? colors.primary : colors.onDark}
                        numberOfLines={1}
                    >
                        {tab.label}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.onDarkWell },
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        minHeight: 38,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.sm,
        borderRadius: radii.pill,
    },
    selected: { backgroundColor: colors.card },
});
