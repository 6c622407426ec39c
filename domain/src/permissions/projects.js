import { isAdmin } from './roles.js';

export function canManageProjects(user) {
    return isAdmin(user);
}
