import { listSubmissions } from '../storage/queries/submissions';
import { usePagedRecordQuery } from './useRecords';
import { useCurrentUser } from './useWorkspace';

/** The submissions of `projectId`, or without it the user's own. */
export function useSubmissions({ projectId, statuses }) {
    return usePagedRecordQuery({
        name: 'submissions',
        collections: ['submissions'],
        read: listSubmissions,
        params: { projectId, userId: useCurrentUser().id, statuses },
    });
}
