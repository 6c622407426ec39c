import { randomUUID } from 'node:crypto';
import { findRunningBreak } from '@chalkline/domain/breaks';
import { canChangeTimeEntry, canWithdrawTimeRequest } from '@chalkline/domain/permissions/time';
import { isReviewed } from '@chalkline/domain/reviews';
import {
    saveBreakEnd,
    saveBreakStart,
    saveClockIn,
    saveClockOut,
    saveProjectSwitch,
} from '@chalkline/mobile/src/hooks/clockWrites';
import { saveTimeRequests, withdrawTimeRequests } from '@chalkline/mobile/src/hooks/timeRequestWrites';
import { findOpenEntry } from '@chalkline/mobile/src/storage/queries/timeEntries';

export function buildProposedTimes(dayOfMonth) {
    return { proposedStart: `2025-03-${dayOfMonth}T07:00:00.000Z`, proposedEnd: `2025-03-${dayOfMonth}T15:00:00.000Z` };
}

async function buildClockInValues({ workspace, chooseRecord }) {
    return { id: randomUUID(), project: await chooseRecord('projects'), clockIn: workspace.serverClock.getTimestamp() };
}

async function chooseRequestFields({ user, choose, chooseRecord }) {
    const type = choose(['correction', 'missing', 'absence']);
    if (type === 'correction') {
        const entry = await chooseRecord('timeEntries', (record) => canChangeTimeEntry(user, record));
        return { type, entryId: entry.id };
    }
    const project = await chooseRecord('projects');
    return { type, projectId: project.id, ...(type === 'absence' && { absenceType: 'weather' }) };
}

export const timeActions = {
    /** Taps one of the buttons that the clock offers in its current state. */
    async recordTime(context) {
        const { workspace, user, choose } = context;
        const entry = await findOpenEntry(workspace, { userId: user.id });
        if (!entry) {
            return saveClockIn(workspace, await buildClockInValues(context));
        }
        const toggleBreak = findRunningBreak(entry.breaks) ? saveBreakEnd : saveBreakStart;
        const switchProject = async () => saveProjectSwitch(workspace, await buildClockInValues(context));
        return choose([toggleBreak, toggleBreak, saveClockOut, switchProject])(workspace);
    },

    async requestTime(context) {
        const { workspace, label, choose } = context;
        const fields = await chooseRequestFields(context);
        const firstDay = choose([10, 11, 12]);
        const days = fields.type === 'absence' ? [firstDay, firstDay + 1] : [firstDay];
        const payloads = days.map((day) => ({ ...fields, ...buildProposedTimes(day), reason: label }));
        await saveTimeRequests(workspace, { id: randomUUID(), payloads, createId: randomUUID });
    },

    async withdrawRequest({ workspace, user, chooseRecord }) {
        const request = await chooseRecord(
            'timeRequests',
            (record) => !isReviewed(record) && canWithdrawTimeRequest(user, record),
        );
        await withdrawTimeRequests(workspace, [request]);
    },
};
