import { findOpenEntry } from '../storage/queries/timeEntries';
import { useRecordQuery } from './useRecords';
import { useCurrentUser } from './useWorkspace';

/** `data` is the user's running entry, or null. */
export function useOpenEntry() {
    const params = { userId: useCurrentUser().id };
    return useRecordQuery({ name: 'openEntry', collections: ['timeEntries'], read: findOpenEntry, params });
}
