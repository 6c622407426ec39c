import { pickChangedFields } from '@chalkline/domain/changes';
import { buildChangeEvents, buildDefectHistory } from '@chalkline/domain/defectHistory';
import { findSyncedDefect, listDefectEvents } from '../storage/queries/defects';
import { useRecordQuery } from './useRecords';
import { useWorkspace } from './useWorkspace';

/** Predicts the events that the server will write for a defect's queued items. */
async function listUnsentEvents({ records, outbox, userId }, defectId) {
    const items = outbox.listItemsByDocId(defectId).filter((item) => item.collection === 'defects');
    let defect = await findSyncedDefect(records, defectId);
    const unsentEvents = [];
    for (const item of items) {
        const events = defect
            ? buildChangeEvents(defect, pickChangedFields(defect, item.payload))
            : [{ type: 'created', changes: {} }];
        const syncState = outbox.findFailedItem(item) ? 'failed' : 'pending';
        const sharedFields = { userId, at: item.updatedAt, text: '', photoIds: [], syncState };
        unsentEvents.push(...events.map((event) => ({ ...event, ...sharedFields, id: `${item.id}/${event.type}` })));
        if (!defect || item.state !== 'refused') {
            defect = { ...defect, ...item.payload };
        }
    }
    return unsentEvents;
}

/** The entries of `buildDefectHistory`, including the steps that are not sent yet. */
export function useDefectHistory(defectId) {
    const workspace = useWorkspace();
    return useRecordQuery({
        name: 'defectHistory',
        collections: ['defects', 'defectEvents'],
        params: { defectId },
        read: async (records) =>
            buildDefectHistory([
                ...(await listUnsentEvents(workspace, defectId)),
                ...(await listDefectEvents(records, { defectId })),
            ]),
    });
}
