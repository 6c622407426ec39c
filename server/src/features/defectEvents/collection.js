import { VISIBLE_DEFECT_EVENTS_SQL } from './queries.js';
import { createDefectComment } from './service.js';

export const defectEvents = {
    name: 'defectEvents',
    path: '/defect-events',
    visibleRecordsSql: VISIBLE_DEFECT_EVENTS_SQL,
    projectField: 'projectId',
    filterFields: ['projectId', 'defectId', 'type'],
    getAudience: ({ projectId }) => ({ scope: 'project', projectId }),
    create: createDefectComment,
};
