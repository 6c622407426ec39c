import { MAX_BREAK_COUNT } from '@chalkline/domain/limits';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { TimeRangeFields } from './TimeRangeFields';
import { suggestBreak } from './timeValues';

/** Holds the form's `breaks`, each `{ startTime, endTime }`. */
export function BreakFields({ control, values, timeZone }) {
    const { t } = useTranslation();
    const { fields, append, remove } = useFieldArray({ control, name: 'breaks' });
    const canAdd = values.endTime !== null && fields.length < MAX_BREAK_COUNT;
    return (
        <>
            {fields.map(({ id }, index) => (
                <Card key={id} style={styles.card}>
                    <SectionHeader
                        title={t('timeRequests.form.break.title')}
                        actionLabel={t('timeRequests.form.break.remove')}
                        onAction={() => remove(index)}
                    />
                    <TimeRangeFields
                        control={control}
                        start={{ name: `breaks.${index}.startTime`, label: t('timeRequests.form.break.start') }}
                        end={{ name: `breaks.${index}.endTime`, label: t('timeRequests.form.break.end') }}
                        isEndEmpty={values.breaks[index]?.endTime === null}
                        messages={{ out_of_range: t('timeRequests.form.break.outsideWork') }}
                    />
                </Card>
            ))}
            {canAdd && (
                <Button
                    variant="secondary"
                    icon="coffee"
                    label={t('timeRequests.form.break.add')}
                    onPress={() => append(suggestBreak(values, timeZone))}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.md },
});
