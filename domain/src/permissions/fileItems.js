import { hasLeadRights } from './roles.js';

export function canEditFileItem(user, project, fileItem) {
    return fileItem.createdBy === user.id || hasLeadRights(user, project);
}
