import { VISIBLE_TIME_ENTRIES_SQL } from './queries.js';
import { createTimeEntry, updateTimeEntry } from './service.js';

export const timeEntries = {
    name: 'timeEntries',
    path: '/time-entries',
    visibleRecordsSql: VISIBLE_TIME_ENTRIES_SQL,
    projectField: 'projectId',
    filterFields: ['projectId', 'userId', 'kind'],
    getAudience: ({ userId, projectId }) => ({ scope: 'reviewers', userId, projectId }),
    create: createTimeEntry,
    update: updateTimeEntry,
};
