import { isAdmin } from '@chalkline/domain/permissions/roles';
import { countApprovals, listApprovals } from '../storage/queries/approvals';
import { usePagedRecordQuery, useRecordQuery } from './useRecords';
import { useCurrentUser, useWorkspace } from './useWorkspace';

const COLLECTIONS = ['timeRequests', 'submissions', 'projects'];

function useReviewerParams() {
    const user = useCurrentUser();
    return { userId: user.id, isAdmin: isAdmin(user) };
}

export function useApprovals(kind) {
    const workspace = useWorkspace();
    return usePagedRecordQuery({
        name: 'approvals',
        collections: [...COLLECTIONS, 'timeEntries'],
        read: (_records, params) => listApprovals(workspace, params),
        params: { ...useReviewerParams(), kind },
    });
}

export function useApprovalCount() {
    return useRecordQuery({
        name: 'approvalCount',
        collections: COLLECTIONS,
        read: countApprovals,
        params: useReviewerParams(),
    });
}
