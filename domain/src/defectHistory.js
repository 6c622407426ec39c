import { DEFECT_STATUSES } from './defects.js';

/** The statuses that the app sets together with a comment: the reason to reopen, or the repair note. */
export const STATUSES_WITH_COMMENT = ['open', 'ready_for_check'];

const CHANGE_EVENT_TYPES = ['edited', 'assigned', 'status'];
const EVENT_TYPES_BY_FIELD = { responsibleIds: 'assigned', status: 'status' };

// One action stamps its writes milliseconds apart, but the server caps each stamp at its time of receipt.
const SAME_ACTION_TOLERANCE_MS = 5000;

/** Returns the `{ type, changes }` events that describe `changedFields`. `defect` is the record before them. */
export function buildChangeEvents(defect, changedFields) {
    return CHANGE_EVENT_TYPES.flatMap((type) => {
        const entries = Object.entries(changedFields)
            .filter(([field]) => (EVENT_TYPES_BY_FIELD[field] ?? 'edited') === type)
            .map(([field, to]) => [field, { from: defect[field], to }]);
        return entries.length > 0 ? [{ type, changes: Object.fromEntries(entries) }] : [];
    });
}

function getTargetStatus(event) {
    return event.changes.status?.to;
}

// Orders events with equal times: the creation, then edits and comments, then the status steps.
function getTieRank(event) {
    return event.type === 'created' ? -Infinity : DEFECT_STATUSES.indexOf(getTargetStatus(event));
}

function compareNewestFirst(first, second) {
    return Date.parse(second.at) - Date.parse(first.at) || getTieRank(second) - getTieRank(first);
}

function findAccompanyingComment(step, events) {
    const getDistanceMs = (event) => Math.abs(Date.parse(event.at) - Date.parse(step.at));
    return events
        .filter((event) => event.type === 'comment' && event.userId === step.userId)
        .filter((comment) => getDistanceMs(comment) <= SAME_ACTION_TOLERANCE_MS)
        .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}

/** Sorts `events` newest first, and merges each status step with the comment that was saved with it. */
export function buildDefectHistory(events) {
    const entriesById = new Map(events.map((event) => [event.id, event]));
    const steps = events.filter((event) => STATUSES_WITH_COMMENT.includes(getTargetStatus(event)));
    // The comment of a failed step is sent regardless, so it stays an entry of its own.
    for (const step of steps.filter(({ syncState }) => syncState !== 'failed')) {
        const comment = findAccompanyingComment(step, [...entriesById.values()]);
        if (comment) {
            const { text, photoIds } = comment;
            entriesById.delete(comment.id);
            entriesById.set(step.id, { ...step, text, photoIds, syncState: comment.syncState ?? step.syncState });
        }
    }
    return [...entriesById.values()].sort(compareNewestFirst);
}

/** Lists the photos of the reported repair, newest first. Reopening a defect rejects the repair before it. */
export function listRepairPhotoIds(defect, history) {
    if (defect.status !== 'ready_for_check' && defect.status !== 'closed') {
        return [];
    }
    const reopeningIndex = history.findIndex(
        (entry) => getTargetStatus(entry) === 'open' && entry.syncState !== 'failed',
    );
    const entries = reopeningIndex === -1 ? history : history.slice(0, reopeningIndex);
    // A photo from any other user, such as a lead's close-up, shows the defect and not its repair.
    const reporterId = entries.find((entry) => getTargetStatus(entry) === 'ready_for_check')?.userId;
    return entries
        .filter(({ userId }) => userId === reporterId || defect.responsibleIds.includes(userId))
        .flatMap((entry) => entry.photoIds);
}
