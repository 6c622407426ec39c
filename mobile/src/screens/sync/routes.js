import { SyncScreen } from './SyncScreen';

export const syncRoutes = [{ name: 'Sync', path: 'sync', component: SyncScreen }];
