import { getEntryDurations, sumEntries } from '@chalkline/domain/timeTotals';
import { useFormatters } from '../../hooks/useFormatters';
import { useNowSelector } from '../../hooks/useNowSelector';
import { useUserEntries } from '../../hooks/useTimeEntries';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { useCountedEntries } from '../time/useCountedEntries';

/** The user's counted work on `date`, or today: `{ entries, workMinutes, breakMinutes }`, latest entry first. */
export function useWorkday(date) {
    const today = useNowSelector(useFormatters().getToday);
    const query = useUserEntries(useCurrentUser().id, { from: date ?? today, to: date ?? today });
    const { countedEntries, now } = useCountedEntries(query.data);
    const entries = countedEntries.filter(({ kind }) => kind === 'work');
    return {
        entries,
        workMinutes: sumEntries(entries, now).workMinutes,
        breakMinutes: entries.reduce((sum, entry) => sum + getEntryDurations(entry, now).breakMinutes, 0),
    };
}
