import { AppText } from '@chalkline/mobile/src/components/AppText';
import { Button } from '@chalkline/mobile/src/components/Button';
import { IconButton } from '@chalkline/mobile/src/components/IconButton';
import { Sheet } from '@chalkline/mobile/src/components/Sheet';
import { Touchable } from '@chalkline/mobile/src/components/Touchable';
import { colors, radii, spacing } from '@chalkline/mobile/src/constants/theme';
import { DATE_LOCALES } from '@chalkline/mobile/src/i18n/formatters';
import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { set } from 'date-fns/set';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

function listIndexes(length) {
    return Array.from({ length }, (_, index) => index);
}

function DateGrid({ dates, pattern, columnCount, value, onChange }) {
    return (
        <View style={styles.grid}>
            {dates.map((date) => {
                const isSelected = date.getTime() === value.getTime();
                return (
                    <Touchable
                        key={date.getTime()}
                        onPress={() => onChange(date)}
                        style={[styles.cell, isSelected && styles.selectedCell, { width: `${100 / columnCount}%` }]}
                    >
                        <AppText
                            variant="rowTitle"
                            secondary={date.getMonth() !== value.getMonth()}
                            style={isSelected && styles.selectedText}
                        >
                            {format(date, pattern)}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

function Calendar({ value, onChange }) {
    const locale = DATE_LOCALES[useTranslation().i18n.language];
    const firstOfMonth = set(value, { date: 1 });
    const dates = listIndexes(42).map((index) => addDays(firstOfMonth, index + 1 - getISODay(firstOfMonth)));
    const buttonProps = { color: colors.text, fill: colors.fill };
    return (
        <>
            <View style={styles.monthRow}>
                <IconButton
                    icon="chevron-left"
                    label="Previous month"
                    onPress={() => onChange(addMonths(value, -1))}
                    {...buttonProps}
                />
                <AppText variant="cardTitle">{format(value, 'LLLL yyyy', { locale })}</AppText>
                <IconButton
                    icon="chevron-right"
                    label="Next month"
                    onPress={() => onChange(addMonths(value, 1))}
                    {...buttonProps}
                />
            </View>
            <View style={styles.grid}>
                {dates.slice(0, 7).map((date) => (
                    <AppText key={date.getTime()} variant="caption" secondary centered style={styles.weekday}>
                        {format(date, 'EEEEEE', { locale })}
                    </AppText>
                ))}
            </View>
            <DateGrid dates={dates} pattern="d" columnCount={7} value={value} onChange={onChange} />
        </>
    );
}

function Clock({ value, onChange }) {
    const gridProps = { columnCount: 6, value, onChange };
    return (
        <>
            <AppText variant="display" centered>
                {format(value, 'HH:mm')}
            </AppText>
            <DateGrid dates={listIndexes(24).map((hours) => set(value, { hours }))} pattern="HH" {...gridProps} />
            <DateGrid
                dates={listIndexes(12).map((index) => set(value, { minutes: index * 5 }))}
                pattern=":mm"
                {...gridProps}
            />
        </>
    );
}

export function DateTimePicker({ title, mode, value, timeZone, onConfirm, onCancel }) {
    const { t } = useTranslation();
    const [selectedValue, setSelectedValue] = useState(timeZone ? new TZDate(value, timeZone) : value);
    const Input = mode === 'date' ? Calendar : Clock;
    return (
        <Sheet
            title={title}
            onClose={onCancel}
            footer={<Button label={t('common.done')} onPress={() => onConfirm(new Date(selectedValue.getTime()))} />}
        >
            <Input value={selectedValue} onChange={setSelectedValue} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    monthRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    weekday: { flex: 1 },
    cell: { height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
    selectedCell: { backgroundColor: colors.primary },
    selectedText: { color: colors.onDark },
});
