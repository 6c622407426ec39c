export const VISIBLE_TIME_REQUESTS_SQL = `
    SELECT r.id, r.org_id AS "orgId", r.user_id AS "userId", r.type, r.entry_id AS "entryId",
           r.project_id AS "projectId", r.absence_type AS "absenceType", r.group_id AS "groupId",
           r.proposed_start AS "proposedStart", r.proposed_end AS "proposedEnd", r.proposed_breaks AS "proposedBreaks",
           r.previous_start AS "previousStart", r.previous_end AS "previousEnd", r.reason, r.status,
           r.reviewer_id AS "reviewerId", r.review_comment AS "reviewComment", r.reviewed_at AS "reviewedAt",
           r.created_at AS "createdAt", r.changed_at AS "updatedAt"
    FROM time_requests r, actor
    WHERE r.org_id = actor.org_id
      AND (actor.is_admin OR r.user_id = actor.id OR r.project_id = ANY(actor.led_project_ids))`;

export async function insertTimeRequest(transaction, request) {
    await transaction.query(
        `INSERT INTO time_requests (org_id, changed_at, id, user_id, type, entry_id, project_id, absence_type, group_id,
                                    proposed_start, proposed_end, previous_start, previous_end, reason, created_at,
                                    proposed_breaks)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)`,
        [
            transaction.orgId,
            transaction.changedAt,
            request.id,
            request.userId,
            request.type,
            request.entryId,
            request.projectId,
            request.absenceType,
            request.groupId,
            request.proposedStart,
            request.proposedEnd,
            request.previousStart,
            request.previousEnd,
            request.reason,
            request.createdAt,
            JSON.stringify(request.proposedBreaks),
        ],
    );
}

export async function saveReviewedRequest(transaction, request) {
    await transaction.query(
        `UPDATE time_requests
         SET changed_at = $2, status = $4, reviewer_id = $5, review_comment = $6, reviewed_at = $7, entry_id = $8,
             previous_start = $9, previous_end = $10
         WHERE org_id = $1 AND id = $3`,
        [
            transaction.orgId,
            transaction.changedAt,
            request.id,
            request.status,
            request.reviewerId,
            request.reviewComment,
            request.reviewedAt,
            request.entryId,
            request.previousStart,
            request.previousEnd,
        ],
    );
}

export async function hasGroupDecision(transaction, { userId, groupId, status }) {
    const { rowCount } = await transaction.query(
        'SELECT FROM time_requests WHERE org_id = $1 AND user_id = $2 AND group_id = $3 AND status = $4 LIMIT 1',
        [transaction.orgId, userId, groupId, status],
    );
    return rowCount > 0;
}

export async function deleteTimeRequest(transaction, id) {
    await transaction.query('DELETE FROM time_requests WHERE org_id = $1 AND id = $2', [transaction.orgId, id]);
}
