import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { colors } from '../constants/theme';

// The library's component reopens its dialog, and so resets the selection, whenever a callback prop changes.
function AndroidDialog({ mode, value, timeZone, onConfirm, onCancel }) {
    const handleConfirm = useEffectEvent((event, date) => onConfirm(date));
    const handleCancel = useEffectEvent(() => onCancel());
    const [initialValue] = useState(value);

    useEffect(() => {
        DateTimePickerAndroid.open({
            mode,
            value: initialValue,
            timeZoneName: timeZone,
            is24Hour: true,
            onValueChange: handleConfirm,
            onDismiss: handleCancel,
            onError: handleCancel,
        });
        return () => {
            DateTimePickerAndroid.dismiss(mode);
        };
    }, [mode, initialValue, timeZone]);

    return null;
}

function IosSheet({ title, mode, value, timeZone, onConfirm, onCancel }) {
    const { t, i18n } = useTranslation();
    const [selectedValue, setSelectedValue] = useState(value);

    return (
        <Sheet
            title={title}
            onClose={onCancel}
            footer={<Button label={t('common.done')} onPress={() => onConfirm(selectedValue)} />}
        >
            <NativeDateTimePicker
                mode={mode}
                value={selectedValue}
                timeZoneName={timeZone}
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

/** Open while mounted. `mode` is 'date' or 'time'. Without `timeZone`, `value` is shown in the phone's zone. */
export const DateTimePicker = Platform.OS === 'android' ? AndroidDialog : IosSheet;

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
});
