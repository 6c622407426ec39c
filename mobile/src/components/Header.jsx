import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { HeaderBackdrop } from './HeaderBackdrop';
import { IconButton } from './IconButton';
import { useScrollOffset } from './Screen';

/** How far a header reaches behind a lead Card. */
export const LEAD_CARD_OVERLAP = 46;

const LEADING_ICONS = { back: 'arrow-left', close: 'x' };

/**
 * `leading` is 'back', 'close', or 'none' for a tab's large title. `overlap` extends the backdrop behind the
 * content, and scrolls away with it. `dark` omits the backdrop. Children go under the title.
 */
export function Header({
    title,
    subtitle,
    overline,
    leading = 'back',
    onLeadingPress,
    actions,
    overlap = 0,
    dark,
    children,
}) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const scrollOffset = useScrollOffset();
    const backdropStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: -Math.min(Math.max(scrollOffset.get(), 0), overlap) }],
    }));

    return (
        <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
            {!dark && (
                <Animated.View style={[styles.backdrop, { bottom: -overlap }, backdropStyle]}>
                    <HeaderBackdrop />
                </Animated.View>
            )}
            <View style={styles.titleRow}>
                {leading !== 'none' && (
                    <IconButton
                        icon={LEADING_ICONS[leading]}
                        label={t(`common.${leading}`)}
                        onPress={onLeadingPress ?? (() => navigation.goBack())}
                    />
                )}
                <View style={styles.titles}>
                    {Boolean(overline) && (
                        <AppText color={colors.onDark} numberOfLines={1}>
                            {overline}
                        </AppText>
                    )}
                    <AppText
                        role="heading"
                        variant={leading === 'none' ? 'title' : 'heading'}
                        color={colors.onDark}
                        numberOfLines={1}
                    >
                        {title}
                    </AppText>
                    {Boolean(subtitle) && (
                        <AppText variant="caption" color={colors.onDark} numberOfLines={1}>
                            {subtitle}
                        </AppText>
                    )}
                </View>
                {actions && <View style={styles.actions}>{actions}</View>}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
    backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
    titleRow: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titles: { flex: 1 },
    actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
