import { defectCommentSchema } from '@chalkline/domain/defects';
import { parseInput } from '@chalkline/domain/validation';
import { buildCommentNotification, buildDefectEvent } from '@chalkline/domain/writes/defects';
import { getVisibleDefect } from '../defects/service.js';
import { assertProjectPhotos } from '../fileItems/service.js';
import { notifyUsers } from '../notifications/service.js';
import * as queries from './queries.js';

export async function createDefectComment(transaction, actor, write) {
    const comment = parseInput(defectCommentSchema, write.payload);
    const defect = await getVisibleDefect(transaction, actor, comment.defectId);
    await assertProjectPhotos(transaction, defect.projectId, comment.photoIds);

    const event = buildDefectEvent(actor, defect, write, comment);
    await queries.insertDefectEvent(transaction, { ...event, id: write.docId });
    const commenterIds = await queries.listCommenterIds(transaction, defect.id);
    await notifyUsers(transaction, actor, buildCommentNotification(defect, commenterIds));
}
