import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Gradient } from '../components/Gradient';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colors, fonts, radii, shadows, spacing, TAB_BAR_HEIGHT } from '../constants/theme';
import { playTapHaptic } from '../utils/feedback';

function TabButton({ tab: { name, icon, Badge }, isSelected, onPress }) {
    const { t } = useTranslation();
    const label = t(`common.tabs.${name}`);
    return (
        <Touchable role="tab" aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
            <View style={styles.iconFrame}>
                {isSelected && <Gradient style={[StyleSheet.absoluteFill, styles.indicator]} />}
                <Icon name={icon} color={isSelected ? colors.onDark : colors.secondaryText} />
                {Badge && <Badge style={styles.badge} />}
            </View>
            <AppText
                variant="tab"
                secondary
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={isSelected && styles.selectedLabel}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

export function TabBar({ tabs, state, navigation, insets }) {
    function selectTab(name) {
        playTapHaptic();
        navigation.navigate(name);
    }

    const bottom = Math.max(insets.bottom, spacing.md);
    return (
        <>
            <LinearGradient
                colors={[colors.transparentPage, colors.page, colors.page]}
                style={[styles.fade, { height: bottom + TAB_BAR_HEIGHT }]}
            />
            <View role="tablist" style={[styles.bar, { bottom }]}>
                {tabs.map((tab, index) => (
                    <TabButton
                        key={tab.name}
                        tab={tab}
                        isSelected={index === state.index}
                        onPress={() => selectTab(tab.name)}
                    />
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
    bar: {
        position: 'absolute',
        left: spacing.md,
        right: spacing.md,
        height: TAB_BAR_HEIGHT,
        flexDirection: 'row',
        paddingHorizontal: spacing.xs,
        borderRadius: radii.tabBar,
        backgroundColor: colors.card,
        boxShadow: shadows.floating,
    },
    tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
    iconFrame: { width: 44, height: 32, alignItems: 'center', justifyContent: 'center' },
    indicator: { borderRadius: radii.card },
    badge: { position: 'absolute', top: -3, right: -3 },
    selectedLabel: { fontFamily: fonts.semibold, color: colors.primary },
});
