import { createClosedEntry, getTimestamp } from '../../timeEntries/entryFixtures.js';
import { getRole, MEMBERS, REVIEWERS } from '../site.js';

const clockIn = getTimestamp('07:00');
const clockOut = getTimestamp('15:30');

// An entry without duration overlaps nothing, so it can be created repeatedly on one site.
function createEmptyEntry(user, project) {
    return createClosedEntry(user, project, { clockIn, clockOut: clockIn });
}

function listViewers({ userId, projectId }, site) {
    const reviewers = projectId === null ? ['admin'] : REVIEWERS;
    return [...new Set([...reviewers, getRole(site, userId)])];
}

export default {
    visibleTo: listViewers,
    records: {
        "the worker's entry": ({ worker, project }) => createEmptyEntry(worker, project),
        "the lead's entry": ({ lead, project }) => createEmptyEntry(lead, project),
    },
    actions: {
        'clock in': {
            op: 'create',
            isolated: true,
            payload: ({ project }) => ({ projectId: project.id, clockIn }),
            allowed: MEMBERS,
        },
        "close the worker's entry": {
            op: 'update',
            isolated: true,
            record: ({ worker, project }) => worker.createRecord('timeEntries', { projectId: project.id, clockIn }),
            payload: { clockOut },
            allowed: ['worker'],
            forbidden: REVIEWERS,
        },
    },
};
