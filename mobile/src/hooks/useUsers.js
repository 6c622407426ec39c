import { useTranslation } from 'react-i18next';
import { localizeUser } from '../i18n/userName';
import { listUsers } from '../storage/queries/users';
import { useRecordQuery } from './useRecords';

async function readUsers(t, records) {
    const users = (await listUsers(records)).map((user) => localizeUser(t, user));
    return { users, usersById: new Map(users.map((user) => [user.id, user])) };
}

// One read serves every list of people and every name in the app.
function useUserQuery(select) {
    const { t, i18n } = useTranslation();
    return useRecordQuery({
        name: 'users',
        collections: ['users'],
        params: { language: i18n.language },
        read: (records) => readUsers(t, records),
        select,
    });
}

export function useUsers() {
    return useUserQuery(({ users }) => users);
}

/** Returns `getUser(id)`, which gives a placeholder for a user who has not synced yet. */
export function useUserLookup() {
    const { t } = useTranslation();
    const { data: usersById } = useUserQuery((data) => data.usersById);
    return (id) => usersById?.get(id) ?? { id, displayName: t('common.someone'), role: 'worker', active: false };
}
