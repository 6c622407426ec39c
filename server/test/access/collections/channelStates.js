import { getRole, MEMBERS, ORGANIZATION } from '../site.js';

// All users' states of a channel share its id, so an update always writes the caller's own.
export default {
    visibleTo: (state, site) => [getRole(site, state.userId)],
    records: {
        "the worker's state of the project's channel": ({ worker, project }) =>
            worker.updateRecord('channelStates', project.id, { muted: true }),
        "the lead's state of the organization's channel": ({ lead }) =>
            lead.updateRecord('channelStates', lead.orgId, { muted: true }),
    },
    actions: {
        "mute the project's channel": {
            op: 'update',
            record: ({ project }) => project,
            payload: { muted: true },
            allowed: MEMBERS,
            // On the shared site, every member would keep a state with the id of the worker's.
            isolated: true,
        },
        "mark the organization's channel as read": {
            op: 'update',
            record: ({ worker }) => ({ id: worker.orgId }),
            payload: { lastReadAt: '2026-03-02T08:00:00.000Z' },
            allowed: ORGANIZATION,
        },
    },
};
