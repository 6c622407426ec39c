import { applyPlanUpdate, assertCanManagePlans, assertPlanUnused } from '@chalkline/domain/writes/plans';
import { findRecord, getVisibleRecord, listRecords, removeRecords, saveRecord } from '../store.mjs';

function getEditablePlan(store, actor, id) {
    const plan = getVisibleRecord(store, actor, 'plans', id);
    assertCanManagePlans(actor, findRecord(store, 'projects', plan.projectId));
    return plan;
}

export function updatePlan(store, actor, write) {
    saveRecord(store, 'plans', applyPlanUpdate(getEditablePlan(store, actor, write.docId), write));
}

export function deletePlan(store, actor, write) {
    const { id } = getEditablePlan(store, actor, write.docId);
    assertPlanUnused(listRecords(store, 'defects').filter(({ pin }) => pin?.planId === id).length);
    removeRecords(store, 'plans', { id });
}
