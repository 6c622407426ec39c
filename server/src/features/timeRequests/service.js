import { randomUUID } from 'node:crypto';
import { hasFields } from '@chalkline/domain/changes';
import { ConflictError, ForbiddenError, NotFoundError, ValidationError } from '@chalkline/domain/errors';
import { canWithdrawTimeRequest } from '@chalkline/domain/permissions/time';
import { applyReview, assertNotReviewed } from '@chalkline/domain/reviews';
import { createOverlapError } from '@chalkline/domain/timeEntries';
import {
    buildProposedEntry,
    findTimeRangeErrors,
    getPreviousTimes,
    parseTimeRequest,
} from '@chalkline/domain/timeRequests';
import { findActorProject } from '../auth/actor.js';
import { notifyUsers } from '../notifications/service.js';
import { isFormerMember } from '../projects/queries.js';
import { getVisibleRow, listVisibleRowsById } from '../records/queries.js';
import { recordRemovals } from '../records/service.js';
import {
    findOverlappingEntry,
    insertTimeEntry,
    saveTimeEntry,
    VISIBLE_TIME_ENTRIES_SQL,
} from '../timeEntries/queries.js';
import { getOwnTimeEntry, getVisibleTimeEntry } from '../timeEntries/service.js';
import * as queries from './queries.js';

async function assertProjectAccess(transaction, actor, { type, projectId }) {
    if (projectId === null || findActorProject(actor, projectId)) {
        return;
    }
    if (type !== 'missing' || !(await isFormerMember(transaction, projectId, actor.id))) {
        throw new NotFoundError();
    }
}

export async function createTimeRequest(transaction, actor, write) {
    const request = {
        ...parseTimeRequest(write.payload),
        id: write.docId,
        userId: actor.id,
        createdAt: write.writtenAt,
    };
    const entry = request.type === 'correction' ? await getOwnTimeEntry(transaction, actor, request.entryId) : null;
    const errors = findTimeRangeErrors(buildProposedEntry(request, entry), write.receivedAt);
    if (hasFields(errors)) {
        throw new ValidationError(errors);
    }
    if (entry) {
        Object.assign(request, getPreviousTimes(entry), { projectId: entry.projectId });
    } else {
        await assertProjectAccess(transaction, actor, request);
    }
    await queries.insertTimeRequest(transaction, request);
}

// The overlapping entry can belong to a project that `actor` does not lead. Then the error does not name it.
async function assertNoOverlap(transaction, actor, entry) {
    const overlappingEntry = await findOverlappingEntry(transaction, entry);
    if (overlappingEntry) {
        const [visibleEntry] = await listVisibleRowsById(transaction, actor, VISIBLE_TIME_ENTRIES_SQL, [
            overlappingEntry.id,
        ]);
        throw visibleEntry ? createOverlapError(visibleEntry) : new ConflictError('overlap');
    }
}

async function correctEntry(transaction, actor, request) {
    const previous = await getVisibleTimeEntry(transaction, actor, request.entryId);
    const entry = buildProposedEntry(request, previous);
    await assertNoOverlap(transaction, actor, entry);
    await saveTimeEntry(transaction, entry);
    return getPreviousTimes(previous);
}

async function addEntry(transaction, actor, request) {
    const entry = { ...buildProposedEntry(request, null), id: randomUUID(), receivedAt: transaction.changedAt };
    await assertNoOverlap(transaction, actor, entry);
    await insertTimeEntry(transaction, entry);
    return { entryId: entry.id };
}

/** Changes or adds the request's entry. Returns the fields that this sets on the request. */
function applyApproval(transaction, actor, request) {
    return request.type === 'correction'
        ? correctEntry(transaction, actor, request)
        : addEntry(transaction, actor, request);
}

async function notifyRequester(transaction, actor, request) {
    // The days of one absence are decided together, and announced once.
    if (request.groupId && (await queries.hasGroupDecision(transaction, request))) {
        return;
    }
    // Without a project, the notification also reaches a former member.
    await notifyUsers(transaction, actor, [request.userId], {
        type: `time_request_${request.status}`,
        projectId: null,
        target: { collection: 'timeRequests', id: request.id },
        params: { requestType: request.type, startsAt: request.proposedStart },
    });
}

export async function reviewTimeRequest(transaction, actor, write) {
    const previous = await getVisibleRow(transaction, actor, queries.VISIBLE_TIME_REQUESTS_SQL, write.docId);
    const request = applyReview(actor, findActorProject(actor, previous.projectId), previous, write);
    const entryFields = request.status === 'approved' ? await applyApproval(transaction, actor, request) : {};
    await notifyRequester(transaction, actor, request);
    await queries.saveReviewedRequest(transaction, { ...request, ...entryFields });
}

export async function withdrawTimeRequest(transaction, actor, write) {
    const request = await getVisibleRow(transaction, actor, queries.VISIBLE_TIME_REQUESTS_SQL, write.docId);
    if (!canWithdrawTimeRequest(actor, request)) {
        throw new ForbiddenError(`User ${actor.id} cannot withdraw time request ${request.id}`);
    }
    assertNotReviewed(request);

    const { id, userId, projectId } = request;
    await queries.deleteTimeRequest(transaction, id);
    await recordRemovals(transaction, 'timeRequests', [{ id, userId, projectId, includesReviewers: true }]);
}
