import { VISIBLE_TIME_REQUESTS_SQL } from './queries.js';
import { createTimeRequest, reviewTimeRequest, withdrawTimeRequest } from './service.js';

export const timeRequests = {
    name: 'timeRequests',
    path: '/time-requests',
    visibleRecordsSql: VISIBLE_TIME_REQUESTS_SQL,
    projectField: 'projectId',
    filterFields: ['projectId', 'userId', 'status'],
    getAudience: ({ userId, projectId }) => ({ scope: 'reviewers', userId, projectId }),
    create: createTimeRequest,
    update: reviewTimeRequest,
    delete: withdrawTimeRequest,
};
