import { DataDeletionScreen } from './DataDeletionScreen';
import { DeletionRequestsScreen } from './DeletionRequestsScreen';

export const deletionRoutes = [
    { name: 'DataDeletion', path: 'data-deletion', component: DataDeletionScreen },
    { name: 'DeletionRequests', path: 'deletion-requests', component: DeletionRequestsScreen },
];
