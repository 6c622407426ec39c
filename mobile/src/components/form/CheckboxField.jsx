import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { Touchable } from '../Touchable';
import { FormField } from './FormField';

export function CheckboxField({ label, ...fieldProps }) {
    return (
        <FormField {...fieldProps}>
            {({ value, onChange }) => (
                <Touchable
                    role="checkbox"
                    aria-label={label}
                    aria-checked={value}
                    hitSlop={8}
                    onPress={() => onChange(!value)}
                    style={styles.row}
                >
                    <CheckMark isChecked={value} />
                    <AppText variant="rowTitle" style={styles.label}>
                        {label}
                    </AppText>
                </Touchable>
            )}
        </FormField>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    label: { flex: 1 },
});
