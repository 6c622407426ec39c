import { VISIBLE_SUBMISSIONS_SQL } from './queries.js';
import { createSubmission, reviewSubmission } from './service.js';

export const submissions = {
    name: 'submissions',
    path: '/submissions',
    visibleRecordsSql: VISIBLE_SUBMISSIONS_SQL,
    projectField: 'projectId',
    filterFields: ['projectId', 'templateId', 'userId', 'status'],
    getAudience: ({ userId, projectId }) => ({ scope: 'reviewers', userId, projectId }),
    create: createSubmission,
    update: reviewSubmission,
};
