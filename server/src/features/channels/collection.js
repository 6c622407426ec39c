import { VISIBLE_CHANNELS_SQL } from './queries.js';
import { getChannelAudience } from './service.js';

export const channels = {
    name: 'channels',
    path: '/channels',
    visibleRecordsSql: VISIBLE_CHANNELS_SQL,
    projectField: 'projectId',
    filterFields: ['projectId'],
    getAudience: getChannelAudience,
};
