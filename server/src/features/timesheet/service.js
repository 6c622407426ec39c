import { getLocalDate, getLocalTime } from '@chalkline/domain/dates';
import { ApiError } from '@chalkline/domain/errors';
import { MAX_TIMESHEET_ENTRIES } from '@chalkline/domain/limits';
import { getPeriodInstants } from '@chalkline/domain/periods';
import { getEntryDurations, sumEntries } from '@chalkline/domain/timeTotals';
import { getActorProject } from '../auth/actor.js';
import { getOrganization } from '../organizations/queries.js';
import { projects } from '../projects/collection.js';
import { listVisibleRecordsById } from '../records/service.js';
import { users } from '../users/collection.js';
import { getVisibleUser } from '../users/service.js';
import { listPeriodEntries } from './queries.js';

async function listEntries(transaction, actor, { period, userId, projectId }) {
    const entries = await listPeriodEntries(transaction, actor, {
        ...getPeriodInstants(period, actor.timeZone),
        userId: userId && (await getVisibleUser(transaction, actor, userId)).id,
        projectId: projectId && getActorProject(actor, projectId).id,
        limit: MAX_TIMESHEET_ENTRIES + 1,
    });
    if (entries.length > MAX_TIMESHEET_ENTRIES) {
        throw new ApiError(413, 'too_many_entries', `The period has more than ${MAX_TIMESHEET_ENTRIES} entries`);
    }
    return entries;
}

function listReferencedRecords(transaction, actor, collection, ids) {
    return listVisibleRecordsById(transaction, actor, collection, [...new Set(ids)]);
}

function buildRow(entry, { projectNames, timeZone }) {
    return {
        ...entry,
        ...getEntryDurations(entry),
        date: getLocalDate(entry.clockIn, timeZone),
        startTime: getLocalTime(entry.clockIn, timeZone),
        endTime: entry.clockOut && getLocalTime(entry.clockOut, timeZone),
        projectName: projectNames.get(entry.projectId),
    };
}

/** Reads the `people` who have entries in the period, by name, each with their `rows` and `totals`. */
export async function getTimesheet(transaction, actor, selection) {
    const entries = await listEntries(transaction, actor, selection);
    const projectIds = [selection.projectId, ...entries.map(({ projectId }) => projectId)];
    const visibleProjects = await listReferencedRecords(transaction, actor, projects, projectIds);
    const authors = await listReferencedRecords(
        transaction,
        actor,
        users,
        entries.map(({ userId }) => userId),
    );

    const projectNames = new Map(visibleProjects.map(({ id, name }) => [id, name]));
    const rowsByUserId = new Map(authors.map(({ id }) => [id, []]));
    for (const entry of entries) {
        rowsByUserId.get(entry.userId).push(buildRow(entry, { projectNames, timeZone: actor.timeZone }));
    }
    return {
        organization: await getOrganization(transaction),
        period: selection.period,
        projectName: projectNames.get(selection.projectId),
        people: authors
            .toSorted((first, second) => first.displayName.localeCompare(second.displayName))
            .map((user) => ({ user, rows: rowsByUserId.get(user.id), totals: sumEntries(rowsByUserId.get(user.id)) })),
    };
}
