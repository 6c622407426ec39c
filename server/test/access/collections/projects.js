import { CREW, getRole, MEMBERS, NON_ADMINS } from '../site.js';

function createProject({ admin, project }) {
    return admin.createRecord('projects', { name: 'Hall 4', leadId: project.leadId, memberIds: project.memberIds });
}

const adminUpdate = { op: 'update', record: createProject, allowed: ['admin'], forbidden: ['lead', ...CREW] };

export default {
    visibleTo: (project, site) => (getRole(site, project.leadId) === 'lead' ? MEMBERS : ['admin', 'nonMember']),
    records: {
        "the site's project": ({ project }) => project,
        "another lead's project": ({ admin, nonMember }) =>
            admin.createRecord('projects', { name: 'Hall 5', leadId: nonMember.id }),
    },
    actions: {
        'create a project in the own organization': {
            op: 'create',
            payload: { name: 'Hall 6' },
            allowed: ['admin', 'otherAdmin'],
            forbidden: NON_ADMINS,
        },
        'edit a project': { ...adminUpdate, payload: { name: 'Hall 7', status: 'paused', geofenceRadiusM: 50 } },
        'add a member': { ...adminUpdate, payload: ({ nonMember }) => ({ addMemberIds: [nonMember.id] }) },
        'remove a member': { ...adminUpdate, payload: ({ worker }) => ({ removeMemberIds: [worker.id] }) },
        'change the lead': { ...adminUpdate, payload: ({ memberLead }) => ({ leadId: memberLead.id }) },
    },
};
