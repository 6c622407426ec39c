import { formatIsoDate } from '@chalkline/domain/dates';
import { parseISO } from 'date-fns/parseISO';
import { useFormatters } from '../hooks/useFormatters';
import { useServices } from '../hooks/useRuntime';

/** Picks a `YYYY-MM-DD` day with the system's picker. Open while mounted. */
export function DatePicker({ title, value, onChange, onClose }) {
    const { DateTimePicker } = useServices().components;
    const { getToday } = useFormatters();
    return (
        <DateTimePicker
            title={title}
            mode="date"
            value={parseISO(value ?? getToday())}
            onCancel={onClose}
            onConfirm={(date) => {
                onClose();
                onChange(formatIsoDate(date));
            }}
        />
    );
}
