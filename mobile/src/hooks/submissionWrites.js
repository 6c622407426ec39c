import { listPhotoKeys, listSignatureKeys } from '@chalkline/domain/submissions';
import { isLocalKey } from '../storage/unsentMedia';

/** Queues a draft's `{ projectId, values, photoKeys, signatureKey }`, unless that draft is already submitted. */
export async function submitForm({ records, userId, serverClock, saveWrites }, { submissionId, template }, content) {
    if (await records.findRecord('submissions', submissionId)) {
        return;
    }
    const payload = { ...content, templateId: template.id, templateVersion: template.version };
    const localFields = {
        userId,
        templateName: template.name,
        fields: template.fields,
        status: 'submitted',
        submittedAt: serverClock.getTimestamp(),
        reviewerId: null,
        reviewComment: null,
        reviewedAt: null,
    };
    const submission = { ...payload, ...localFields };
    // The photos of a copied form are on the server already.
    const mediaKeys = [...listPhotoKeys(submission), ...listSignatureKeys(submission)].filter(isLocalKey);
    await saveWrites([
        { op: 'create', collection: 'submissions', docId: submissionId, payload, localFields, mediaKeys },
    ]);
}
