import { getOrganization } from '../organizations/queries.js';
import { VISIBLE_PROJECTS_SQL } from '../projects/queries.js';
import { listVisibleRowsById } from '../records/queries.js';
import { getVisibleSubmission } from '../submissions/service.js';
import { getVisibleUser } from '../users/service.js';
import { listImages } from './queries.js';

/** Reads all that the PDF shows. `project` is undefined for an author who is no longer its member. */
export async function getSubmissionReport(transaction, actor, id) {
    const submission = await getVisibleSubmission(transaction, actor, id);
    const [project] = await listVisibleRowsById(transaction, actor, VISIBLE_PROJECTS_SQL, [submission.projectId]);
    const images = await listImages(transaction, submission.storageKeys);
    return {
        submission,
        project,
        organization: await getOrganization(transaction),
        author: await getVisibleUser(transaction, actor, submission.userId),
        reviewer: submission.reviewerId && (await getVisibleUser(transaction, actor, submission.reviewerId)),
        imagesByKey: new Map(images.map((image) => [image.storageKey, image])),
    };
}
