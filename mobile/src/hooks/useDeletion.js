import { getLocalDate } from '@chalkline/domain/dates';
import { getDeletionDueAt } from '@chalkline/domain/deletion';
import { deleteDeletionRequest, postAnonymize, postDeletionRequest } from '../api/deletion';
import { useFormatters } from './useFormatters';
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
