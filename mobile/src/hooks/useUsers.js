import { useTranslation } from 'react-i18next';
import { localizeUser } from '../i18n/userName';
import { listUsers } from '../storage/queries/users';
import { useRecordQuery } from './useRecords';

async function listLocalizedUsers(t, records) {
    return (await listUsers(records)).map((user) => localizeUser(t, user));
}

function indexUsersById(users) {
    return new Map(users.map((user) => [user.id, user]));
}

export function useUsers() {
    const { t, i18n } = useTranslation();
    return useRecordQuery({
        name: 'users',
        collections: ['users'],
        params: { language: i18n.language },
        read: (records) => listLocalizedUsers(t, records),
    });
}

/** Returns `getUser(id)`, which gives a placeholder for a user who has not synced yet. */
export function useUserLookup() {
    const { t, i18n } = useTranslation();
    const { data: usersById } = useRecordQuery({
        name: 'usersById',
        collections: ['users'],
        params: { language: i18n.language },
        read: async (records) => indexUsersById(await listLocalizedUsers(t, records)),
    });
    return (id) => usersById?.get(id) ?? { id, displayName: t('common.someone'), role: 'worker', active: false };
}
