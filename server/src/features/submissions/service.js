import { applyReview } from '@chalkline/domain/reviews';
import { clearSignatures, listSignatureKeys, submissionCreateSchema } from '@chalkline/domain/submissions';
import { parseInput } from '@chalkline/domain/validation';
import {
    buildSubmission,
    buildSubmissionNotification,
    describeSubmissionUploads,
} from '@chalkline/domain/writes/forms';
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

export async function createSubmission(transaction, actor, write) {
    const input = parseInput(submissionCreateSchema, write.payload);
    const project = getActorProject(actor, input.projectId);
    const template = await getVisibleTemplate(transaction, actor, input.templateId);
    const fields = await findVersionFields(transaction, template.id, input.templateVersion);
    const submission = buildSubmission(actor, write, { input, template, fields });

    const uploads = describeSubmissionUploads(submission);
    await attachMedia(transaction, actor, { collection: 'submissions', recordId: submission.id }, uploads);
    await queries.insertSubmission(transaction, { ...submission, projectId: project.id });
}

export async function reviewSubmission(transaction, actor, write) {
    const previous = await getVisibleSubmission(transaction, actor, write.docId);
    const submission = applyReview(actor, findActorProject(actor, previous.projectId), previous, write);
    await queries.saveReview(transaction, submission);
    await notifyUsers(transaction, actor, buildSubmissionNotification(submission));
}

export async function eraseSignatures(transaction, userId) {
    const submissions = await queries.listUserSubmissions(transaction, userId);
    for (const submission of submissions.filter((item) => listSignatureKeys(item).length > 0)) {
        await queries.saveAnswers(transaction, clearSignatures(submission));
        queueSyncHint(transaction, { scope: 'reviewers', userId, projectId: submission.projectId });
    }
    await deleteKeyReferences(transaction, 'submissions', submissions.flatMap(listSignatureKeys));
}
