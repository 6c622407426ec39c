// An outcome is `{ defect, events, notifications }`: what the caller stores for one step of a write.
import { excludeIds, hasFields, pickChangedFields } from '../changes.js';
import { buildChangeEvents } from '../defectHistory.js';
import { DEFECT_DEFAULTS, defectCreateSchema, defectUpdateSchema, isDefectTransition } from '../defects.js';
import { ConflictError, ForbiddenError } from '../errors.js';
import { canEditDefect, canReassignDefect, canSetDefectStatus } from '../permissions/defects.js';
import { parseInput } from '../validation.js';
import { acceptLatestChanges } from './lastWriteWins.js';

export function buildDefectNotification(type, { id, projectId, number, title }, userIds) {
    return { userIds, type, projectId, target: { collection: 'defects', id }, params: { number, title } };
}

export function buildCommentNotification(defect, commenterIds) {
    const userIds = [...defect.responsibleIds, defect.createdBy, ...commenterIds];
    return buildDefectNotification('defect_commented', defect, userIds);
}

/** Returns an event without its id. */
export function buildDefectEvent(actor, defect, write, { type, text = '', photoIds = [], changes = {} }) {
    const { id: defectId, projectId } = defect;
    return { type, text, photoIds, changes, projectId, defectId, userId: actor.id, at: write.writtenAt };
}

/** Returns the new defect without its number. */
export function buildDefect(actor, write) {
    return {
        ...DEFECT_DEFAULTS,
        ...acceptLatestChanges(write, parseInput(defectCreateSchema, write.payload)),
        id: write.docId,
        status: 'open',
        reopenCount: 0,
        createdBy: actor.id,
        createdAt: write.writtenAt,
    };
}

/** A defect that was recorded offline is worth more than its pin on a plan that has since been removed. */
export function dropRemovedPin(defect, wasPlanRemoved) {
    return wasPlanRemoved ? { ...defect, pin: null } : defect;
}

export function buildCreationOutcome(actor, defect, write) {
    return {
        defect,
        events: [buildDefectEvent(actor, defect, write, { type: 'created' })],
        notifications: [buildDefectNotification('defect_assigned', defect, defect.responsibleIds)],
    };
}

function listChangeEvents(actor, previous, write, changes) {
    return buildChangeEvents(previous, changes).map((event) => buildDefectEvent(actor, previous, write, event));
}

function editDefect({ actor, project, write }, previous, values) {
    const isReassignment = 'responsibleIds' in pickChangedFields(previous, values);
    const canReassign = canReassignDefect(actor, project, previous);
    if (!canEditDefect(actor, project, previous) || (isReassignment && !canReassign)) {
        throw new ForbiddenError(
            `User ${actor.id} cannot edit ${Object.keys(values).join(', ')} of defect ${previous.id}`,
        );
    }
    // A creator may repeat the current responsibleIds, but stamping them would overrule a lead's offline reassignment.
    const { responsibleIds, ...otherValues } = values;
    const changes = pickChangedFields(previous, acceptLatestChanges(write, canReassign ? values : otherValues));
    const defect = { ...previous, ...changes };
    const addedResponsibleIds = excludeIds(defect.responsibleIds, previous.responsibleIds);
    return {
        defect,
        newReferences: { photoIds: changes.photoIds, pin: changes.pin, responsibleIds: addedResponsibleIds },
        events: listChangeEvents(actor, previous, write, changes),
        notifications: [buildDefectNotification('defect_assigned', defect, addedResponsibleIds)],
    };
}

function listStatusNotifications(project, defect) {
    if (defect.status === 'open') {
        return [buildDefectNotification('defect_reopened', defect, defect.responsibleIds)];
    }
    if (defect.status === 'ready_for_check') {
        return [buildDefectNotification('defect_ready_for_check', defect, [project.leadId])];
    }
    return [];
}

/** Returns null when the defect already has `status`. */
function changeStatus({ actor, project, write }, previous, { status, reopenCount }) {
    if (!canSetDefectStatus(actor, project, previous, status)) {
        throw new ForbiddenError(`User ${actor.id} cannot set defect ${previous.id} to ${status}`);
    }
    if (status === previous.status) {
        return null;
    }
    if (reopenCount !== previous.reopenCount || !isDefectTransition(previous.status, status)) {
        throw new ConflictError('status_conflict', { status: previous.status, reopenCount: previous.reopenCount });
    }
    const defect = { ...previous, status, reopenCount: status === 'open' ? reopenCount + 1 : reopenCount };
    return {
        defect,
        newReferences: {},
        events: listChangeEvents(actor, previous, write, { status }),
        notifications: listStatusNotifications(project, defect),
    };
}

/**
 * Yields the outcome of the write's edit, then that of its status step, or throws the refusal.
 * The caller checks the `newReferences` of each outcome before storing it.
 */
export function* applyDefectUpdate(actor, project, defect, write) {
    const { status, reopenCount, ...values } = parseInput(defectUpdateSchema, write.payload);
    const edit = hasFields(values) ? editDefect({ actor, project, write }, defect, values) : null;
    if (edit) {
        yield edit;
    }
    const step = status && changeStatus({ actor, project, write }, edit?.defect ?? defect, { status, reopenCount });
    if (step) {
        yield step;
    }
}
