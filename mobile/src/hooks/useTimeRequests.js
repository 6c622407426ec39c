import { findRequestGroup, listEntryRequests, listUserRequestGroups } from '../storage/queries/timeRequests';
import { usePagedRecordQuery, useRecordQuery } from './useRecords';
import { useWorkspace } from './useWorkspace';

const GROUP_COLLECTIONS = ['timeRequests', 'timeEntries'];

export function useMyRequestGroups() {
    const workspace = useWorkspace();
    return usePagedRecordQuery({
        name: 'userRequestGroups',
        collections: GROUP_COLLECTIONS,
        read: (_records, params) => listUserRequestGroups(workspace, params),
        params: { userId: workspace.userId },
    });
}

export function useRequestGroup(requestId) {
    const workspace = useWorkspace();
    return useRecordQuery({
        name: 'requestGroup',
        collections: GROUP_COLLECTIONS,
        read: (_records, params) => findRequestGroup(workspace, params),
        params: { requestId },
    });
}

/** `data` lists the corrections of these entries and the approved requests that created them, latest first. */
export function useEntryRequests(entryIds) {
    return useRecordQuery({
        name: 'entryRequests',
        collections: ['timeRequests'],
        read: listEntryRequests,
        params: { entryIds },
    });
}
