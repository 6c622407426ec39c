import { VISIBLE_USERS_SQL } from './queries.js';
import { toUserRecord, updateUser } from './service.js';

export const users = {
    name: 'users',
    path: '/users',
    visibleRecordsSql: VISIBLE_USERS_SQL,
    toRecord: toUserRecord,
    filterFields: ['role', 'active'],
    getAudience: () => ({ scope: 'organization' }),
    update: updateUser,
};
