import { excludeIds } from '@chalkline/domain/changes';
import { createEmitter } from '../utils/emitter';
import * as statements from './recordStatements';

/** The change event for a write that can touch any collection. */
const ALL_COLLECTIONS = null;

const INITIAL_PULL_STATE = {
    since: null,
    cursor: null,
    generation: 0,
    isFullPull: false,
    projectIds: [],
    completedAt: null,
};

function toRecord(row) {
    return { ...JSON.parse(row.server_data), ...JSON.parse(row.pending_data), syncState: row.sync_state };
}

function listNonEmptyEntries(listsByCollection) {
    return Object.entries(listsByCollection).filter(([, list]) => list.length > 0);
}

function advancePullState(state, page) {
    const startsFullPull = state.cursor === null && (page.reset || state.since === null);
    const isLastPage = page.nextCursor === null;
    return {
        since: isLastPage ? page.nextSince : state.since,
        cursor: page.nextCursor,
        generation: startsFullPull ? state.generation + 1 : state.generation,
        isFullPull: state.cursor === null ? startsFullPull : state.isFullPull,
        projectIds: page.projectIds,
        completedAt: isLastPage ? page.serverTime : state.completedAt,
    };
}

/**
 * One user's records. A read gives the synced record with its pending writes applied, and its `syncState`:
 * 'pending', 'failed' or null.
 */
export async function openRecordStore(database, userId) {
    const changes = createEmitter();
    const syncedChanges = createEmitter();
    let pullState = (await getSetting('pullState')) ?? INITIAL_PULL_STATE;

    async function getSetting(name) {
        const [row] = await database.query('SELECT value FROM settings WHERE name = ?', [name]);
        return row ? JSON.parse(row.value) : null;
    }

    /** `clausesSql` follows `FROM records`, whose columns are `collection`, `id`, `project_id` and JSON `data`. */
    async function selectRecords(clausesSql, parameters) {
        const sql = `SELECT records.server_data, records.pending_data, records.sync_state FROM records ${clausesSql}`;
        return (await database.query(sql, parameters)).map(toRecord);
    }

    /** Keeps the order of `ids`, and omits those that are not on this phone. */
    async function listRecordsById(collection, ids) {
        const records = await selectRecords('WHERE collection = ? AND id IN (SELECT value FROM json_each(?))', [
            collection,
            JSON.stringify(ids),
        ]);
        const recordsById = new Map(records.map((record) => [record.id, record]));
        return ids.map((id) => recordsById.get(id)).filter(Boolean);
    }

    async function findRecord(collection, id) {
        const [record] = await listRecordsById(collection, [id]);
        return record ?? null;
    }

    /** Returns the `updatedAt` of the synced record in epoch milliseconds, or 0 without one. */
    async function getChangeTime(collection, id) {
        const [row] = await database.query(
            `SELECT server_data ->> 'updatedAt' AS updated_at FROM stored_records WHERE collection = ? AND id = ?`,
            [collection, id],
        );
        return row?.updated_at ? Date.parse(row.updated_at) : 0;
    }

    async function commitWithPullState(batch, nextState) {
        await database.runBatch([...batch, statements.buildSettingStatement('pullState', nextState)]);
        pullState = nextState;
    }

    function publishPulledChanges(collections) {
        changes.emit(collections);
        syncedChanges.emit(collections);
    }

    /** Stores a page of `/sync` and its cursor in one transaction. */
    async function applySyncPage(page) {
        const nextState = advancePullState(pullState, page);
        const removed = listNonEmptyEntries(page.removed);
        const changed = listNonEmptyEntries(page.changes);
        const droppedProjectIds = excludeIds(pullState.projectIds, page.projectIds);
        const endsFullPull = nextState.isFullPull && page.nextCursor === null;
        const batch = [
            ...removed.map(([collection, ids]) => statements.buildRemoveStatement(collection, ids)),
            ...changed.map(([collection, records]) =>
                statements.buildSaveStatement(collection, records, nextState.generation),
            ),
            ...(droppedProjectIds.length > 0 ? [statements.buildDropProjectsStatement(droppedProjectIds, userId)] : []),
            ...(endsFullPull ? [statements.buildSweepStatement(nextState.generation)] : []),
        ];
        await commitWithPullState(batch, nextState);

        if (endsFullPull || droppedProjectIds.length > 0) {
            publishPulledChanges(ALL_COLLECTIONS);
        } else if (removed.length + changed.length > 0) {
            publishPulledChanges([...removed, ...changed].map(([collection]) => collection));
        }
    }

    /** Stores the `{ collection, id, record }` answers to writes. A null record is deleted or no longer visible. */
    async function saveWriteResults(results) {
        const batch = results.map(({ collection, id, record }) =>
            record
                ? statements.buildSaveStatement(collection, [record], pullState.generation)
                : statements.buildRemoveStatement(collection, [id]),
        );
        // The next pull must drop these records too if it does not list their project.
        const resultProjectIds = results.map(({ collection, record }) =>
            collection === 'projects' ? record?.id : record?.projectId,
        );
        const projectIds = [...new Set([...pullState.projectIds, ...resultProjectIds.filter(Boolean)])];
        await commitWithPullState(batch, { ...pullState, projectIds });
        syncedChanges.emit(results.map(({ collection }) => collection));
    }

    async function savePendingStates(states, { replaceAll = false } = {}) {
        const batch = states.map(statements.buildPendingStatement);
        await database.runBatch(replaceAll ? [statements.buildClearPendingStatement(), ...batch] : batch);
        changes.emit(states.map(({ collection }) => collection));
    }

    return {
        selectRecords,
        selectRows: database.query,
        listRecordsById,
        findRecord,
        getChangeTime,
        getSetting,
        saveSetting: (name, value) => database.runBatch([statements.buildSettingStatement(name, value)]),
        getPullState: () => pullState,
        clearPullCursor: () => commitWithPullState([], { ...pullState, cursor: null }),
        applySyncPage,
        saveWriteResults,
        savePendingStates,
        /** The listener receives the names of the changed collections, or ALL_COLLECTIONS. */
        subscribe: changes.subscribe,
        /** Like `subscribe`, but only for what the server has sent. */
        subscribeToSyncedChanges: syncedChanges.subscribe,
    };
}

export function touchesCollections(changedCollections, collections) {
    return changedCollections === ALL_COLLECTIONS || changedCollections.some((name) => collections.includes(name));
}
