import { findRunningBreak } from '@chalkline/domain/breaks';
import { ConflictError } from '@chalkline/domain/errors';
import {
    applyTimeEntryUpdate,
    buildClockedEntry,
    createOpenEntryError,
    createOverlapError,
} from '@chalkline/domain/timeEntries';
import { findLastWorkEntry, findOpenEntry, listRefusedClockIns } from '../storage/queries/timeEntries';

// The server refuses a clock-in that overtakes the clock-out before it, so all of a user's entries share one order.
function buildWrite({ userId }, write) {
    return { collection: 'timeEntries', orderKey: `timeEntries/${userId}`, ...write };
}

function buildUpdateWrite(workspace, entry, payload) {
    const receivedAt = workspace.serverClock.getTimestamp();
    const { breaks } = applyTimeEntryUpdate(entry, { payload, receivedAt }, null);
    return buildWrite(workspace, { op: 'update', docId: entry.id, payload, localFields: { breaks } });
}

/** Returns `timestamp`, or the last time in `entry` if the device clock has been set back behind that. */
function clampToEntry({ clockIn, breaks }, timestamp) {
    return [timestamp, clockIn, ...breaks.map(({ startsAt, endsAt }) => endsAt ?? startsAt)].sort().at(-1);
}

async function getOpenEntry(workspace) {
    const entry = await findOpenEntry(workspace, { userId: workspace.userId });
    if (!entry) {
        throw new ConflictError('entry_closed');
    }
    return entry;
}

function buildClockInWrite(workspace, { id, project, position, clockIn }) {
    const payload = {
        projectId: project.id,
        clockIn,
        inLat: position?.lat ?? null,
        inLng: position?.lng ?? null,
        inAccuracyM: position?.accuracyM ?? null,
    };
    const localFields = { ...buildClockedEntry(project, payload, clockIn), userId: workspace.userId };
    return buildWrite(workspace, { op: 'create', docId: id, payload, localFields });
}

/** Opens an entry from `{ id, project, position, clockIn }`, or throws the ApiError that the server would answer. */
export async function saveClockIn(workspace, values) {
    const params = { userId: workspace.userId };
    const openEntry = await findOpenEntry(workspace, params);
    if (openEntry) {
        throw createOpenEntryError(openEntry);
    }
    const lastEntry = await findLastWorkEntry(workspace, params);
    if (lastEntry && lastEntry.clockIn <= values.clockIn && values.clockIn < lastEntry.clockOut) {
        throw createOverlapError(lastEntry);
    }
    await workspace.saveWrites([buildClockInWrite(workspace, values)]);
}

/** Like `saveClockIn`, and closes the open entry at the same instant. A failed location check leaves it running. */
export async function saveProjectSwitch(workspace, values) {
    const entry = await getOpenEntry(workspace);
    const switchedAt = clampToEntry(entry, values.clockIn);
    await workspace.saveWrites([
        buildUpdateWrite(workspace, entry, { clockOut: switchedAt }),
        buildClockInWrite(workspace, { ...values, clockIn: switchedAt }),
    ]);
}

export async function saveBreakStart(workspace) {
    const entry = await getOpenEntry(workspace);
    if (!findRunningBreak(entry.breaks)) {
        const startsAt = clampToEntry(entry, workspace.serverClock.getTimestamp());
        await workspace.saveWrites([buildUpdateWrite(workspace, entry, { breaks: [{ startsAt, endsAt: null }] })]);
    }
}

export async function saveBreakEnd(workspace) {
    const entry = await getOpenEntry(workspace);
    const runningBreak = findRunningBreak(entry.breaks);
    if (runningBreak) {
        const endsAt = clampToEntry(entry, workspace.serverClock.getTimestamp());
        await workspace.saveWrites([buildUpdateWrite(workspace, entry, { breaks: [{ ...runningBreak, endsAt }] })]);
    }
}

/** Closes the open entry at `clockOut`, which defaults to now. */
export async function saveClockOut(workspace, { clockOut, position } = {}) {
    const entry = await getOpenEntry(workspace);
    const payload = {
        clockOut: clockOut ?? clampToEntry(entry, workspace.serverClock.getTimestamp()),
        outLat: position?.lat ?? null,
        outLng: position?.lng ?? null,
    };
    await workspace.saveWrites([buildUpdateWrite(workspace, entry, payload)]);
}

/** Removes a refused clock-in from this phone, with its breaks and clock-out. */
export function discardRefusedEntry(workspace, entryId) {
    const items = listRefusedClockIns(workspace.outbox).filter(({ docId }) => docId === entryId);
    return workspace.discardChange({ items });
}
