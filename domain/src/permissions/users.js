import { isAdmin } from './roles.js';

export function canManageUsers(user) {
    return isAdmin(user);
}

export function canManageOrganization(user) {
    return isAdmin(user);
}

/** True when no other of `users` is an active admin. The last admin cannot be disabled or demoted. */
export function isLastAdmin(user, users) {
    const isActiveAdmin = (candidate) => candidate.active && isAdmin(candidate);
    return isActiveAdmin(user) && !users.some((other) => other.id !== user.id && isActiveAdmin(other));
}
