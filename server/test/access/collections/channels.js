import { ORGANIZATION } from '../site.js';

export default {
    visibleTo: ({ memberIds }, site) =>
        ORGANIZATION.filter((role) => role === 'admin' || memberIds.includes(site[role].id)),
    records: {
        "the project's channel": ({ worker, project }) => worker.getJson(`/channels/${project.id}`),
        "the organization's channel": ({ worker }) => worker.getJson(`/channels/${worker.orgId}`),
    },
    actions: {},
};
