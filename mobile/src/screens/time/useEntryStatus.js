import { findRunningBreak } from '@chalkline/domain/breaks';
import { isClockOutOverdue } from '@chalkline/domain/timeEntries';
import { useNowSelector } from '../../hooks/useNowSelector';

export function getEntryStatus(entry, now) {
    if (entry.refusal) {
        return 'refused';
    }
    if (entry.clockOut !== null) {
        return entry.kind === 'absence' ? 'absence' : 'closed';
    }
    if (isClockOutOverdue(entry, now)) {
        return 'overdue';
    }
    return findRunningBreak(entry.breaks) ? 'onBreak' : 'running';
}

/** A refused entry never reached the server, and the end of an overdue one is unknown. */
export function isCountedStatus(status) {
    return status !== 'refused' && status !== 'overdue';
}

/** Returns null without an `entry`. */
export function useEntryStatus(entry) {
    return useNowSelector((now) => (entry ? getEntryStatus(entry, now) : null));
}
