import { createEmail, createUser } from '../../support/fixtures.js';
import { NON_ADMINS, ORGANIZATION } from '../site.js';

const adminOnly = { record: ({ admin }) => createUser(admin), allowed: ['admin'], forbidden: NON_ADMINS };

export default {
    visibleTo: ORGANIZATION,
    records: {
        'a colleague': ({ admin, worker }) => admin.getJson(`/users/${worker.id}`),
        'a disabled colleague': ({ admin, disabled }) => admin.getJson(`/users/${disabled.id}`),
    },
    actions: {
        'create a user in the own organization': {
            op: 'create',
            request: ({ user }) =>
                user.request('post', '/users').send({ displayName: 'Nora New', email: createEmail() }),
            allowed: ['admin', 'otherAdmin'],
            forbidden: NON_ADMINS,
        },
        'rename a user': { ...adminOnly, op: 'update', payload: { displayName: 'Nora Renamed' } },
        'change a role': { ...adminOnly, op: 'update', payload: { role: 'lead' } },
        'disable a user': { ...adminOnly, op: 'update', payload: { active: false } },
        'issue a sign-in code': {
            ...adminOnly,
            request: ({ user, record }) => user.request('post', `/users/${record.id}/sign-in-code`),
        },
    },
};
