import { ForbiddenError, ValidationError } from '../errors.js';
import { canManageTemplates } from '../permissions/templates.js';
import { createAnswersSchema, listPhotoKeys, listSignatureKeys } from '../submissions.js';
import { applyTemplateChanges, templateCreateSchema, templateUpdateSchema } from '../templates.js';
import { parseInput } from '../validation.js';
import { acceptLatestChanges } from './lastWriteWins.js';

const SUBMISSION_DEFAULTS = { status: 'submitted', reviewerId: null, reviewComment: null, reviewedAt: null };

function assertCanManageTemplates(actor) {
    if (!canManageTemplates(actor)) {
        throw new ForbiddenError(`User ${actor.id} cannot create or edit templates`);
    }
}

export function buildTemplate(actor, write) {
    assertCanManageTemplates(actor);
    const values = acceptLatestChanges(write, parseInput(templateCreateSchema, write.payload));
    return { ...values, id: write.docId, version: 1 };
}

export function applyTemplateUpdate(actor, template, write) {
    assertCanManageTemplates(actor);
    return applyTemplateChanges(template, acceptLatestChanges(write, parseInput(templateUpdateSchema, write.payload)));
}

/**
 * `input` is the parsed payload, and `fields` are those of its `templateVersion`, if that exists. So a template that
 * was changed or deactivated meanwhile still accepts a form that was filled in offline.
 */
export function buildSubmission(actor, write, { input, template, fields }) {
    if (!fields) {
        throw new ValidationError({ templateVersion: 'out_of_range' });
    }
    return {
        ...SUBMISSION_DEFAULTS,
        ...input,
        fields,
        id: write.docId,
        userId: actor.id,
        templateName: template.name,
        values: parseInput(createAnswersSchema(fields), input.values),
        submittedAt: write.writtenAt,
    };
}

export function describeSubmissionUploads(submission) {
    const storageKeys = [...listPhotoKeys(submission), ...listSignatureKeys(submission)];
    return { storageKeys, field: 'values', imagesOnly: true };
}

/** Without a project, the notification also reaches a former member. */
export function buildSubmissionNotification({ id, userId, status, templateName }) {
    return {
        userIds: [userId],
        type: `submission_${status}`,
        projectId: null,
        target: { collection: 'submissions', id },
        params: { title: templateName },
    };
}
