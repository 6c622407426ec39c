import { getEntryDurations } from '@chalkline/domain/timeTotals';
import { AppText } from '../../components/AppText';
import { useNowSelector } from '../../hooks/useNowSelector';

/** The entry's net time as `formatMinutes` words it. While the entry is open, only this text re-renders. */
export function NetDuration({ entry, formatMinutes, ...textProps }) {
    const netMinutes = useNowSelector((now) => getEntryDurations(entry, now).netMinutes);
    return (
        <AppText numberOfLines={1} {...textProps}>
            {formatMinutes(netMinutes)}
        </AppText>
    );
}
