import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { describeFieldError } from '../../i18n/errorText';
import { AppText } from '../AppText';
import { IconText } from '../IconText';
import { useScrollToView } from './FormContent';

/**
 * Puts a label, a hint and the error around `children({ value, onChange, onBlur, hasError })`.
 * `messages` maps error codes to this field's own wording.
 */
export function FormField({ control, name, label, hint, messages, style, children }) {
    const { t } = useTranslation();
    const {
        field: { ref: focusHandle, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    const scrollToView = useScrollToView();
    const viewRef = useRef(null);
    // react-hook-form focuses the first invalid field after a blocked submit.
    useImperativeHandle(focusHandle, () => ({ focus: () => scrollToView?.(viewRef.current) }));

    return (
        <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
            {Boolean(label) && <AppText variant="label">{label}</AppText>}
            {children({ value, onChange, onBlur, hasError: Boolean(error) })}
            {error && (
                <View role="alert">
                    <IconText icon="alert-circle" variant="chip" color={colors.danger} numberOfLines={4}>
                        {messages?.[error.message] ?? describeFieldError(t, error.message)}
                    </IconText>
                </View>
            )}
            {Boolean(hint) && !error && (
                <AppText variant="caption" secondary>
                    {hint}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
});
