import { getPreviousTimes } from '@chalkline/domain/timeRequests';
import { previewRequests } from '../storage/queries/timeRequests';
import { discardRefusedEntry } from './clockWrites';

/**
 * Queues one request for each of `payloads`. `id` is the id of the first, and the `groupId` if there are several.
 * The refused clock-in `refusedEntryId`, if given, is discarded once they are on disk.
 */
export async function saveTimeRequests(workspace, { id, payloads, createId, refusedEntryId }) {
    const { userId, records, serverClock } = workspace;
    // A second tap can land during the form's closing transition.
    if (await records.findRecord('timeRequests', id)) {
        return;
    }
    const { requests, correctedEntry } = await previewRequests(workspace, { userId, payloads });
    const entryFields = correctedEntry && { ...getPreviousTimes(correctedEntry), projectId: correctedEntry.projectId };
    const groupId = payloads.length > 1 ? id : null;
    const createdAt = serverClock.getTimestamp();
    await workspace.saveWrites(
        requests.map((request, index) => ({
            op: 'create',
            collection: 'timeRequests',
            docId: index === 0 ? id : createId(),
            payload: { ...payloads[index], proposedStart: request.proposedStart, groupId },
            localFields: { ...request, ...entryFields, groupId, createdAt },
        })),
    );
    if (refusedEntryId) {
        await discardRefusedEntry(workspace, refusedEntryId);
    }
}

/** A delete would wait forever behind a refused create, so such a create is discarded instead. */
export async function withdrawTimeRequests({ outbox, saveWrites }, requests) {
    const ids = requests.map(({ id }) => id);
    const refusedCreates = outbox
        .listItemsByState('refused')
        .filter(({ op, docId }) => op === 'create' && ids.includes(docId));
    const deletedIds = ids.filter((id) => !refusedCreates.some(({ docId }) => docId === id));
    if (refusedCreates.length > 0) {
        await outbox.discardItems(refusedCreates);
    }
    if (deletedIds.length > 0) {
        await saveWrites(deletedIds.map((docId) => ({ op: 'delete', collection: 'timeRequests', docId })));
    }
}
