import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { LEAD_CARD_OVERLAP } from '../../components/Header';
import { HeaderBackdrop } from '../../components/HeaderBackdrop';
import { Logo } from '../../components/Logo';
import { colors, spacing } from '../../constants/theme';

const SKYLINE_MIN_WINDOW_HEIGHT = 760;
// Room under the focused field for the next field and the button.
const KEYBOARD_CLEARANCE = 110;

const SKYLINE_PATH = [
    'M14 120V62h70v58M14 82h70M14 102h70M38 62v58M62 62v58',
    'M100 120V90l44-14 44 14v30M122 120v-20h44v20',
    'M204 120V78h52v42M204 99h52M230 78v42',
    'M318 120V24l5-22 5 22v96M318 40l10 12-10 12 10 12-10 12 10 12-10 12',
    'M236 22h140v8H236zM250 22l73-20 47 20M262 30v22M250 52h24v8h-24zM360 30v12h14V30',
].join('');

/** The brand header that a lead Card overlaps, for the screens before sign-in. */
export function AuthLayout({ children }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const hasSkyline = useWindowDimensions().height >= SKYLINE_MIN_WINDOW_HEIGHT;
    return (
        <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} bounces={false} keyboardShouldPersistTaps="handled">
            <View style={[styles.header, hasSkyline && styles.tallHeader, { paddingTop: insets.top + spacing.xxl }]}>
                <HeaderBackdrop>
                    {hasSkyline && (
                        <Svg
                            width="100%"
                            height={120}
                            viewBox="0 0 390 120"
                            preserveAspectRatio="xMidYMax meet"
                            style={styles.skyline}
                        >
                            <Path d={SKYLINE_PATH} fill="none" stroke={colors.onDarkLine} strokeWidth={1.5} />
                        </Svg>
                    )}
                </HeaderBackdrop>
                <View style={styles.logo}>
                    <Logo size={72} />
                </View>
                <AppText variant="display" color={colors.onDark}>
                    {t('common.appName')}
                </AppText>
                <AppText color={colors.onDark} centered>
                    {t('auth.tagline')}
                </AppText>
            </View>
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}>{children}</View>
        </KeyboardAwareScrollView>
    );
}

const styles = StyleSheet.create({
    header: { alignItems: 'center', paddingHorizontal: spacing.gutter, paddingBottom: LEAD_CARD_OVERLAP + spacing.xl },
    tallHeader: { paddingBottom: LEAD_CARD_OVERLAP + 126 },
    skyline: { position: 'absolute', bottom: LEAD_CARD_OVERLAP },
    logo: { marginBottom: spacing.sm },
    content: { gap: spacing.md, marginTop: -LEAD_CARD_OVERLAP, paddingHorizontal: spacing.gutter },
});
