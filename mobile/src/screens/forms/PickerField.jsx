import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { FormField } from '../../components/form/FormField';
import { SelectBox } from '../../components/SelectBox';
import { colors, fonts, inputFrame, spacing } from '../../constants/theme';

// The native pickers take strings, and no option is empty.
const NO_OPTION = '';

function OptionPicker({ label, options, value, onChange, style }) {
    const { t } = useTranslation();
    return (
        <Picker
            accessibilityLabel={label}
            prompt={label}
            selectedValue={value ?? NO_OPTION}
            onValueChange={(option) => onChange(option === NO_OPTION ? null : option)}
            numberOfLines={2}
            dropdownIconColor={colors.text}
            itemStyle={styles.wheelItem}
            style={style}
        >
            <Picker.Item label={t('forms.fill.chooseOption')} value={NO_OPTION} color={colors.secondaryText} />
            {options.map((option) => (
                <Picker.Item key={option} label={option} value={option} />
            ))}
        </Picker>
    );
}

// On iOS the picker is a wheel that is always expanded, so a SelectBox shows and hides it.
function WheelInput({ hasError, ...pickerProps }) {
    const { t } = useTranslation();
    const [isExpanded, setIsExpanded] = useState(false);

    function toggleWheel() {
        Keyboard.dismiss();
        setIsExpanded(!isExpanded);
    }

    return (
        <>
            <SelectBox
                label={pickerProps.label}
                text={pickerProps.value}
                placeholder={t('forms.fill.chooseOption')}
                hasError={hasError}
                onPress={toggleWheel}
            />
            {isExpanded && <OptionPicker {...pickerProps} />}
        </>
    );
}

function DialogInput({ hasError, ...pickerProps }) {
    return (
        <View style={[styles.frame, hasError && styles.invalid]}>
            <OptionPicker {...pickerProps} style={[styles.picker, !pickerProps.value && styles.placeholder]} />
        </View>
    );
}

const PickerInput = Platform.OS === 'ios' ? WheelInput : DialogInput;

/** Holds one of the strings in `options`, or null, chosen with the system's picker. */
export function PickerField({ label, options, ...fieldProps }) {
    return (
        <FormField label={label} {...fieldProps}>
            {(field) => <PickerInput label={label} options={options} {...field} />}
        </FormField>
    );
}

const styles = StyleSheet.create({
    frame: { ...inputFrame, paddingHorizontal: spacing.sm, overflow: 'hidden' },
    invalid: { borderColor: colors.danger },
    picker: {
        flex: 1,
        minWidth: 0,
        minHeight: inputFrame.minHeight,
        borderWidth: 0,
        fontFamily: fonts.regular,
        fontSize: 15,
        color: colors.text,
        backgroundColor: colors.card,
    },
    placeholder: { color: colors.secondaryText },
    wheelItem: { fontFamily: fonts.regular, fontSize: 17, color: colors.text },
});
