import { randomUUID } from 'node:crypto';
import { applyReview } from '@chalkline/domain/reviews';
import {
    applyTimeEntryUpdate,
    buildClockedEntry,
    clockInSchema,
    createOpenEntryError,
    createOverlapError,
} from '@chalkline/domain/timeEntries';
import {
    buildProposedEntry,
    findOverlappingEntry,
    getPreviousTimes,
    parseTimeRequest,
} from '@chalkline/domain/timeRequests';
import { parseInput } from '@chalkline/domain/validation';
import {
    assertCanChangeTimeEntry,
    assertCanWithdraw,
    buildDecisionNotification,
    buildTimeRequest,
    createApprovalOverlapError,
    isOpenToFormerMembers,
    needsProjectAccess,
} from '@chalkline/domain/writes/time';
import {
    findRecord,
    findVisibleRecord,
    getVisibleRecord,
    insertRecord,
    listRecords,
    removeRecords,
    saveRecord,
} from '../store.mjs';
import { notifyUsers } from './notifications.mjs';

/** Lists the user's entries by their start, without those that last no time. */
function listEntries(store, userId) {
    return listRecords(store, 'timeEntries', { userId })
        .filter(({ clockIn, clockOut }) => clockIn !== clockOut)
        .sort((first, second) => first.clockIn.localeCompare(second.clockIn));
}

function getOwnEntry(store, actor, id) {
    const entry = getVisibleRecord(store, actor, 'timeEntries', id);
    assertCanChangeTimeEntry(actor, entry);
    return entry;
}

export function createTimeEntry(store, actor, write) {
    const values = parseInput(clockInSchema, write.payload);
    const project = getVisibleRecord(store, actor, 'projects', values.projectId);
    const entry = { ...buildClockedEntry(project, values, write.receivedAt), id: write.docId, userId: actor.id };
    const [openEntry] = listRecords(store, 'timeEntries', { userId: actor.id, clockOut: null });
    if (openEntry) {
        throw createOpenEntryError(openEntry);
    }
    const firstMillisecond = { ...entry, clockOut: new Date(Date.parse(entry.clockIn) + 1).toISOString() };
    const overlappingEntry = findOverlappingEntry(firstMillisecond, listEntries(store, actor.id));
    if (overlappingEntry) {
        throw createOverlapError(overlappingEntry);
    }
    insertRecord(store, 'timeEntries', entry);
}

export function updateTimeEntry(store, actor, write) {
    const entry = getOwnEntry(store, actor, write.docId);
    const isLater = ({ kind, clockIn }) => kind === entry.kind && clockIn > entry.clockIn;
    const nextClockIn = listEntries(store, actor.id).find(isLater)?.clockIn ?? null;
    saveRecord(store, 'timeEntries', applyTimeEntryUpdate(entry, write, nextClockIn));
}

function assertProjectAccess(store, actor, request) {
    const wasMember = actor.account.grantedAtByProjectId.has(request.projectId);
    if (needsProjectAccess(request) && !(wasMember && isOpenToFormerMembers(request))) {
        getVisibleRecord(store, actor, 'projects', request.projectId);
    }
}

export function createTimeRequest(store, actor, write) {
    const values = parseTimeRequest(write.payload);
    const correctedEntry = values.entryId && getOwnEntry(store, actor, values.entryId);
    const request = buildTimeRequest(actor, write, { values, correctedEntry });
    assertProjectAccess(store, actor, request);
    insertRecord(store, 'timeRequests', request);
}

/** Changes or adds the request's entry. Returns the fields that this sets on the request. */
function applyApproval(store, actor, request) {
    const previous = findRecord(store, 'timeEntries', request.entryId) ?? null;
    const entry = { id: randomUUID(), receivedAt: store.clock, ...buildProposedEntry(request, previous) };
    const overlappingEntry = findOverlappingEntry(entry, listEntries(store, entry.userId));
    if (overlappingEntry) {
        throw createApprovalOverlapError(findVisibleRecord(store, actor, 'timeEntries', overlappingEntry.id));
    }
    saveRecord(store, 'timeEntries', entry);
    return previous ? getPreviousTimes(previous) : { entryId: entry.id };
}

function hasGroupDecision(store, { userId, groupId, status }) {
    return groupId !== null && listRecords(store, 'timeRequests', { userId, groupId, status }).length > 0;
}

export function reviewTimeRequest(store, actor, write) {
    const previous = getVisibleRecord(store, actor, 'timeRequests', write.docId);
    const request = applyReview(actor, findRecord(store, 'projects', previous.projectId), previous, write);
    const entryFields = request.status === 'approved' ? applyApproval(store, actor, request) : {};
    notifyUsers(store, actor, buildDecisionNotification(request, hasGroupDecision(store, request)));
    saveRecord(store, 'timeRequests', { ...request, ...entryFields });
}

export function withdrawTimeRequest(store, actor, write) {
    assertCanWithdraw(actor, getVisibleRecord(store, actor, 'timeRequests', write.docId));
    removeRecords(store, 'timeRequests', { id: write.docId });
}
