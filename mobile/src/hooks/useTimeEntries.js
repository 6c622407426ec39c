import { getPeriodInstants } from '@chalkline/domain/periods';
import {
    findEntry,
    findLastWorkEntry,
    findOpenEntry,
    listRefusedEntries,
    listUserEntries,
} from '../storage/queries/timeEntries';
import { useRecordQuery } from './useRecords';
import { useCurrentUser, useOrganization, useWorkspace } from './useWorkspace';

function useEntryQuery({ read, ...options }) {
    const { outbox } = useWorkspace();
    return useRecordQuery({
        collections: ['timeEntries'],
        read: (records, params) => read({ records, outbox }, params),
        ...options,
    });
}

export function useTimeEntry(entryId) {
    return useEntryQuery({ name: 'timeEntry', read: findEntry, params: { entryId } });
}

/** `data` is the user's running entry, or null. */
export function useOpenEntry() {
    return useEntryQuery({ name: 'openEntry', read: findOpenEntry, params: { userId: useCurrentUser().id } });
}

export function useLastWorkEntry() {
    return useEntryQuery({ name: 'lastWorkEntry', read: findLastWorkEntry, params: { userId: useCurrentUser().id } });
}

export function useUserEntries(userId, period) {
    const params = { userId, ...getPeriodInstants(period, useOrganization().timeZone) };
    return useEntryQuery({ name: 'userEntries', read: listUserEntries, params });
}

export function useRefusedEntries() {
    const collections = ['timeEntries', 'timeRequests'];
    return useEntryQuery({ name: 'refusedEntries', read: listRefusedEntries, collections });
}
