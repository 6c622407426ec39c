import { RequestDetailScreen } from './RequestDetailScreen';
import { RequestFormScreen } from './RequestFormScreen';

export const timeRequestRoutes = [
    { name: 'TimeRequest', component: RequestFormScreen },
    { name: 'TimeRequestDetail', path: 'time-requests/:requestId', component: RequestDetailScreen },
];
