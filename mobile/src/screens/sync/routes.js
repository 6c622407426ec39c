import { FailedChangeScreen } from './FailedChangeScreen';
import { SyncScreen } from './SyncScreen';

export const syncRoutes = [
    { name: 'Sync', path: 'sync', component: SyncScreen },
    { name: 'FailedChange', component: FailedChangeScreen },
];
