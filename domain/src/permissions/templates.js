import { isAdmin } from './roles.js';

export function canManageTemplates(user) {
    return isAdmin(user);
}
