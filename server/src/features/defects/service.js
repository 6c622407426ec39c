import { randomUUID } from 'node:crypto';
import { applyDefectUpdate, buildCreationOutcome, buildDefect, dropRemovedPin } from '@chalkline/domain/writes/defects';
import { assertPlanFound } from '@chalkline/domain/writes/references';
import { getActorProject } from '../auth/actor.js';
import { insertDefectEvent } from '../defectEvents/queries.js';
import { assertProjectPhotos } from '../fileItems/service.js';
import { notifyUsers } from '../notifications/service.js';
import { assertProjectMembers } from '../projects/members.js';
import { getVisibleRow, wasRemoved } from '../records/queries.js';
import * as queries from './queries.js';

export function getVisibleDefect(transaction, actor, id) {
    return getVisibleRow(transaction, actor, queries.VISIBLE_DEFECTS_SQL, id);
}

async function validateReferences(transaction, projectId, { photoIds = [], responsibleIds = [], pin }) {
    await assertProjectPhotos(transaction, projectId, photoIds);
    await assertProjectMembers(transaction, projectId, responsibleIds, 'responsibleIds');
    if (pin) {
        assertPlanFound(await queries.isProjectPlan(transaction, projectId, pin.planId));
    }
}

async function saveEventsAndNotify(transaction, actor, { events, notifications }) {
    for (const event of events) {
        await insertDefectEvent(transaction, { ...event, id: randomUUID() });
    }
    for (const notification of notifications) {
        await notifyUsers(transaction, actor, notification);
    }
}

export async function createDefect(transaction, actor, write) {
    const values = buildDefect(actor, write);
    const project = getActorProject(actor, values.projectId);
    const defect = dropRemovedPin(values, values.pin && (await wasRemoved(transaction, 'plans', values.pin.planId)));
    await validateReferences(transaction, project.id, defect);

    const number = await queries.insertDefect(transaction, defect);
    await saveEventsAndNotify(transaction, actor, buildCreationOutcome(actor, { ...defect, number }, write));
}

export async function updateDefect(transaction, actor, write) {
    const defect = await getVisibleDefect(transaction, actor, write.docId);
    const project = getActorProject(actor, defect.projectId);
    for (const outcome of applyDefectUpdate(actor, project, defect, write)) {
        await validateReferences(transaction, project.id, outcome.newReferences);
        await queries.saveDefect(transaction, outcome.defect);
        await saveEventsAndNotify(transaction, actor, outcome);
    }
}
