import { randomUUID } from 'node:crypto';
import { defectCommentSchema } from '@chalkline/domain/defects';
import { parseInput } from '@chalkline/domain/validation';
import {
    applyDefectUpdate,
    buildCommentNotification,
    buildCreationOutcome,
    buildDefect,
    buildDefectEvent,
    dropRemovedPin,
} from '@chalkline/domain/writes/defects';
import { assertPlanFound } from '@chalkline/domain/writes/references';
import { findRecord, getVisibleRecord, insertRecord, listRecords, saveRecord, wasRemoved } from '../store.mjs';
import { assertProjectPhotos } from './fileItems.mjs';
import { notifyUsers } from './notifications.mjs';
import { assertProjectMembers } from './projects.mjs';

function validateReferences(store, project, { photoIds = [], responsibleIds = [], pin }) {
    assertProjectPhotos(store, project.id, photoIds);
    assertProjectMembers(project, responsibleIds, 'responsibleIds');
    if (pin) {
        assertPlanFound(findRecord(store, 'plans', pin.planId)?.projectId === project.id);
    }
}

function saveEventsAndNotify(store, actor, { events, notifications }) {
    events.forEach((event) => insertRecord(store, 'defectEvents', { ...event, id: randomUUID() }));
    notifications.forEach((notification) => notifyUsers(store, actor, notification));
}

export function createDefect(store, actor, write) {
    const values = buildDefect(actor, write);
    const project = getVisibleRecord(store, actor, 'projects', values.projectId);
    const number = listRecords(store, 'defects', { projectId: project.id }).length + 1;
    const defect = { ...dropRemovedPin(values, wasRemoved(store, 'plans', values.pin?.planId)), number };
    validateReferences(store, project, defect);

    insertRecord(store, 'defects', defect);
    saveEventsAndNotify(store, actor, buildCreationOutcome(actor, defect, write));
}

export function updateDefect(store, actor, write) {
    const defect = getVisibleRecord(store, actor, 'defects', write.docId);
    const project = findRecord(store, 'projects', defect.projectId);
    const outcomes = [];
    for (const outcome of applyDefectUpdate(actor, project, defect, write)) {
        validateReferences(store, project, outcome.newReferences);
        outcomes.push(outcome);
    }

    for (const outcome of outcomes) {
        saveRecord(store, 'defects', outcome.defect);
        saveEventsAndNotify(store, actor, outcome);
    }
}

export function createDefectComment(store, actor, write) {
    const comment = parseInput(defectCommentSchema, write.payload);
    const defect = getVisibleRecord(store, actor, 'defects', comment.defectId);
    assertProjectPhotos(store, defect.projectId, comment.photoIds);

    insertRecord(store, 'defectEvents', { ...buildDefectEvent(actor, defect, write, comment), id: write.docId });
    const comments = listRecords(store, 'defectEvents', { defectId: defect.id, type: 'comment' });
    const commenterIds = comments.map(({ userId }) => userId);
    notifyUsers(store, actor, buildCommentNotification(defect, commenterIds));
}
