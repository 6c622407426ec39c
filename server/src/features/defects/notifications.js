import { notifyUsers } from '../notifications/service.js';

export function notifyAboutDefect(transaction, actor, defect, type, userIds) {
    return notifyUsers(transaction, actor, userIds, {
        type,
        projectId: defect.projectId,
        target: { collection: 'defects', id: defect.id },
        params: { number: defect.number, title: defect.title },
    });
}
