import { VISIBLE_PLANS_SQL } from './queries.js';
import { deletePlan, getPlanAudience, updatePlan } from './service.js';

export const plans = {
    name: 'plans',
    path: '/plans',
    visibleRecordsSql: VISIBLE_PLANS_SQL,
    projectField: 'projectId',
    filterFields: ['projectId'],
    getAudience: getPlanAudience,
    update: updatePlan,
    delete: deletePlan,
};
