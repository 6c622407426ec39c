import { listProjectSubmissions, listUserSubmissions } from '../storage/queries/submissions';
import { usePagedRecordQuery } from './useRecords';
import { useCurrentUser } from './useWorkspace';

export function useMySubmissions(statuses) {
    return usePagedRecordQuery({
        name: 'mySubmissions',
        collections: ['submissions'],
        read: listUserSubmissions,
        params: { userId: useCurrentUser().id, statuses },
    });
}

export function useProjectSubmissions(projectId, statuses) {
    return usePagedRecordQuery({
        name: 'projectSubmissions',
        collections: ['submissions'],
        read: listProjectSubmissions,
        params: { projectId, statuses },
    });
}
