import { getInstant, getLocalDate, getLocalTime } from '@chalkline/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DatePicker } from '../../components/DatePicker';
import { SelectBox } from '../../components/SelectBox';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useRuntime';
import { useOrganization } from '../../hooks/useWorkspace';

// With large text, the two boxes no longer fit in one row and stack.
const DATE_WIDTH = 170;
const TIME_WIDTH = 110;

/** Edits a UTC timestamp as a day and a time in the organization's zone. */
export function InstantInput({ label, value, hasError, onChange }) {
    const { t } = useTranslation();
    const { timeZone } = useOrganization();
    const { formatDate } = useFormatters();
    const { DateTimePicker } = useServices().components;
    const { fontScale } = useWindowDimensions();
    const [pickerMode, setPickerMode] = useState(null);
    const date = getLocalDate(value, timeZone);
    const time = getLocalTime(value, timeZone);
    const dateLabel = t('appointments.form.dateLabel', { field: label });
    const timeLabel = t('appointments.form.timeLabel', { field: label });
    const closePicker = () => setPickerMode(null);

    return (
        <View style={styles.row}>
            <View style={[styles.cell, { flexBasis: DATE_WIDTH * fontScale }]}>
                <SelectBox
                    label={dateLabel}
                    text={formatDate(date, 'weekdayDayMonth')}
                    hasError={hasError}
                    onPress={() => setPickerMode('date')}
                />
            </View>
            <View style={[styles.cell, { flexBasis: TIME_WIDTH * fontScale }]}>
                <SelectBox label={timeLabel} text={time} hasError={hasError} onPress={() => setPickerMode('time')} />
            </View>
            {pickerMode === 'date' && (
                <DatePicker
                    title={dateLabel}
                    value={date}
                    onChange={(pickedDate) => onChange(getInstant(pickedDate, time, timeZone))}
                    onClose={closePicker}
                />
            )}
            {pickerMode === 'time' && (
                <DateTimePicker
                    title={timeLabel}
                    mode="time"
                    timeZone={timeZone}
                    value={new Date(value)}
                    onCancel={closePicker}
                    onConfirm={(instant) => {
                        closePicker();
                        onChange(getInstant(date, getLocalTime(instant, timeZone), timeZone));
                    }}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    cell: { flexGrow: 1 },
});
