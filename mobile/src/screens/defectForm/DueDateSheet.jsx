import { addDaysToDate } from '@chalkline/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DatePicker } from '../../components/DatePicker';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../hooks/useFormatters';

const QUICK_CHOICES = { today: 0, tomorrow: 1, threeDays: 3, oneWeek: 7, twoWeeks: 14 };

/** Calls `onChange` with a `YYYY-MM-DD` day, or null for no due date, and closes. */
export function DueDateSheet({ value, onChange, onClose }) {
    const { t } = useTranslation();
    const today = useFormatters().getToday();
    const [isCalendarOpen, setIsCalendarOpen] = useState(false);
    const title = t('defects.fields.dueDate');

    function selectDate(date) {
        onClose();
        onChange(date);
    }

    if (isCalendarOpen) {
        return <DatePicker title={title} value={value} onChange={onChange} onClose={onClose} />;
    }
    return (
        <Sheet title={title} onClose={onClose}>
            <PillRow wrap>
                {Object.entries(QUICK_CHOICES).map(([name, dayCount]) => {
                    const date = addDaysToDate(today, dayCount);
                    return (
                        <Pill
                            key={name}
                            label={t(`defectForm.due.${name}`)}
                            isSelected={date === value}
                            onPress={() => selectDate(date)}
                        />
                    );
                })}
            </PillRow>
            <ButtonRow>
                <Button variant="secondary" label={t('defects.due.none')} onPress={() => selectDate(null)} />
                <Button
                    variant="secondary"
                    icon="calendar"
                    label={t('common.chooseDate')}
                    onPress={() => setIsCalendarOpen(true)}
                />
            </ButtonRow>
        </Sheet>
    );
}
