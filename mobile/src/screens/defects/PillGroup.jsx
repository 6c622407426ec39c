import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { spacing } from '../../constants/theme';
import { toggleValue } from '../../utils/collections';

/** A multiple choice among `options`, each `{ value, label, icon }`. It is hidden without options. */
export function PillGroup({ title, options, values, onChange }) {
    return (
        options.length > 0 && (
            <View style={styles.group}>
                <AppText variant="label">{title}</AppText>
                <PillRow wrap>
                    {options.map(({ value, label, icon }) => (
                        <Pill
                            key={value}
                            label={label}
                            icon={icon}
                            isSelected={values.includes(value)}
                            onPress={() => onChange(toggleValue(values, value))}
                        />
                    ))}
                </PillRow>
            </View>
        )
    );
}

const styles = StyleSheet.create({
    group: { gap: spacing.sm },
});
