import { DELETED_USER_NAME } from '@chalkline/domain/deletion';

/** Translates the name that the server gives an anonymized user. Colleagues see no other field that marks one. */
export function localizeUser(t, user) {
    const isDeleted = !user.active && user.displayName === DELETED_USER_NAME;
    return isDeleted ? { ...user, displayName: t('users.deletedName') } : user;
}
