import { useCurrentUser, useWorkspace } from './useWorkspace';

export function useReviewWrites() {
    const { saveWrites, serverClock } = useWorkspace();
    const user = useCurrentUser();

    /** Saves one `{ status, reviewComment }` for all `ids` of `collection`. */
    function saveReview(collection, ids, payload) {
        const localFields = { reviewerId: user.id, reviewedAt: serverClock.getTimestamp() };
        return saveWrites(ids.map((docId) => ({ op: 'update', collection, docId, payload, localFields })));
    }

    return { saveReview };
}
