import { z } from 'zod';
import { ConflictError, ForbiddenError } from './errors.js';
import { MAX_TEXT_LENGTH } from './limits.js';
import { canReview } from './permissions/reviews.js';
import { createRequiredTextSchema, createTextSchema, parseInput } from './validation.js';

export const rejectionSchema = z.object({ reviewComment: createRequiredTextSchema(MAX_TEXT_LENGTH) });

const reviewSchema = z.discriminatedUnion('status', [
    z.object({ status: z.literal('approved'), reviewComment: createTextSchema(MAX_TEXT_LENGTH).nullish() }),
    rejectionSchema.extend({ status: z.literal('rejected') }),
]);

/** `record` is a time request or a submission. */
export function isReviewed(record) {
    return record.status === 'approved' || record.status === 'rejected';
}

export function assertNotReviewed(record) {
    if (isReviewed(record)) {
        throw new ConflictError('already_reviewed', { status: record.status });
    }
}

/** Returns `record` with the decision in `write.payload`, or throws the refusal. */
export function applyReview(user, project, record, write) {
    if (!canReview(user, project, record)) {
        throw new ForbiddenError(`User ${user.id} cannot review ${record.id}`);
    }
    const { status, reviewComment } = parseInput(reviewSchema, write.payload);
    assertNotReviewed(record);
    return {
        ...record,
        status,
        reviewComment: reviewComment || null,
        reviewerId: user.id,
        reviewedAt: write.writtenAt,
    };
}
