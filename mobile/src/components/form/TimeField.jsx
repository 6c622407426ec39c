import { getInstant, getLocalTime } from '@chalkline/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useRuntime';
import { SelectBox } from '../SelectBox';
import { FormField } from './FormField';

// The picker needs an instant. In UTC, every time of day exists exactly once.
const PICKER_DATE = '2000-01-01';
const PICKER_ZONE = 'UTC';

/** Holds a time of day as `HH:mm`. */
export function TimeField({ label, ...fieldProps }) {
    const { t } = useTranslation();
    const { DateTimePicker } = useServices().components;
    const [isPicking, setIsPicking] = useState(false);
    return (
        <FormField label={label} {...fieldProps}>
            {({ value, onChange, hasError }) => (
                <>
                    <SelectBox
                        label={label}
                        icon="clock"
                        text={value}
                        placeholder={t('common.chooseTime')}
                        hasError={hasError}
                        onPress={() => setIsPicking(true)}
                    />
                    {isPicking && (
                        <DateTimePicker
                            title={label}
                            mode="time"
                            timeZone={PICKER_ZONE}
                            value={new Date(getInstant(PICKER_DATE, value ?? '12:00', PICKER_ZONE))}
                            onCancel={() => setIsPicking(false)}
                            onConfirm={(instant) => {
                                setIsPicking(false);
                                onChange(getLocalTime(instant, PICKER_ZONE));
                            }}
                        />
                    )}
                </>
            )}
        </FormField>
    );
}
