import { hasLeadRights } from './roles.js';

export function canManageAppointments(user, project) {
    return hasLeadRights(user, project);
}
