import { addHours } from 'date-fns/addHours';

export const DELETION_DELAY_DAYS = 28;
export const DELETED_USER_NAME = 'Deleted user';

/** Colleagues see no other field that marks an anonymized user. */
export function isDeletedUser(user) {
    return !user.active && user.displayName === DELETED_USER_NAME;
}

/** Returns the instant from which the job carries out a request made at `requestedAt`. */
export function getDeletionDueAt(requestedAt) {
    return addHours(new Date(requestedAt), DELETION_DELAY_DAYS * 24);
}
