import { getChannelAudience } from '../channels/service.js';
import { VISIBLE_MESSAGES_SQL } from './queries.js';
import { createMessage, deleteMessage } from './service.js';

export const messages = {
    name: 'messages',
    path: '/messages',
    visibleRecordsSql: VISIBLE_MESSAGES_SQL,
    projectField: 'projectId',
    filterFields: ['channelId', 'projectId'],
    getAudience: getChannelAudience,
    create: createMessage,
    delete: deleteMessage,
};
