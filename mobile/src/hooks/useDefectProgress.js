import { hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { listStatusSteps } from '@chalkline/domain/defects';
import { buildPhotoWrites } from './photoWrites';
import { useWorkspace } from './useWorkspace';

function buildStatusWrites(defect, targetStatus) {
    const { reopenCount } = defect;
    return listStatusSteps(defect.status, targetStatus).map((status) => ({
        op: 'update',
        collection: 'defects',
        docId: defect.id,
        payload: { status, reopenCount },
        localFields: { reopenCount: status === 'open' ? reopenCount + 1 : reopenCount },
    }));
}

async function buildCommentWrites(workspace, defect, { id, text, photos }) {
    if (text === '' && photos.length === 0) {
        return [];
    }
    return [
        ...(await buildPhotoWrites(workspace, defect.projectId, photos)),
        {
            op: 'create',
            collection: 'defectEvents',
            docId: id,
            payload: { defectId: defect.id, type: 'comment', text, photoIds: photos.map((photo) => photo.id) },
            localFields: {
                projectId: defect.projectId,
                userId: workspace.userId,
                changes: {},
                at: workspace.serverClock.getTimestamp(),
            },
        },
    ];
}

/** Returns `saveProgress(defect, { status, comment })`. The comment is its own item, so it survives a refused status. */
export function useDefectProgress() {
    const workspace = useWorkspace();
    return async function saveProgress(defect, { status, comment }) {
        const commentWrites = comment ? await buildCommentWrites(workspace, defect, comment) : [];
        await workspace.saveWrites([...commentWrites, ...(status ? buildStatusWrites(defect, status) : [])]);
    };
}

function buildUpdateWrites(defect, { status, ...fields }) {
    if (status) {
        return buildStatusWrites(defect, status);
    }
    const payload = pickChangedFields(defect, fields);
    return hasFields(payload) ? [{ op: 'update', collection: 'defects', docId: defect.id, payload }] : [];
}

/** Returns `updateDefects(defects, changes)`, where `changes` holds either a `status` or other fields. */
export function useBulkDefectUpdate() {
    const { saveWrites } = useWorkspace();
    return async function updateDefects(defects, changes) {
        const writeGroups = defects.map((defect) => buildUpdateWrites(defect, changes));
        // One group per defect, so that a refused one is shown, retried and discarded alone.
        for (const writes of writeGroups.filter((group) => group.length > 0)) {
            await saveWrites(writes);
        }
    };
}
