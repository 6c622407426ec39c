import { hasLeadRights, isAdmin } from './roles.js';

/** `record` is a time request or a submission. `project` is undefined if it has none, or `user` cannot see it. */
export function canReview(user, project, record) {
    return isAdmin(user) || (hasLeadRights(user, project) && record.userId !== user.id);
}
