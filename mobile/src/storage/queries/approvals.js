import { FIRST_OF_GROUP_SQL, selectRequestGroups } from './timeRequests';

// The rule of `canReview`, for the user ?1, who is an admin if ?2 is 1. A failed create never reached the server.
const REVIEWABLE_SQL = `
    NOT (pending_op IS 'create' AND sync_state IS 'failed') AND (
        ?2 OR (data ->> 'userId' <> ?1 AND data ->> 'projectId' IN (
            SELECT id FROM records WHERE collection = 'projects' AND data ->> 'leadId' = ?1
        ))
    )`;

const PENDING_REQUESTS_SQL = `data ->> 'status' = 'pending' AND ${REVIEWABLE_SQL}`;
const PENDING_SUBMISSIONS_SQL = `collection = 'submissions' AND data ->> 'status' = 'submitted' AND ${REVIEWABLE_SQL}`;

async function listTimeApprovals(storage, parameters) {
    const groups = await selectRequestGroups(
        storage,
        `${PENDING_REQUESTS_SQL} ORDER BY data ->> 'createdAt' LIMIT ?3`,
        parameters,
    );
    return groups.map((group) => ({ id: group.id, kind: 'time', filedAt: group.requests[0].createdAt, group }));
}

async function listFormApprovals({ records }, parameters) {
    const submissions = await records.selectRecords(
        `WHERE ${PENDING_SUBMISSIONS_SQL} ORDER BY data ->> 'submittedAt' LIMIT ?3`,
        parameters,
    );
    return submissions.map((submission) => ({
        id: submission.id,
        kind: 'forms',
        filedAt: submission.submittedAt,
        submission,
    }));
}

/** Lists what the user can decide, oldest first. `kind` is 'all', 'time' or 'forms'. */
export async function listApprovals(storage, { userId, isAdmin, kind, limit }) {
    const parameters = [userId, Number(isAdmin), limit];
    const approvals = [
        ...(kind === 'forms' ? [] : await listTimeApprovals(storage, parameters)),
        ...(kind === 'time' ? [] : await listFormApprovals(storage, parameters)),
    ];
    return approvals.sort((first, second) => Date.parse(first.filedAt) - Date.parse(second.filedAt)).slice(0, limit);
}

export async function countApprovals(records, { userId, isAdmin }) {
    const [{ count }] = await records.selectRows(
        `SELECT (SELECT count(*) FROM records WHERE ${FIRST_OF_GROUP_SQL} AND ${PENDING_REQUESTS_SQL})
              + (SELECT count(*) FROM records WHERE ${PENDING_SUBMISSIONS_SQL}) AS count`,
        [userId, Number(isAdmin)],
    );
    return count;
}
