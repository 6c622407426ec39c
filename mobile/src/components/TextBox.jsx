import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, inputFrame, MAX_FONT_SCALE, spacing } from '../constants/theme';
import { Icon } from './Icon';
import { useIsInSheet } from './Sheet';

/** A `compact` multiline box starts at one line. */
export function TextBox({ icon, trailing, compact, hasError, onBlur, style, ...inputProps }) {
    const [isFocused, setIsFocused] = useState(false);
    const Input = useIsInSheet() ? BottomSheetTextInput : TextInput;
    return (
        <View style={[styles.box, style, isFocused && styles.focused, hasError && styles.invalid]}>
            {icon && <Icon name={icon} />}
            <Input
                placeholderTextColor={colors.secondaryText}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                onFocus={() => setIsFocused(true)}
                onBlur={() => {
                    setIsFocused(false);
                    onBlur?.();
                }}
                style={[styles.input, inputProps.multiline && styles.multiline, compact && styles.compact]}
                {...inputProps}
            />
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    box: inputFrame,
    focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
    invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
    input: {
        flex: 1,
        minWidth: 0,
        alignSelf: 'stretch',
        padding: 0,
        fontFamily: fonts.regular,
        fontSize: 15,
        color: colors.text,
    },
    compact: { minHeight: 0 },
    multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
