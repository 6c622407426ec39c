import { useState } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useNowSelector } from '../../hooks/useNowSelector';

/** The week or month on show, as `getPeriod(date)` gives it. `isCurrent` says whether it holds today. */
export function usePeriod(getPeriod, initialDate = null) {
    const today = useNowSelector(useFormatters().getToday);
    // Null follows today, also when the tab stays mounted over a weekend.
    const [selectedDate, setSelectedDate] = useState(initialDate);
    const date = selectedDate ?? today;
    const isInCurrentPeriod = (isoDate) => getPeriod(isoDate).from === getPeriod(today).from;
    return {
        date,
        period: getPeriod(date),
        isCurrent: isInCurrentPeriod(date),
        selectDate: (isoDate) => setSelectedDate(isInCurrentPeriod(isoDate) ? null : isoDate),
        selectToday: () => setSelectedDate(null),
    };
}
