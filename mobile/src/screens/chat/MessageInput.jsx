import { MAX_TEXT_LENGTH } from '@chalkline/domain/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, fonts, MAX_FONT_SCALE, spacing, textStyles, TOUCH_TARGET } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/text';

const NOTICE_MIN_LENGTH = MAX_TEXT_LENGTH - 200;

/** Counts characters near the limit. The input has no `maxLength`, which would cut pasted text without a word. */
export function LengthNotice({ length }) {
    const { t } = useTranslation();
    const { formatNumber } = useFormatters();
    if (length < NOTICE_MIN_LENGTH) {
        return null;
    }
    const isTooLong = length > MAX_TEXT_LENGTH;
    return (
        <AppText
            variant="chip"
            centered
            role={isTooLong ? 'alert' : undefined}
            color={isTooLong ? colors.danger : colors.secondaryText}
        >
            {joinDetails([
                isTooLong && t('chat.composer.tooLong'),
                t('chat.composer.length', { length: formatNumber(length), max: formatNumber(MAX_TEXT_LENGTH) }),
            ])}
        </AppText>
    );
}

export function MessageInput({ value, placeholder, onChangeText }) {
    const { fontScale } = useWindowDimensions();
    const singleLineHeight = textStyles.rowTitle.lineHeight * Math.min(fontScale, MAX_FONT_SCALE) + 2 * spacing.md;
    return (
        <View style={styles.frame}>
            <TextInput
                multiline
                aria-label={placeholder}
                placeholder={placeholder}
                placeholderTextColor={colors.secondaryText}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                value={value}
                onChangeText={onChangeText}
                // Without a height, a placeholder that wraps makes the empty input two lines high.
                style={[styles.input, value === '' && { height: singleLineHeight }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        justifyContent: 'center',
        borderRadius: TOUCH_TARGET / 2,
        borderWidth: 1,
        borderColor: colors.inputBorder,
        overflow: 'hidden',
    },
    input: {
        ...textStyles.rowTitle,
        maxHeight: 134,
        includeFontPadding: false,
        paddingVertical: spacing.md,
        paddingHorizontal: spacing.lg,
        fontFamily: fonts.regular,
        color: colors.text,
    },
});
