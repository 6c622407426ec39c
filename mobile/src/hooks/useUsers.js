import { useTranslation } from 'react-i18next';
import { listUsers } from '../storage/queries/users';
import { useRecordQuery } from './useRecords';

function indexUsersById(users) {
    return new Map(users.map((user) => [user.id, user]));
}

export function useUsers() {
    return useRecordQuery({ name: 'users', collections: ['users'], read: listUsers });
}

/** Returns `getUser(id)`, which gives a placeholder for a user who has not synced yet. */
export function useUserLookup() {
    const { t } = useTranslation();
    const { data: usersById } = useRecordQuery({
        name: 'usersById',
        collections: ['users'],
        read: async (records) => indexUsersById(await listUsers(records)),
    });
    return (id) => usersById?.get(id) ?? { id, displayName: t('common.someone'), role: 'worker', active: false };
}
