import {
    buildProposedEntry,
    findOverlappingEntry,
    getAlignedStart,
    TIME_REQUEST_DEFAULTS,
} from '@chalkline/domain/timeRequests';
import { subDays } from 'date-fns/subDays';
import { listProjects } from './projects';
import { findEntry, listUserEntries } from './timeEntries';

export const TIME_REQUEST_INDEXES = [
    `CREATE INDEX IF NOT EXISTS time_requests_by_user
     ON stored_records (collection, data ->> 'userId', data ->> 'status' <> 'pending', data ->> 'createdAt' DESC)
     WHERE collection = 'timeRequests'`,
    `CREATE INDEX IF NOT EXISTS time_requests_by_status
     ON stored_records (collection, data ->> 'status', data ->> 'createdAt') WHERE collection = 'timeRequests'`,
    `CREATE INDEX IF NOT EXISTS time_requests_by_entry ON stored_records (collection, data ->> 'entryId')
     WHERE collection = 'timeRequests'`,
    `CREATE INDEX IF NOT EXISTS time_requests_by_group
     ON stored_records (collection, data ->> 'groupId', data ->> 'userId', data ->> 'status')
     WHERE collection = 'timeRequests'`,
    `CREATE INDEX IF NOT EXISTS submissions_by_status
     ON stored_records (collection, data ->> 'status', data ->> 'submittedAt') WHERE collection = 'submissions'`,
];

// An entry whose clock-out was forgotten can span several days.
const OVERLAP_SEARCH_DAYS = 7;
const RECENT_ENTRY_COUNT = 30;

// The days of one absence form a group. A day whose decision was refused has another status, and so splits off.
const SAME_GROUP_SQL = `
    other.collection = 'timeRequests' AND records.collection = 'timeRequests'
    AND other.data ->> 'groupId' = records.data ->> 'groupId' AND other.data ->> 'userId' = records.data ->> 'userId'
    AND other.data ->> 'status' = records.data ->> 'status'
    AND other.data ->> 'absenceType' = records.data ->> 'absenceType'
    AND other.data ->> 'projectId' IS records.data ->> 'projectId'`;

/** Matches one request of each group: its earliest. */
export const FIRST_OF_GROUP_SQL = `
    collection = 'timeRequests' AND NOT EXISTS (
        SELECT 1 FROM records other
        WHERE ${SAME_GROUP_SQL}
          AND (other.data ->> 'proposedStart', other.id) < (records.data ->> 'proposedStart', records.id)
    )`;

function listGroupRequests(records, request) {
    return records.selectRecords(
        `JOIN records other ON ${SAME_GROUP_SQL} WHERE other.id = ? ORDER BY records.data ->> 'proposedStart'`,
        [request.id],
    );
}

/** Lists the user's entries that can overlap `proposedEntries`, which are sorted by their start. */
async function listNearbyEntries(storage, proposedEntries) {
    const [{ userId, clockIn }] = proposedEntries;
    const start = subDays(new Date(clockIn), OVERLAP_SEARCH_DAYS).toISOString();
    const entries = await listUserEntries(storage, { userId, start, end: proposedEntries.at(-1).clockOut });
    return entries.filter(({ refusal }) => !refusal);
}

/**
 * A group holds its `requests` by day, their `proposedEntries`, the `correctedEntry` of a correction, and the
 * `overlappingEntry` that blocks a pending request. The last two can be null.
 */
async function buildRequestGroup(storage, requests) {
    const [{ id, type, entryId, status }] = requests;
    const correctedEntry = type === 'correction' ? await findEntry(storage, { entryId }) : null;
    const proposedEntries = requests.map((request) => buildProposedEntry(request, correctedEntry));
    const nearbyEntries = status === 'pending' ? await listNearbyEntries(storage, proposedEntries) : [];
    const overlappingEntry = proposedEntries.map((entry) => findOverlappingEntry(entry, nearbyEntries)).find(Boolean);
    return { id, requests, proposedEntries, correctedEntry, overlappingEntry: overlappingEntry ?? null };
}

async function loadRequestGroup(storage, request) {
    const requests = request.groupId ? await listGroupRequests(storage.records, request) : [];
    return buildRequestGroup(storage, requests.length > 0 ? requests : [request]);
}

/** Returns the group that the unsaved `payloads` would form, with each start aligned to the preceding entry. */
export async function previewRequests(storage, { userId, payloads }) {
    const requests = payloads.map((payload) => ({ ...TIME_REQUEST_DEFAULTS, ...payload, userId }));
    const { proposedEntries } = await buildRequestGroup(storage, requests);
    const nearbyEntries = await listNearbyEntries(storage, proposedEntries);
    const alignedRequests = requests.map((request, index) => ({
        ...request,
        proposedStart: getAlignedStart(proposedEntries[index], nearbyEntries),
    }));
    return buildRequestGroup(storage, alignedRequests);
}

export async function selectRequestGroups(storage, clausesSql, parameters) {
    const requests = await storage.records.selectRecords(`WHERE ${FIRST_OF_GROUP_SQL} AND ${clausesSql}`, parameters);
    return Promise.all(requests.map((request) => loadRequestGroup(storage, request)));
}

/** Lists the pending groups before the decided ones, each latest first. */
export function listUserRequestGroups(storage, { userId, limit }) {
    return selectRequestGroups(
        storage,
        `data ->> 'userId' = ? ORDER BY data ->> 'status' <> 'pending', data ->> 'createdAt' DESC LIMIT ?`,
        [userId, limit],
    );
}

export async function findRequestGroup(storage, { requestId }) {
    const request = await storage.records.findRecord('timeRequests', requestId);
    return request && loadRequestGroup(storage, request);
}

export function listEntryRequests(records, { entryIds }) {
    return records.selectRecords(
        `WHERE collection = 'timeRequests' AND data ->> 'entryId' IN (SELECT value FROM json_each(?))
         ORDER BY data ->> 'createdAt' DESC`,
        [JSON.stringify(entryIds)],
    );
}

/**
 * Returns what the request form offers: the user's `projects`, and their latest closed `entries`, or only the entry
 * `entryId`. Returns null if that entry is not theirs.
 */
export async function findRequestOptions(records, { userId, entryId }) {
    const projects = await listProjects(records);
    if (entryId) {
        const entry = await records.findRecord('timeEntries', entryId);
        return entry?.userId === userId ? { projects, entries: [entry] } : null;
    }
    const entries = await records.selectRecords(
        `WHERE collection = 'timeEntries' AND data ->> 'userId' = ? AND data ->> 'clockOut' IS NOT NULL
           AND sync_state IS NOT 'failed'
         ORDER BY data ->> 'clockIn' DESC LIMIT ?`,
        [userId, RECENT_ENTRY_COUNT],
    );
    return { projects, entries };
}
