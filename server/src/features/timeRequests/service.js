import { randomUUID } from 'node:crypto';
import { NotFoundError } from '@chalkline/domain/errors';
import { applyReview } from '@chalkline/domain/reviews';
import { buildProposedEntry, getPreviousTimes, parseTimeRequest } from '@chalkline/domain/timeRequests';
import {
    assertCanWithdraw,
    buildDecisionNotification,
    buildTimeRequest,
    createApprovalOverlapError,
    isOpenToFormerMembers,
    needsProjectAccess,
} from '@chalkline/domain/writes/time';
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

async function assertProjectAccess(transaction, actor, request) {
    if (!needsProjectAccess(request) || findActorProject(actor, request.projectId)) {
        return;
    }
    if (!isOpenToFormerMembers(request) || !(await isFormerMember(transaction, request.projectId, actor.id))) {
        throw new NotFoundError();
    }
}

export async function createTimeRequest(transaction, actor, write) {
    const values = parseTimeRequest(write.payload);
    const correctedEntry = values.entryId && (await getOwnTimeEntry(transaction, actor, values.entryId));
    const request = buildTimeRequest(actor, write, { values, correctedEntry });
    await assertProjectAccess(transaction, actor, request);
    await queries.insertTimeRequest(transaction, request);
}

async function assertNoOverlap(transaction, actor, entry) {
    const overlappingEntry = await findOverlappingEntry(transaction, entry);
    if (overlappingEntry) {
        const [visibleEntry] = await listVisibleRowsById(transaction, actor, VISIBLE_TIME_ENTRIES_SQL, [
            overlappingEntry.id,
        ]);
        throw createApprovalOverlapError(visibleEntry);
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
    const hasGroupDecision = request.groupId !== null && (await queries.hasGroupDecision(transaction, request));
    await notifyUsers(transaction, actor, buildDecisionNotification(request, hasGroupDecision));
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
    assertCanWithdraw(actor, request);

    const { id, userId, projectId } = request;
    await queries.deleteTimeRequest(transaction, id);
    await recordRemovals(transaction, 'timeRequests', [{ id, userId, projectId, includesReviewers: true }]);
}
