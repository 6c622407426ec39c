import { hasFields } from '../changes.js';
import { ConflictError, ForbiddenError, ValidationError } from '../errors.js';
import { canChangeTimeEntry, canWithdrawTimeRequest } from '../permissions/time.js';
import { assertNotReviewed } from '../reviews.js';
import { createOverlapError } from '../timeEntries.js';
import { buildProposedEntry, findTimeRangeErrors, getPreviousTimes } from '../timeRequests.js';

export function assertCanChangeTimeEntry(actor, entry) {
    if (!canChangeTimeEntry(actor, entry)) {
        throw new ForbiddenError(`User ${actor.id} cannot change time entry ${entry.id}`);
    }
}

/** `values` is the parsed payload. `correctedEntry` is the entry that it names, or null. */
export function buildTimeRequest(actor, write, { values, correctedEntry }) {
    const request = { ...values, id: write.docId, userId: actor.id, createdAt: write.writtenAt };
    const errors = findTimeRangeErrors(buildProposedEntry(request, correctedEntry), write.receivedAt);
    if (hasFields(errors)) {
        throw new ValidationError(errors);
    }
    if (!correctedEntry) {
        return request;
    }
    return { ...request, ...getPreviousTimes(correctedEntry), projectId: correctedEntry.projectId };
}

/** A correction needs only the user's own entry, and an absence can be without a project. */
export function needsProjectAccess({ type, projectId }) {
    return type !== 'correction' && projectId !== null;
}

export function isOpenToFormerMembers({ type }) {
    return type === 'missing';
}

/** The overlapping entry can belong to a project that the reviewer does not lead. Then `visibleEntry` is undefined. */
export function createApprovalOverlapError(visibleEntry) {
    return visibleEntry ? createOverlapError(visibleEntry) : new ConflictError('overlap');
}

/** Without a project, the notification also reaches a former member. */
export function buildDecisionNotification({ id, userId, status, type, proposedStart }, hasGroupDecision) {
    return {
        // The days of one absence are decided together, and announced once.
        userIds: hasGroupDecision ? [] : [userId],
        type: `time_request_${status}`,
        projectId: null,
        target: { collection: 'timeRequests', id },
        params: { requestType: type, startsAt: proposedStart },
    };
}

export function assertCanWithdraw(actor, request) {
    if (!canWithdrawTimeRequest(actor, request)) {
        throw new ForbiddenError(`User ${actor.id} cannot withdraw time request ${request.id}`);
    }
    assertNotReviewed(request);
}
