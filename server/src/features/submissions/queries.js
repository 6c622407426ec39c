const SUBMISSIONS_SQL = `
    SELECT s.id, s.org_id AS "orgId", s.template_id AS "templateId", s.template_version AS "templateVersion",
           s.template_name AS "templateName", v.fields, s.project_id AS "projectId", s.user_id AS "userId",
           s.answers AS "values", s.photo_keys AS "photoKeys", s.signature_key AS "signatureKey", s.status,
           s.reviewer_id AS "reviewerId", s.review_comment AS "reviewComment", s.reviewed_at AS "reviewedAt",
           s.submitted_at AS "submittedAt", s.changed_at AS "updatedAt",
           ARRAY(SELECT storage_key FROM media_references
                 WHERE org_id = s.org_id AND record_id = s.id AND collection = 'submissions' ORDER BY 1) AS "storageKeys"
    FROM submissions s
    JOIN template_versions v ON (v.org_id, v.template_id, v.version) = (s.org_id, s.template_id, s.template_version)`;

export const VISIBLE_SUBMISSIONS_SQL = `
    ${SUBMISSIONS_SQL}, actor
    WHERE s.org_id = actor.org_id
      AND (actor.is_admin OR s.user_id = actor.id OR s.project_id = ANY(actor.led_project_ids))`;

export async function listUserSubmissions(transaction, userId) {
    const { rows } = await transaction.query(`${SUBMISSIONS_SQL} WHERE s.org_id = $1 AND s.user_id = $2`, [
        transaction.orgId,
        userId,
    ]);
    return rows;
}

export async function insertSubmission(transaction, submission) {
    await transaction.query(
        `INSERT INTO submissions (org_id, changed_at, id, template_id, template_version, template_name, project_id,
                                  user_id, answers, photo_keys, signature_key, submitted_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
        [
            transaction.orgId,
            transaction.changedAt,
            submission.id,
            submission.templateId,
            submission.templateVersion,
            submission.templateName,
            submission.projectId,
            submission.userId,
            JSON.stringify(submission.values),
            submission.photoKeys,
            submission.signatureKey,
            submission.submittedAt,
        ],
    );
}

export async function saveReview(transaction, { id, status, reviewerId, reviewComment, reviewedAt }) {
    await transaction.query(
        `UPDATE submissions SET changed_at = $2, status = $4, reviewer_id = $5, review_comment = $6, reviewed_at = $7
         WHERE org_id = $1 AND id = $3`,
        [transaction.orgId, transaction.changedAt, id, status, reviewerId, reviewComment, reviewedAt],
    );
}

export async function saveAnswers(transaction, { id, values, signatureKey }) {
    await transaction.query(
        'UPDATE submissions SET changed_at = $2, answers = $4, signature_key = $5 WHERE org_id = $1 AND id = $3',
        [transaction.orgId, transaction.changedAt, id, JSON.stringify(values), signatureKey],
    );
}
