import { hasLeadRights } from './roles.js';

/** Says who may add, rename and remove the plans of `project`. */
export function canManagePlans(user, project) {
    return hasLeadRights(user, project);
}
