import { randomUUID } from 'node:crypto';
import { createClosedEntry, getTimestamp } from '../timeEntries/entryFixtures.js';

export const APPROVAL = { status: 'approved' };
export const REJECTION = { status: 'rejected', reviewComment: 'The site was closed.' };

export function buildRange(startTime, endTime) {
    return { proposedStart: getTimestamp(startTime), proposedEnd: getTimestamp(endTime) };
}

export function buildMissingPayload(project, range = buildRange('07:00', '15:30')) {
    return { type: 'missing', projectId: project.id, reason: 'My phone was flat.', ...range };
}

export function buildCorrectionPayload(entry, range = buildRange('07:00', '15:30')) {
    return { type: 'correction', entryId: entry.id, reason: 'I clocked in late.', ...range };
}

export function buildAbsencePayload(values) {
    return { type: 'absence', absenceType: 'vacation', ...buildRange('07:00', '15:00'), ...values };
}

export function createEntry(user, project, startTime, endTime) {
    return createClosedEntry(user, project, { clockIn: getTimestamp(startTime), clockOut: getTimestamp(endTime) });
}

export function createRequest(user, payload) {
    return user.createRecord('timeRequests', payload);
}

/** Creates the requests of a vacation from 6 to 8 October 2025. */
export function createAbsenceGroup(user, project) {
    const groupFields = { projectId: project.id, groupId: randomUUID() };
    const payloads = ['2025-10-06', '2025-10-07', '2025-10-08'].map((date) =>
        buildAbsencePayload({ ...groupFields, proposedStart: `${date}T05:00:00Z`, proposedEnd: `${date}T13:00:00Z` }),
    );
    return Promise.all(payloads.map((payload) => createRequest(user, payload)));
}

export function submitReview(reviewer, request, review) {
    return reviewer.submitUpdate('timeRequests', request.id, review);
}
