import { randomUUID } from 'node:crypto';
import { excludeIds, hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { buildChangeEvents } from '@chalkline/domain/defectHistory';
import { DEFECT_DEFAULTS, defectCreateSchema, defectUpdateSchema, isDefectTransition } from '@chalkline/domain/defects';
import { ConflictError, ForbiddenError, ValidationError } from '@chalkline/domain/errors';
import { canEditDefect, canReassignDefect, canSetDefectStatus } from '@chalkline/domain/permissions/defects';
import { parseInput } from '@chalkline/domain/validation';
import { getActorProject } from '../auth/actor.js';
import { insertDefectEvent } from '../defectEvents/queries.js';
import { assertProjectPhotos } from '../fileItems/service.js';
import { acceptLatestChanges } from '../outbox/lastWriteWins.js';
import { assertProjectMembers } from '../projects/members.js';
import { getVisibleRow, wasRemoved } from '../records/queries.js';
import { notifyAboutDefect } from './notifications.js';
import * as queries from './queries.js';

export function getVisibleDefect(transaction, actor, id) {
    return getVisibleRow(transaction, actor, queries.VISIBLE_DEFECTS_SQL, id);
}

async function validateReferences(transaction, projectId, { photoIds = [], responsibleIds, pin }) {
    await assertProjectPhotos(transaction, projectId, photoIds);
    await assertProjectMembers(transaction, projectId, responsibleIds, 'responsibleIds');
    if (pin && !(await queries.isProjectPlan(transaction, projectId, pin.planId))) {
        throw new ValidationError({ pin: 'unknown_plan' });
    }
}

async function recordEvents(transaction, actor, write, defect, events) {
    for (const event of events) {
        await insertDefectEvent(transaction, {
            ...event,
            id: randomUUID(),
            projectId: defect.projectId,
            defectId: defect.id,
            userId: actor.id,
            at: write.writtenAt,
        });
    }
}

export async function createDefect(transaction, actor, write) {
    const values = acceptLatestChanges(write, parseInput(defectCreateSchema, write.payload));
    const project = getActorProject(actor, values.projectId);
    // A defect that was recorded offline is worth more than its pin on a plan that has since been removed.
    if (values.pin && (await wasRemoved(transaction, 'plans', values.pin.planId))) {
        values.pin = null;
    }
    await validateReferences(transaction, project.id, values);

    const defect = { ...DEFECT_DEFAULTS, ...values, id: write.docId, createdBy: actor.id, createdAt: write.writtenAt };
    defect.number = await queries.insertDefect(transaction, defect);
    await recordEvents(transaction, actor, write, defect, [{ type: 'created' }]);
    await notifyAboutDefect(transaction, actor, defect, 'defect_assigned', defect.responsibleIds);
}

async function editDefect(transaction, actor, write, defect, values) {
    const project = getActorProject(actor, defect.projectId);
    const isReassignment = 'responsibleIds' in pickChangedFields(defect, values);
    const canReassign = canReassignDefect(actor, project, defect);
    if (!canEditDefect(actor, project, defect) || (isReassignment && !canReassign)) {
        throw new ForbiddenError(
            `User ${actor.id} cannot edit ${Object.keys(values).join(', ')} of defect ${defect.id}`,
        );
    }
    // A creator may repeat the current responsibleIds, but stamping them would overrule a lead's offline reassignment.
    const { responsibleIds, ...otherValues } = values;
    const changes = pickChangedFields(defect, acceptLatestChanges(write, canReassign ? values : otherValues));
    const addedResponsibleIds = excludeIds(changes.responsibleIds ?? [], defect.responsibleIds);
    await validateReferences(transaction, project.id, { ...changes, responsibleIds: addedResponsibleIds });

    const editedDefect = { ...defect, ...changes };
    await queries.saveDefect(transaction, editedDefect);
    await recordEvents(transaction, actor, write, defect, buildChangeEvents(defect, changes));
    await notifyAboutDefect(transaction, actor, editedDefect, 'defect_assigned', addedResponsibleIds);
    return editedDefect;
}

async function changeStatus(transaction, actor, write, defect, { status, reopenCount }) {
    const project = getActorProject(actor, defect.projectId);
    if (!canSetDefectStatus(actor, project, defect, status)) {
        throw new ForbiddenError(`User ${actor.id} cannot set defect ${defect.id} to ${status}`);
    }
    if (status === defect.status) {
        return;
    }
    if (reopenCount !== defect.reopenCount || !isDefectTransition(defect.status, status)) {
        throw new ConflictError('status_conflict', { status: defect.status, reopenCount: defect.reopenCount });
    }

    const isReopening = status === 'open';
    await queries.saveDefect(transaction, {
        ...defect,
        status,
        reopenCount: isReopening ? reopenCount + 1 : reopenCount,
    });
    await recordEvents(transaction, actor, write, defect, buildChangeEvents(defect, { status }));
    if (isReopening) {
        await notifyAboutDefect(transaction, actor, defect, 'defect_reopened', defect.responsibleIds);
    } else if (status === 'ready_for_check') {
        await notifyAboutDefect(transaction, actor, defect, 'defect_ready_for_check', [project.leadId]);
    }
}

export async function updateDefect(transaction, actor, write) {
    let defect = await getVisibleDefect(transaction, actor, write.docId);
    const { status, reopenCount, ...values } = parseInput(defectUpdateSchema, write.payload);
    if (hasFields(values)) {
        defect = await editDefect(transaction, actor, write, defect, values);
    }
    if (status) {
        await changeStatus(transaction, actor, write, defect, { status, reopenCount });
    }
}
