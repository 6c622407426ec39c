import { defectCommentSchema } from '@chalkline/domain/defects';
import { parseInput } from '@chalkline/domain/validation';
import { notifyAboutDefect } from '../defects/notifications.js';
import { getVisibleDefect } from '../defects/service.js';
import { assertProjectPhotos } from '../fileItems/service.js';
import * as queries from './queries.js';

export async function createDefectComment(transaction, actor, write) {
    const comment = parseInput(defectCommentSchema, write.payload);
    const defect = await getVisibleDefect(transaction, actor, comment.defectId);
    await assertProjectPhotos(transaction, defect.projectId, comment.photoIds);

    await queries.insertDefectEvent(transaction, {
        ...comment,
        id: write.docId,
        projectId: defect.projectId,
        userId: actor.id,
        at: write.writtenAt,
    });
    await notifyAboutDefect(transaction, actor, defect, 'defect_commented', [
        ...defect.responsibleIds,
        defect.createdBy,
        ...(await queries.listCommenterIds(transaction, defect.id)),
    ]);
}
