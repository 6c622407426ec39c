import { VISIBLE_DEFECTS_SQL } from './queries.js';
import { createDefect, updateDefect } from './service.js';

export const defects = {
    name: 'defects',
    path: '/defects',
    visibleRecordsSql: VISIBLE_DEFECTS_SQL,
    projectField: 'projectId',
    filterFields: ['projectId', 'status', 'priority', 'trade'],
    getAudience: ({ projectId }) => ({ scope: 'project', projectId }),
    create: createDefect,
    update: updateDefect,
};
