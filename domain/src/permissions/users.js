import { isAdmin } from './roles.js';

export function canManageUsers(user) {
    return isAdmin(user);
}
