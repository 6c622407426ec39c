import { VISIBLE_TEMPLATES_SQL } from './queries.js';
import { createTemplate, updateTemplate } from './service.js';

export const templates = {
    name: 'templates',
    path: '/templates',
    visibleRecordsSql: VISIBLE_TEMPLATES_SQL,
    filterFields: ['active'],
    getAudience: () => ({ scope: 'organization' }),
    create: createTemplate,
    update: updateTemplate,
};
