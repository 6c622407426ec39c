import { createDatabaseStandIn } from '@chalkline/dev/standIns/databases';
import { listAppointments } from '@chalkline/mobile/src/storage/queries/appointments';
import { countApprovals } from '@chalkline/mobile/src/storage/queries/approvals';
import { countExportedDefects } from '@chalkline/mobile/src/storage/queries/defectExport';
import { hasProjectPlans, listRecentDefectTexts } from '@chalkline/mobile/src/storage/queries/defectForm';
import { listDefectEvents } from '@chalkline/mobile/src/storage/queries/defects';
import { isUsedByDefect, listAdjacentPhotos } from '@chalkline/mobile/src/storage/queries/fileItems';
import { listEvictableMedia, listMissingOfflineMedia } from '@chalkline/mobile/src/storage/queries/media';
import { listNotifications, listUnreadNotifications } from '@chalkline/mobile/src/storage/queries/notifications';
import { countPinsByPlan, listPinnedDefects } from '@chalkline/mobile/src/storage/queries/plans';
import { countOpenDefectsByUser } from '@chalkline/mobile/src/storage/queries/projects';
import { listSubmissions } from '@chalkline/mobile/src/storage/queries/submissions';
import { listTeamHours } from '@chalkline/mobile/src/storage/queries/team';
import { findLastWorkEntry, findOpenEntry } from '@chalkline/mobile/src/storage/queries/timeEntries';
import {
    findRequestGroup,
    findRequestOptions,
    listUserRequestGroups,
} from '@chalkline/mobile/src/storage/queries/timeRequests';
import { openRecordStore } from '@chalkline/mobile/src/storage/recordStore';
import { migrateDatabase } from '@chalkline/mobile/src/storage/schema';
import initSqlJs from 'sql.js';

const TIME = '2027-03-01T08:00:00.000Z';
const REQUEST = { id: 'request', type: 'absence', groupId: 'vacation', proposedStart: TIME, proposedEnd: TIME };
const PARAMS = {
    id: 'photo',
    projectId: 'hall',
    userId: 'ana',
    defectId: 'crack',
    planId: 'roof',
    requestId: REQUEST.id,
    isAdmin: false,
    field: 'trade',
    period: 'past',
    statuses: ['submitted'],
    createdAt: TIME,
    dayStart: TIME,
    start: TIME,
    end: TIME,
    limit: 40,
};

/** Returns the plans of the queries that `read(storage)` runs. Without ANALYZE, a plan does not depend on the data. */
async function explainQueries(read) {
    const database = await createDatabaseStandIn({ sqlJsPromise: initSqlJs() }).openDatabase('test');
    const { query } = database;
    const querySpy = jest.spyOn(database, 'query');
    await migrateDatabase(database);
    const records = await openRecordStore(database, 'ana');
    await records.saveWriteResults([{ collection: 'timeRequests', id: REQUEST.id, record: REQUEST }]);
    querySpy.mockClear();

    await read({ database, records, outbox: { listItemsByState: () => [] } });

    const plans = querySpy.mock.calls.map(([sql, parameters]) => query(`EXPLAIN QUERY PLAN ${sql}`, parameters));
    return (await Promise.all(plans))
        .flat()
        .map(({ detail }) => detail)
        .join('\n');
}

test.each([
    { read: listAppointments, expected: 'appointments_by_project (collection=? AND project_id=? AND <expr><?)' },
    { read: countApprovals, expected: 'submissions_by_status (collection=? AND <expr>=?)' },
    { read: countExportedDefects, expected: 'project_id=?' },
    { read: hasProjectPlans, expected: 'records_by_project (project_id=? AND collection=?)' },
    { read: listRecentDefectTexts, expected: 'defects_by_creation (collection=? AND project_id=?)' },
    { read: listDefectEvents, expected: 'events_by_defect (collection=? AND <expr>=?)' },
    { read: isUsedByDefect, expected: 'records_by_project (project_id=? AND collection=?)' },
    { read: listAdjacentPhotos, expected: '(collection=? AND project_id=? AND <expr>=? AND <expr>>?)' },
    { read: listNotifications, expected: 'notifications_by_time' },
    { read: listUnreadNotifications, expected: 'notifications_by_read_time (collection=? AND <expr>=?)' },
    { read: countPinsByPlan, expected: 'defects_by_plan' },
    { read: listPinnedDefects, expected: 'defects_by_plan (collection=? AND project_id=? AND <expr>=?)' },
    { read: countOpenDefectsByUser, expected: 'project_id=?' },
    { read: listSubmissions, expected: 'submissions_by_project (collection=? AND project_id=? AND <expr>=?)' },
    { read: listTeamHours, expected: 'time_entries_by_user (collection=? AND <expr>=? AND <expr>>? AND <expr><?)' },
    { read: findRequestOptions, expected: 'time_entries_by_user (collection=? AND <expr>=?)' },
])('$read.name searches the records through an index', async ({ read, expected }) => {
    expect(await explainQueries(({ records }) => read(records, PARAMS))).toContain(expected);
});

test.each([
    { read: findLastWorkEntry, expected: 'time_entries_by_user (collection=? AND <expr>=?)' },
    { read: findOpenEntry, expected: 'time_entries_by_end (collection=? AND <expr>=? AND <expr>=?)' },
    { read: findRequestGroup, expected: 'time_requests_by_group (collection=? AND <expr>=?' },
    { read: listUserRequestGroups, expected: 'time_requests_by_user (collection=? AND <expr>=?)' },
])("$read.name searches only one user's time", async ({ read, expected }) => {
    expect(await explainQueries((storage) => read(storage, PARAMS))).toContain(expected);
});

test.each([{ read: listMissingOfflineMedia }, { read: listEvictableMedia }])(
    '$read.name reads no record',
    async ({ read }) => {
        const plan = await explainQueries(({ database }) => read(database, 0));

        expect(plan).toContain('media_by_state (state=?)');
        expect(plan).not.toContain('stored_records');
    },
);
