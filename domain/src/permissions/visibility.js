// The server states the same rules as one SELECT per collection. The contract suite in dev/test compares the two.
import { hasLeadRights, isAdmin } from './roles.js';

/** `project` is undefined for a record of the whole organization. */
function isInScope(user, project) {
    return project === undefined || isAdmin(user) || project.memberIds.includes(user.id);
}

function isOwnerInScope(user, project, record) {
    return record.userId === user.id && isInScope(user, project);
}

function isOwnerOrReviewer(user, project, record) {
    return record.userId === user.id || hasLeadRights(user, project);
}

const PREDICATES_BY_COLLECTION = {
    users: isInScope,
    projects: isInScope,
    plans: isInScope,
    defects: isInScope,
    fileItems: isInScope,
    defectEvents: isInScope,
    appointments: isInScope,
    templates: isInScope,
    channels: isInScope,
    messages: isInScope,
    channelStates: isOwnerInScope,
    notifications: isOwnerInScope,
    timeEntries: isOwnerOrReviewer,
    timeRequests: isOwnerOrReviewer,
    submissions: isOwnerOrReviewer,
};

/** `record` belongs to the organization of `user`, and to `project` unless that is undefined. */
export function canSeeRecord(user, project, collectionName, record) {
    return PREDICATES_BY_COLLECTION[collectionName](user, project, record);
}

/** Covers every field of `otherUser` but `id`, `displayName`, `role` and `active`. */
export function canSeePrivateFields(user, otherUser) {
    return isAdmin(user) || user.id === otherUser.id;
}
