import { createEmail, createUser } from '../../support/fixtures.js';
import { NON_ADMINS, ORGANIZATION } from '../site.js';

const anyAdmin = { allowed: ['admin', 'otherAdmin'], forbidden: NON_ADMINS };
const adminOnly = { record: ({ admin }) => createUser(admin), allowed: ['admin'], forbidden: NON_ADMINS };

async function createUserWithDeletionRequest({ admin }) {
    const user = await createUser(admin);
    await user.request('post', '/me/deletion-request').expect(200);
    return user;
}

export default {
    visibleTo: ORGANIZATION,
    records: {
        'a colleague': ({ admin, worker }) => admin.getJson(`/users/${worker.id}`),
        'a disabled colleague': ({ admin, disabled }) => admin.getJson(`/users/${disabled.id}`),
    },
    actions: {
        'create a user in the own organization': {
            ...anyAdmin,
            op: 'create',
            request: ({ user }) =>
                user.request('post', '/users').send({ displayName: 'Nora New', email: createEmail() }),
        },
        'import users into the own organization': {
            ...anyAdmin,
            request: ({ user }) =>
                user
                    .request('post', '/users/import')
                    .attach('file', Buffer.from(`Name,Email\nNora New,${createEmail()}`), 'users.csv'),
        },
        'rename the own organization': {
            ...anyAdmin,
            request: ({ user }) => user.request('patch', '/organization').send({ name: 'Renamed Bau' }),
        },
        'rename a user': { ...adminOnly, op: 'update', payload: { displayName: 'Nora Renamed' } },
        'change a role': { ...adminOnly, op: 'update', payload: { role: 'lead' } },
        'disable a user': { ...adminOnly, op: 'update', payload: { active: false } },
        'issue a sign-in code': {
            ...adminOnly,
            request: ({ user, record }) => user.request('post', `/users/${record.id}/sign-in-code`),
        },
        'anonymize a user': {
            ...adminOnly,
            record: createUserWithDeletionRequest,
            request: ({ user, record }) => user.request('post', `/users/${record.id}/anonymize`),
        },
    },
};
