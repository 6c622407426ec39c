import { VISIBLE_NOTIFICATIONS_SQL } from './queries.js';
import { updateNotification } from './service.js';

export const notifications = {
    name: 'notifications',
    path: '/notifications',
    visibleRecordsSql: VISIBLE_NOTIFICATIONS_SQL,
    projectField: 'projectId',
    filterFields: ['projectId', 'type'],
    getAudience: ({ userId }) => ({ scope: 'user', userId }),
    update: updateNotification,
};
