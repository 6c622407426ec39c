import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { colors } from '../constants/theme';

/** Open while mounted. `mode` is 'date' or 'time'. Without `timeZone`, `value` is shown in the phone's zone. */
export function DateTimePicker({ title, mode, value, timeZone, onConfirm, onCancel }) {
    const { t, i18n } = useTranslation();
    const [selectedValue, setSelectedValue] = useState(value);
    const pickerProps = { mode, value: selectedValue, timeZoneName: timeZone };

    // Android shows a dialog of its own. The iOS picker is an inline view.
    if (Platform.OS === 'android') {
        return (
            <NativeDateTimePicker
                {...pickerProps}
                is24Hour
                onValueChange={(event, date) => onConfirm(date)}
                onDismiss={onCancel}
            />
        );
    }
    return (
        <Sheet
            title={title}
            onClose={onCancel}
            footer={<Button label={t('common.done')} onPress={() => onConfirm(selectedValue)} />}
        >
            <NativeDateTimePicker
                {...pickerProps}
                display={mode === 'date' ? 'inline' : 'spinner'}
                locale={i18n.language}
                themeVariant="light"
                accentColor={colors.primary}
                onValueChange={(event, date) => setSelectedValue(date)}
                style={styles.picker}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
});
