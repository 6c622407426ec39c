import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { DatePicker } from '../DatePicker';
import { IconButton } from '../IconButton';
import { SelectBox } from '../SelectBox';
import { FormField } from './FormField';

/** Holds a `YYYY-MM-DD` day, or null if it is `optional`. */
export function DateField({ label, optional, ...fieldProps }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const [isPicking, setIsPicking] = useState(false);
    return (
        <FormField label={label} {...fieldProps}>
            {({ value, onChange, hasError }) => (
                <View style={styles.row}>
                    <View style={styles.box}>
                        <SelectBox
                            label={label}
                            icon="calendar"
                            text={value && formatDate(value, 'dayMonthYear')}
                            placeholder={t('common.chooseDate')}
                            hasError={hasError}
                            onPress={() => setIsPicking(true)}
                        />
                    </View>
                    {optional && Boolean(value) && (
                        <IconButton
                            icon="x"
                            label={t('common.clearDate')}
                            color={colors.text}
                            fill={colors.fill}
                            onPress={() => onChange(null)}
                        />
                    )}
                    {isPicking && (
                        <DatePicker
                            title={label}
                            value={value}
                            onChange={onChange}
                            onClose={() => setIsPicking(false)}
                        />
                    )}
                </View>
            )}
        </FormField>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    box: { flex: 1 },
});
