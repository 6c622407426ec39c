import { ChatSearchScreen } from './ChatSearchScreen';
import { ChatThreadScreen } from './ChatThreadScreen';

export const chatRoutes = [
    { name: 'ChatThread', path: 'chat/:channelId', component: ChatThreadScreen },
    { name: 'ChatSearch', component: ChatSearchScreen },
];
