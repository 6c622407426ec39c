import { applyReview } from '@chalkline/domain/reviews';
import { submissionCreateSchema } from '@chalkline/domain/submissions';
import { parseInput } from '@chalkline/domain/validation';
import {
    applyTemplateUpdate,
    buildSubmission,
    buildSubmissionNotification,
    buildTemplate,
    describeSubmissionUploads,
} from '@chalkline/domain/writes/forms';
import { findRecord, getVisibleRecord, insertRecord, saveRecord } from '../store.mjs';
import { getOwnMedia } from '../uploads.mjs';
import { notifyUsers } from './notifications.mjs';

export function createTemplate(store, actor, write) {
    store.templateVersions.push(insertRecord(store, 'templates', buildTemplate(actor, write)));
}

export function updateTemplate(store, actor, write) {
    const previous = getVisibleRecord(store, actor, 'templates', write.docId);
    store.templateVersions.push(saveRecord(store, 'templates', applyTemplateUpdate(actor, previous, write)));
}

function findVersionFields(store, { templateId, templateVersion }) {
    return store.templateVersions.find(({ id, version }) => id === templateId && version === templateVersion)?.fields;
}

export function addStorageKeys(submission) {
    return { ...submission, storageKeys: [...new Set(describeSubmissionUploads(submission).storageKeys)].sort() };
}

export function createSubmission(store, actor, write) {
    const input = parseInput(submissionCreateSchema, write.payload);
    const project = getVisibleRecord(store, actor, 'projects', input.projectId);
    const template = getVisibleRecord(store, actor, 'templates', input.templateId);
    const submission = buildSubmission(actor, write, { input, template, fields: findVersionFields(store, input) });
    getOwnMedia(store, actor, describeSubmissionUploads(submission));

    insertRecord(store, 'submissions', addStorageKeys({ ...submission, projectId: project.id }));
}

export function reviewSubmission(store, actor, write) {
    const previous = getVisibleRecord(store, actor, 'submissions', write.docId);
    const submission = applyReview(actor, findRecord(store, 'projects', previous.projectId), previous, write);

    saveRecord(store, 'submissions', submission);
    notifyUsers(store, actor, buildSubmissionNotification(submission));
}
