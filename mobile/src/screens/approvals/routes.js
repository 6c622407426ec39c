import { ApprovalsScreen } from './ApprovalsScreen';

export const approvalRoutes = [{ name: 'Approvals', path: 'approvals', component: ApprovalsScreen }];
