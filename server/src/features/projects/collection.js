import { VISIBLE_PROJECTS_SQL } from './queries.js';
import { createProject, updateProject } from './service.js';

export const projects = {
    name: 'projects',
    path: '/projects',
    visibleRecordsSql: VISIBLE_PROJECTS_SQL,
    projectField: 'id',
    filterFields: ['status'],
    getAudience: ({ id }) => ({ scope: 'project', projectId: id }),
    create: createProject,
    update: updateProject,
};
