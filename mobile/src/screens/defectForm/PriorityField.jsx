import { DEFECT_PRIORITIES } from '@chalkline/domain/defects';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormField } from '../../components/form/FormField';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing, tones, TOUCH_TARGET } from '../../constants/theme';
import { PRIORITY_STYLES } from '../defects/defectStyles';

function PriorityOption({ priority, isSelected, onPress }) {
    const { t } = useTranslation();
    const tone = tones[PRIORITY_STYLES[priority].tone];
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            onPress={onPress}
            style={[
                styles.option,
                isSelected && { borderWidth: 2, borderColor: tone.text, backgroundColor: tone.fill },
            ]}
        >
            <AppText
                variant={isSelected ? 'label' : 'control'}
                color={isSelected ? tone.text : colors.text}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
            >
                {t(`defects.priority.${priority}`)}
            </AppText>
        </Touchable>
    );
}

export function PriorityField({ control }) {
    const { t } = useTranslation();
    return (
        <FormField control={control} name="priority" label={t('defects.fields.priority')}>
            {({ value, onChange }) => (
                <View role="radiogroup" style={styles.row}>
                    {DEFECT_PRIORITIES.map((priority) => (
                        <PriorityOption
                            key={priority}
                            priority={priority}
                            isSelected={priority === value}
                            onPress={() => onChange(priority)}
                        />
                    ))}
                </View>
            )}
        </FormField>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    option: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.card,
    },
});
