import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormField } from '../../components/form/FormField';
import { Touchable } from '../../components/Touchable';
import { colors, radii, TOUCH_TARGET } from '../../constants/theme';
import { useDayFormatter } from '../time/useDayFormatter';
import { listRangeDates, listSelectedDates } from './absenceDates';

// Slightly under a seventh, so that rounding never wraps Sunday to the next row.
const COLUMN_PERCENT = 14.28;

function DayToggle({ date, isSelected, onChange }) {
    const formatDay = useDayFormatter();
    const color = isSelected ? colors.onDark : colors.secondaryText;
    return (
        <Touchable
            role="checkbox"
            aria-label={formatDay(date, 'fullDate')}
            aria-checked={isSelected}
            onPress={() => onChange(!isSelected)}
            style={styles.cell}
        >
            <View style={[styles.day, isSelected && styles.selectedDay]}>
                <AppText variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
                    {formatDay(date, 'weekday')}
                </AppText>
                <AppText variant="cardTitle" color={color}>
                    {formatDay(date, 'day')}
                </AppText>
            </View>
        </Touchable>
    );
}

/** Selects days within the form's date range. A range of over a week is laid out like a calendar. */
export function AbsenceDaysField({ control, values }) {
    const { t } = useTranslation();
    const dates = listRangeDates(values);
    const selectedDates = listSelectedDates(values);
    if (dates.length < 2) {
        return null;
    }
    const emptyColumnCount = dates.length > 7 ? getISODay(parseISO(dates[0])) - 1 : 0;
    return (
        <FormField
            control={control}
            name="selectionByDate"
            label={t('timeRequests.form.days')}
            hint={t('timeRequests.form.daysHint')}
            messages={{ required: t('timeRequests.form.daysRequired') }}
        >
            {({ value, onChange }) => (
                <View style={styles.grid}>
                    <View style={{ width: `${emptyColumnCount * COLUMN_PERCENT}%` }} />
                    {dates.map((date) => (
                        <DayToggle
                            key={date}
                            date={date}
                            isSelected={selectedDates.includes(date)}
                            onChange={(isSelected) => onChange({ ...value, [date]: isSelected })}
                        />
                    ))}
                </View>
            )}
        </FormField>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
    cell: { width: `${COLUMN_PERCENT}%`, padding: 2 },
    day: {
        minHeight: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.card,
    },
    selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
});
