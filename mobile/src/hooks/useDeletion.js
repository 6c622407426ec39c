import { getLocalDate } from '@chalkline/domain/dates';
import { getDeletionDueAt } from '@chalkline/domain/deletion';
import { deleteDeletionRequest, postAnonymize, postDeletionRequest } from '../api/deletion';
import { findEntryRange } from '../storage/queries/entryRange';
import { useFormatters } from './useFormatters';
import { useRecordQuery } from './useRecords';
import { useOrganization, useWorkspace } from './useWorkspace';

export function useDeletionActions() {
    const { client, profileStore, sync } = useWorkspace();

    async function saveOwnUser(user) {
        await profileStore.saveProfile({ user });
        sync.syncNow();
    }

    return {
        requestDeletion: async () => saveOwnUser(await postDeletionRequest(client)),
        withdrawRequest: async () => saveOwnUser(await deleteDeletionRequest(client)),

        async anonymizeUser(userId) {
            await postAnonymize(client, userId);
            await sync.syncNow();
        },
    };
}

/** Returns the formatted `requestDate` and `dueDate` of a user's open request. */
export function useDeletionDates({ deletionRequestedAt }) {
    const { formatDate } = useFormatters();
    const { timeZone } = useOrganization();
    return {
        requestDate: formatDate(getLocalDate(deletionRequestedAt, timeZone), 'dayMonthYear'),
        dueDate: formatDate(getLocalDate(getDeletionDueAt(deletionRequestedAt), timeZone), 'dayMonthYear'),
    };
}

/** Returns the `{ from, to }` days that cover all of a user's time entries, or null if there are none. */
export function useTimesheetPeriod(userId) {
    const { timeZone } = useOrganization();
    const { data: range } = useRecordQuery({
        name: 'entryRange',
        collections: ['timeEntries'],
        read: findEntryRange,
        params: { userId },
    });
    return range
        ? { from: getLocalDate(range.firstStart, timeZone), to: getLocalDate(range.lastStart, timeZone) }
        : null;
}
