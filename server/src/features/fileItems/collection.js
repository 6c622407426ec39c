import { VISIBLE_FILE_ITEMS_SQL } from './queries.js';
import { createFileItem, deleteFileItem, updateFileItem } from './service.js';

export const fileItems = {
    name: 'fileItems',
    path: '/file-items',
    visibleRecordsSql: VISIBLE_FILE_ITEMS_SQL,
    projectField: 'projectId',
    filterFields: ['projectId', 'kind'],
    getAudience: ({ projectId }) => ({ scope: 'project', projectId }),
    create: createFileItem,
    update: updateFileItem,
    delete: deleteFileItem,
};
