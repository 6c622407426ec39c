import { hasLeadRights } from './roles.js';

export function canEditDefect(user, project, defect) {
    if (hasLeadRights(user, project)) {
        return defect.status !== 'closed';
    }
    return defect.createdBy === user.id && defect.status === 'open';
}

export function canReassignDefect(user, project, defect) {
    return hasLeadRights(user, project) && defect.status !== 'closed';
}

/** Says who may set `status`. Whether the transition fits the current status is `isDefectTransition`. */
export function canSetDefectStatus(user, project, defect, status) {
    const isWorkStep = status === 'in_progress' || status === 'ready_for_check';
    return hasLeadRights(user, project) || (isWorkStep && defect.responsibleIds.includes(user.id));
}
