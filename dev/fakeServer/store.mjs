// A store holds one organization. It has no rollback, so an operation runs all its checks before its first change.
import { ConflictError, NotFoundError } from '@chalkline/domain/errors';
import { canSeePrivateFields, canSeeRecord } from '@chalkline/domain/permissions/visibility';
import { getRecordKey } from '@chalkline/domain/writes/outbox';

export function createStore(organization) {
    return {
        organization,
        clock: organization.createdAt,
        // Each row is `{ key, collection, record, isRemoved }`. A removed row stays as the record's tombstone.
        rows: new Map(),
        deletedRecordKeys: [],
        stampsByRecordKey: {},
        accountsByUserId: new Map(),
        uploadsByStorageKey: new Map(),
        templateVersions: [],
        pendingFrames: [],
    };
}

/** Returns `time`, or 1 ms after `previousTime` if that is later. `previousTime` may be null. */
export function getNextTime(previousTime, time) {
    return previousTime !== null && previousTime >= time ? new Date(Date.parse(previousTime) + 1).toISOString() : time;
}

export function createDuplicateError(field) {
    return new ConflictError('duplicate', { fields: { [field]: 'duplicate' } });
}

export function findRecord(store, collection, id) {
    const row = store.rows.get(getRecordKey(collection, id));
    return row?.isRemoved ? undefined : row?.record;
}

export function wasRemoved(store, collection, id) {
    return store.rows.get(getRecordKey(collection, id))?.isRemoved === true;
}

/** Lists the records that have every value of `filter`. */
export function listRecords(store, collection, filter = {}) {
    return [...store.rows.values()]
        .filter((row) => row.collection === collection && !row.isRemoved)
        .map(({ record }) => record)
        .filter((record) => Object.entries(filter).every(([field, value]) => record[field] === value));
}

function saveRow(store, collection, values, isRemoved) {
    const record = { ...values, orgId: store.organization.id, updatedAt: store.clock };
    // All users' states of a channel share its id.
    const key = getRecordKey(collection, collection === 'channelStates' ? `${record.id}/${record.userId}` : record.id);
    store.rows.set(key, { key, collection, record, isRemoved });
    return record;
}

export function saveRecord(store, collection, values) {
    return saveRow(store, collection, values, false);
}

export function insertRecord(store, collection, values) {
    if (findRecord(store, collection, values.id)) {
        throw createDuplicateError('id');
    }
    return saveRecord(store, collection, values);
}

export function removeRecords(store, collection, filter) {
    listRecords(store, collection, filter).forEach((record) => saveRow(store, collection, record, true));
}

export function getProjectId(collection, record) {
    return collection === 'projects' ? record.id : record.projectId;
}

export function isVisible(store, user, { collection, record }) {
    return canSeeRecord(user, findRecord(store, 'projects', getProjectId(collection, record)), collection, record);
}

export function toVisibleRecord(actor, { collection, record }) {
    if (collection !== 'users') {
        return record;
    }
    const { id, displayName, role, active, updatedAt, ...privateFields } = record;
    return { id, displayName, role, active, ...(canSeePrivateFields(actor, record) ? privateFields : {}) };
}

export function findVisibleRecord(store, actor, collection, id) {
    const rows = listRecords(store, collection, { id }).map((record) => ({ collection, record }));
    const visibleRow = rows.find((row) => isVisible(store, actor, row));
    return visibleRow && toVisibleRecord(actor, visibleRow);
}

/** Answers 404 when the record is missing or invisible. */
export function getVisibleRecord(store, actor, collection, id) {
    const record = findVisibleRecord(store, actor, collection, id);
    if (!record) {
        throw new NotFoundError();
    }
    return record;
}

/** Reads up to `limit` visible rows that pass `matchesRow`, in key order. `lastKey` is null on the last page. */
export function readRowPage(store, actor, { matchesRow, afterKey = '', limit }) {
    const rows = [...store.rows.values()]
        .filter((row) => row.key > afterKey && matchesRow(row) && isVisible(store, actor, row))
        .sort((first, second) => (first.key < second.key ? -1 : 1));
    return { rows: rows.slice(0, limit), lastKey: rows.length > limit ? rows[limit - 1].key : null };
}

/** After the write, sends `{ type, data }` to every socket whose user can see `record`. */
export function queueFrame(store, { type, collection, record, data = record }) {
    store.pendingFrames.push({ type, collection, record, data });
}
