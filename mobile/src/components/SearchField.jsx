import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, TOUCH_TARGET } from '../constants/theme';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

export function SearchField({ value, onChangeText, placeholder, outlined, style, ...props }) {
    const { t } = useTranslation();
    const clearButton = (
        <IconButton
            icon="x"
            label={t('common.clearSearch')}
            size={28}
            color={colors.text}
            fill={colors.fill}
            onPress={() => onChangeText('')}
        />
    );
    return (
        <TextBox
            icon="search"
            aria-label={placeholder}
            placeholder={placeholder}
            value={value}
            onChangeText={onChangeText}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            trailing={value !== '' && clearButton}
            style={[styles.field, outlined && styles.outlined, style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    field: { minHeight: TOUCH_TARGET, borderColor: colors.card },
    outlined: { borderColor: colors.divider },
});
