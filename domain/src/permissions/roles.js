export function isAdmin(user) {
    return user.role === 'admin';
}

export function canLeadProjects(user) {
    return user.role !== 'worker';
}

/** A lead has lead rights only where `project.leadId` is theirs. Without a project, only an admin has them. */
export function hasLeadRights(user, project) {
    return isAdmin(user) || (canLeadProjects(user) && project?.leadId === user.id);
}
