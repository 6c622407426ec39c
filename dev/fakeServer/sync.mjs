import { listGrantedProjectIds, needsReset } from '@chalkline/domain/sync';
import { encodeCursor } from '@chalkline/server/src/http/parameters.js';
import { COLLECTION_NAMES } from './collections/index.mjs';
import { getProjectId, readRowPage, toVisibleRecord } from './store.mjs';

function createEmptyLists() {
    return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));
}

function createRowMatcher(actor, { since, until }) {
    const grantedProjectIds = listGrantedProjectIds(actor, since);
    const isNew = ({ collection, record }) =>
        record.updatedAt > since || grantedProjectIds.includes(getProjectId(collection, record));
    return (row) => row.record.updatedAt <= until && (since === undefined ? !row.isRemoved : isNew(row));
}

/** Reads up to `limit` changes and removals. `cursor` is the `{ since, until, afterKey }` of the previous page. */
export function readSyncPage(store, actor, { since, cursor, limit }) {
    const reset = !cursor && needsReset(actor, since);
    const position = cursor ?? { since: reset ? undefined : since, until: store.clock };
    const matchesRow = createRowMatcher(actor, position);
    const { rows, lastKey } = readRowPage(store, actor, { matchesRow, afterKey: position.afterKey, limit });

    const [changes, removed] = [createEmptyLists(), createEmptyLists()];
    for (const row of rows) {
        if (row.isRemoved) {
            removed[row.collection].push(row.record.id);
        } else {
            changes[row.collection].push(toVisibleRecord(actor, row));
        }
    }
    return {
        changes,
        removed,
        reset,
        organization: store.organization,
        projectIds: actor.projects.map(({ id }) => id),
        nextSince: position.until,
        nextCursor: lastKey && encodeCursor({ ...position, afterKey: lastKey }),
        serverTime: new Date().toISOString(),
    };
}
