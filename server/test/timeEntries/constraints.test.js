import { randomUUID } from 'node:crypto';
import { TIME_ENTRY_DEFAULTS } from '@chalkline/domain/timeEntries';
import { insertTimeEntry } from '../../src/features/timeEntries/queries.js';
import { createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { getTimestamp } from './entryFixtures.js';

const server = setUpTestServer();
const START_TIMES = ['07:00', '07:10', '07:20', '07:30', '07:40'].map(getTimestamp);

/** Inserts on a connection of its own, without the organization's lock and the service's checks. */
function insertUnchecked({ worker, project }, values) {
    const now = new Date().toISOString();
    const connection = {
        orgId: worker.orgId,
        changedAt: now,
        query: (sql, parameters) => server.context.pool.query(sql, parameters),
    };
    const entry = { id: randomUUID(), userId: worker.id, projectId: project.id, receivedAt: now, ...values };
    return insertTimeEntry(connection, { ...TIME_ENTRY_DEFAULTS, ...entry });
}

test('the database keeps one of five open entries that are inserted in parallel', async () => {
    const site = await createSite(server);

    const results = await Promise.allSettled(START_TIMES.map((clockIn) => insertUnchecked(site, { clockIn })));

    const constraintNames = results.filter(({ reason }) => reason).map(({ reason }) => reason.constraint);
    expect(constraintNames).toEqual(Array(4).fill('time_entries_one_open'));
});

// PostgreSQL may end the losing inserts with a deadlock error, so this test counts rows instead of naming errors.
test('the database keeps one of five overlapping entries that are inserted in parallel', async () => {
    const site = await createSite(server);

    await Promise.allSettled(
        START_TIMES.map((clockIn) => insertUnchecked(site, { clockIn, clockOut: getTimestamp('12:00') })),
    );

    expect(await site.worker.listRecords('/time-entries')).toHaveLength(1);
});

test('the database refuses an open entry that starts inside a closed one', async () => {
    const site = await createSite(server);
    await insertUnchecked(site, { clockIn: getTimestamp('07:00'), clockOut: getTimestamp('12:00') });

    await expect(insertUnchecked(site, { clockIn: getTimestamp('09:00') })).rejects.toMatchObject({
        constraint: 'time_entries_no_overlap',
    });
});

test('the database lets an absence overlap work', async () => {
    const site = await createSite(server);
    const times = { clockIn: getTimestamp('07:00'), clockOut: getTimestamp('12:00') };

    await insertUnchecked(site, times);
    await insertUnchecked(site, { ...times, kind: 'absence', absenceType: 'sick' });

    expect(await site.worker.listRecords('/time-entries')).toHaveLength(2);
});

test('the API accepts one of five parallel clock-ins and answers the others with 409', async () => {
    const { worker, project } = await createSite(server);

    const results = await Promise.all(
        START_TIMES.map((clockIn) => worker.submitCreate('timeEntries', { projectId: project.id, clockIn })),
    );

    expect(results.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
});
