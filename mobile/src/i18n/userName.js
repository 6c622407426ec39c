import { isDeletedUser } from '@chalkline/domain/deletion';

/** Translates the name that the server gives an anonymized user. */
export function localizeUser(t, user) {
    return isDeletedUser(user) ? { ...user, displayName: t('users.deletedName') } : user;
}
