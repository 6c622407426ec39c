import { addDaysToDate } from '@chalkline/domain/dates';
import {
    APPROVAL,
    buildAbsencePayload,
    buildCorrectionPayload,
    buildMissingPayload,
    createEntry,
    createRequest,
    REJECTION,
} from '../../timeRequests/requestFixtures.js';
import { ACTIVE_ROLES, MEMBERS, REVIEWERS } from '../site.js';
import timeEntryRows from './timeEntries.js';

let requestCount = 0;

// Each request has a day of its own, so that approvals on one site never overlap.
function buildUnusedRange() {
    const date = addDaysToDate('2024-01-01', requestCount++);
    return { proposedStart: `${date}T07:00:00Z`, proposedEnd: `${date}T15:00:00Z` };
}

const requestMissingEntry = (user, project) => createRequest(user, buildMissingPayload(project, buildUnusedRange()));
const createWorkerRequest = ({ worker, project }) => requestMissingEntry(worker, project);
const createLeadRequest = ({ lead, project }) => requestMissingEntry(lead, project);
const createRequestWithoutProject = ({ worker }) => createRequest(worker, buildAbsencePayload(buildUnusedRange()));

const review = { op: 'update', payload: APPROVAL };

export default {
    visibleTo: timeEntryRows.visibleTo,
    records: {
        "the worker's request": createWorkerRequest,
        "the lead's request": createLeadRequest,
        'a request without a project': createRequestWithoutProject,
    },
    actions: {
        'request a missing entry': {
            op: 'create',
            payload: ({ project }) => buildMissingPayload(project),
            allowed: MEMBERS,
        },
        'request an absence on the project': {
            op: 'create',
            payload: ({ project }) => buildAbsencePayload({ projectId: project.id }),
            allowed: MEMBERS,
        },
        'request an absence without a project': { op: 'create', payload: buildAbsencePayload(), allowed: ACTIVE_ROLES },
        "request a correction of the worker's entry": {
            op: 'create',
            record: ({ worker, project }) => createEntry(worker, project, '07:00', '07:00'),
            payload: ({ record }) => buildCorrectionPayload(record),
            allowed: ['worker'],
            forbidden: REVIEWERS,
        },
        "approve the worker's request": {
            ...review,
            record: createWorkerRequest,
            allowed: REVIEWERS,
            forbidden: ['worker'],
        },
        "reject the worker's request": {
            ...review,
            payload: REJECTION,
            record: createWorkerRequest,
            allowed: REVIEWERS,
            forbidden: ['worker'],
        },
        "approve the lead's request": { ...review, record: createLeadRequest, allowed: ['admin'], forbidden: ['lead'] },
        "approve the admin's request": {
            ...review,
            record: ({ admin, project }) => requestMissingEntry(admin, project),
            allowed: REVIEWERS,
        },
        'approve a request without a project': {
            ...review,
            record: createRequestWithoutProject,
            allowed: ['admin'],
            forbidden: ['worker'],
        },
        "withdraw the worker's request": {
            op: 'delete',
            record: createWorkerRequest,
            allowed: ['worker'],
            forbidden: REVIEWERS,
        },
    },
};
