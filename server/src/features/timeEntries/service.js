import {
    applyTimeEntryUpdate,
    buildClockedEntry,
    clockInSchema,
    createOpenEntryError,
    createOverlapError,
} from '@chalkline/domain/timeEntries';
import { parseInput } from '@chalkline/domain/validation';
import { assertCanChangeTimeEntry } from '@chalkline/domain/writes/time';
import { queueSyncHint } from '../../realtime/events.js';
import { getVisibleProject } from '../projects/service.js';
import { getVisibleRow } from '../records/queries.js';
import * as queries from './queries.js';

export function getVisibleTimeEntry(transaction, actor, id) {
    return getVisibleRow(transaction, actor, queries.VISIBLE_TIME_ENTRIES_SQL, id);
}

export async function getOwnTimeEntry(transaction, actor, id) {
    const entry = await getVisibleTimeEntry(transaction, actor, id);
    assertCanChangeTimeEntry(actor, entry);
    return entry;
}

// A constraint holds the same rule, but cannot name the other entry.
async function assertNoOverlap(transaction, entry) {
    const overlappingEntry = await queries.findOverlappingEntry(transaction, entry);
    if (overlappingEntry) {
        throw createOverlapError(overlappingEntry);
    }
}

export async function createTimeEntry(transaction, actor, write) {
    const values = parseInput(clockInSchema, write.payload);
    const project = await getVisibleProject(transaction, actor, values.projectId);
    const entry = { ...buildClockedEntry(project, values, write.receivedAt), id: write.docId, userId: actor.id };
    const openEntry = await queries.findOpenEntry(transaction, actor.id);
    if (openEntry) {
        throw createOpenEntryError(openEntry);
    }
    await assertNoOverlap(transaction, entry);
    await queries.insertTimeEntry(transaction, entry);
}

export async function updateTimeEntry(transaction, actor, write) {
    const entry = await getOwnTimeEntry(transaction, actor, write.docId);
    const nextClockIn = await queries.findNextClockIn(transaction, entry);
    await queries.saveTimeEntry(transaction, applyTimeEntryUpdate(entry, write, nextClockIn));
}

export async function eraseCoordinates(transaction, userId) {
    for (const projectId of await queries.clearCoordinates(transaction, userId)) {
        queueSyncHint(transaction, { scope: 'reviewers', userId, projectId });
    }
}
