import { keepPreviousData } from '@tanstack/react-query';
import {
    findRequestGroup,
    findRequestOptions,
    listEntryRequests,
    listUserRequestGroups,
    previewRequests,
} from '../storage/queries/timeRequests';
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

export function useRequestOptions(entryId) {
    return useRecordQuery({
        name: 'requestOptions',
        collections: ['timeEntries', 'projects'],
        read: findRequestOptions,
        params: { userId: useWorkspace().userId, entryId },
    });
}

/** `data` is the group that the unsaved `payloads` would form. */
export function useRequestPreview(payloads) {
    const workspace = useWorkspace();
    return useRecordQuery({
        name: 'requestPreview',
        collections: ['timeEntries'],
        read: (_records, params) => previewRequests(workspace, params),
        params: { userId: workspace.userId, payloads },
        placeholderData: keepPreviousData,
    });
}
