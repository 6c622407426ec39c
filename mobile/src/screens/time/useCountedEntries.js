import { useNowSelector } from '../../hooks/useNowSelector';
import { getEntryStatus, isCountedStatus } from './useEntryStatus';

const MINUTE_MS = 60_000;

/** Returns the `countedEntries` and the `now` to count them until. It changes once a minute while an entry is open. */
export function useCountedEntries(entries = []) {
    const hasOpenEntry = entries.some(({ clockOut }) => clockOut === null);
    const now = useNowSelector((time) => (hasOpenEntry ? time - (time % MINUTE_MS) : undefined));
    return { countedEntries: entries.filter((entry) => isCountedStatus(getEntryStatus(entry, now))), now };
}
