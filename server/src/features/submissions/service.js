import { ValidationError } from '@chalkline/domain/errors';
import { applyReview } from '@chalkline/domain/reviews';
import {
    clearSignatures,
    createAnswersSchema,
    listPhotoKeys,
    listSignatureKeys,
    submissionCreateSchema,
} from '@chalkline/domain/submissions';
import { parseInput } from '@chalkline/domain/validation';
import { queueSyncHint } from '../../realtime/events.js';
import { findActorProject, getActorProject } from '../auth/actor.js';
import { attachMedia } from '../files/attachments.js';
import { deleteKeyReferences } from '../files/queries.js';
import { notifyUsers } from '../notifications/service.js';
import { getVisibleRow } from '../records/queries.js';
import { findVersionFields } from '../templates/queries.js';
import { getVisibleTemplate } from '../templates/service.js';
import * as queries from './queries.js';

export function getVisibleSubmission(transaction, actor, id) {
    return getVisibleRow(transaction, actor, queries.VISIBLE_SUBMISSIONS_SQL, id);
}

// A template that was changed or deactivated meanwhile still accepts a form that was filled in offline.
export async function createSubmission(transaction, actor, write) {
    const input = parseInput(submissionCreateSchema, write.payload);
    const project = getActorProject(actor, input.projectId);
    const template = await getVisibleTemplate(transaction, actor, input.templateId);
    const fields = await findVersionFields(transaction, template.id, input.templateVersion);
    if (!fields) {
        throw new ValidationError({ templateVersion: 'out_of_range' });
    }
    const submission = {
        ...input,
        fields,
        id: write.docId,
        projectId: project.id,
        userId: actor.id,
        templateName: template.name,
        values: parseInput(createAnswersSchema(fields), input.values),
        submittedAt: write.writtenAt,
    };

    await attachMedia(transaction, actor, {
        collection: 'submissions',
        recordId: submission.id,
        storageKeys: [...listPhotoKeys(submission), ...listSignatureKeys(submission)],
        field: 'values',
        imagesOnly: true,
    });
    await queries.insertSubmission(transaction, submission);
}

export async function reviewSubmission(transaction, actor, write) {
    const previous = await getVisibleSubmission(transaction, actor, write.docId);
    const submission = applyReview(actor, findActorProject(actor, previous.projectId), previous, write);
    await queries.saveReview(transaction, submission);
    // Without a project, the notification also reaches a former member.
    await notifyUsers(transaction, actor, [submission.userId], {
        type: `submission_${submission.status}`,
        projectId: null,
        target: { collection: 'submissions', id: submission.id },
        params: { title: submission.templateName },
    });
}

export async function eraseSignatures(transaction, userId) {
    const submissions = await queries.listUserSubmissions(transaction, userId);
    for (const submission of submissions.filter((item) => listSignatureKeys(item).length > 0)) {
        await queries.saveAnswers(transaction, clearSignatures(submission));
        queueSyncHint(transaction, { scope: 'reviewers', userId, projectId: submission.projectId });
    }
    await deleteKeyReferences(transaction, 'submissions', submissions.flatMap(listSignatureKeys));
}
