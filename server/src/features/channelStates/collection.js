import { VISIBLE_CHANNEL_STATES_SQL } from './queries.js';
import { updateChannelState } from './service.js';

export const channelStates = {
    name: 'channelStates',
    path: '/channel-states',
    visibleRecordsSql: VISIBLE_CHANNEL_STATES_SQL,
    projectField: 'projectId',
    filterFields: ['projectId'],
    getAudience: ({ userId }) => ({ scope: 'user', userId }),
    update: updateChannelState,
};
