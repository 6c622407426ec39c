import { listGrantedProjectIds, needsReset } from '@chalkline/domain/sync';
import { collections } from '../../collections.js';
import { getOrganization } from '../organizations/queries.js';
import { listChangedCollections, listChangedRows, VISIBLE_TOMBSTONES_SQL } from '../records/queries.js';
import { getRowPosition, toRecords } from '../records/service.js';

const tombstones = { name: 'tombstones', visibleRecordsSql: VISIBLE_TOMBSTONES_SQL, projectField: 'projectId' };

// Removals come first, so that a record which was deleted and created again ends up present.
const sources = [tombstones, ...collections];

export const SOURCE_NAMES = sources.map(({ name }) => name);

const EMPTY_LISTS = Object.fromEntries(collections.map(({ name }) => [name, []]));

function createFirstPosition(actor, since) {
    const until = actor.organizationClock;
    const isReset = needsReset(actor, since);
    const needsRemovals = since !== undefined && !isReset;
    return { until, isReset, source: needsRemovals ? tombstones.name : collections[0].name, after: null };
}

// Most pulls follow a single write, so one query first rules out the sources without a change.
async function listSourcesToRead(transaction, actor, position, { since, grantedProjectIds }) {
    if (since !== undefined && grantedProjectIds.length === 0 && position.after === null) {
        return listChangedCollections(transaction, actor, sources, since);
    }
    return sources.slice(SOURCE_NAMES.indexOf(position.source));
}

function groupRemovedIds(rows) {
    const listIds = (name) => rows.filter(({ collection }) => collection === name).map(({ recordId }) => recordId);
    return Object.fromEntries(collections.map(({ name }) => [name, listIds(name)]));
}

/** Reads up to `limit` changes and removals. `nextPosition` is where the next page starts, or null on the last. */
export async function readSyncPage(transaction, actor, { since: requestedSince, cursor, limit }) {
    const position = cursor ?? createFirstPosition(actor, requestedSince);
    const since = position.isReset ? undefined : requestedSince;
    const page = {
        changes: { ...EMPTY_LISTS },
        removed: EMPTY_LISTS,
        projectIds: actor.projects.map(({ id }) => id),
        reset: position.isReset && !cursor,
        nextSince: position.until,
        nextPosition: null,
    };
    if (since === position.until) {
        return page;
    }

    page.organization = await getOrganization(transaction);
    const range = { since, until: position.until, grantedProjectIds: listGrantedProjectIds(actor, since) };
    let remainingCount = limit;
    for (const source of await listSourcesToRead(transaction, actor, position, range)) {
        const after = source.name === position.source ? position.after : null;
        const rows = await listChangedRows(transaction, actor, source, { ...range, after, limit: remainingCount });
        if (source === tombstones) {
            page.removed = groupRemovedIds(rows);
        } else {
            page.changes[source.name] = toRecords(source, rows);
        }
        remainingCount -= rows.length;
        if (remainingCount === 0) {
            page.nextPosition = { ...position, source: source.name, after: getRowPosition(rows.at(-1)) };
            break;
        }
    }
    return page;
}
