import { AddPlanScreen } from './AddPlanScreen';
import { PlanScreen } from './PlanScreen';

export const planRoutes = [
    { name: 'Plan', path: 'projects/:projectId/plans', component: PlanScreen },
    { name: 'AddPlan', path: 'projects/:projectId/plans/new', component: AddPlanScreen },
];
