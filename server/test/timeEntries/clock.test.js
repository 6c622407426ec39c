import { createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { buildPosition, CHECKED_SITE, createClosedEntry, getTimestamp } from './entryFixtures.js';

const server = setUpTestServer();
const MORNING = { clockIn: getTimestamp('07:00'), clockOut: getTimestamp('12:00') };

function submitClockIn({ worker, project }, values) {
    return worker.submitCreate('timeEntries', { projectId: project.id, clockIn: getTimestamp('07:00'), ...values });
}

function buildPositionFields(distanceM) {
    const { lat, lng, accuracyM } = buildPosition(distanceM);
    return { inLat: lat, inLng: lng, inAccuracyM: accuracyM };
}

describe('clock-in', () => {
    test('takes the distance and the source from the server, not from the client', async () => {
        const site = await createSite(server, CHECKED_SITE);

        const { record } = await submitClockIn(site, {
            ...buildPositionFields(120),
            inDistanceM: 1,
            source: 'request',
        });

        expect(record).toMatchObject({ inDistanceM: 120, source: 'clock', userId: site.worker.id, clockOut: null });
    });

    test.each([
        ['outside_geofence', CHECKED_SITE, buildPositionFields(850)],
        ['position_required', CHECKED_SITE, {}],
        ['no_site_coordinates', { locationCheckRequired: true }, buildPositionFields(0)],
    ])('is refused with %s, and creates no entry', async (code, projectValues, positionFields) => {
        const site = await createSite(server, projectValues);

        expect(await submitClockIn(site, positionFields)).toMatchObject({ status: 422, error: { code } });
        expect(await site.worker.listRecords('/time-entries')).toEqual([]);
    });

    test.each([
        [{ clockIn: '2999-01-01T07:00:00Z' }, { clockIn: 'in_future' }],
        [{ clockIn: 'yesterday' }, { clockIn: 'invalid' }],
        [{ inLat: 91, inLng: 10 }, { inLat: 'out_of_range' }],
        [{ inAccuracyM: -1 }, { inAccuracyM: 'out_of_range' }],
    ])('with %j is refused at its field', async (values, fields) => {
        const site = await createSite(server);

        expect(await submitClockIn(site, values)).toMatchObject({ status: 422, error: { details: { fields } } });
    });

    test('is refused while an entry is open, and names that entry', async () => {
        const site = await createSite(server);
        const { record } = await submitClockIn(site);

        const { error } = await submitClockIn(site, { clockIn: getTimestamp('08:00') });

        expect(error).toMatchObject({ code: 'already_clocked_in', details: { entryId: record.id } });
    });

    test('is refused inside a closed entry', async () => {
        const site = await createSite(server);
        await createClosedEntry(site.worker, site.project, MORNING);

        const { error } = await submitClockIn(site, { clockIn: getTimestamp('11:00') });

        expect(error).toMatchObject({ code: 'overlap', details: MORNING });
    });

    test('is accepted at the end of the entry before it', async () => {
        const site = await createSite(server);
        await createClosedEntry(site.worker, site.project, MORNING);

        expect((await submitClockIn(site, { clockIn: MORNING.clockOut })).status).toBe(200);
    });
});

describe('clock-out', () => {
    test('is accepted far from the site', async () => {
        const site = await createSite(server, CHECKED_SITE);
        const { record } = await submitClockIn(site, buildPositionFields(0));
        const changes = { clockOut: getTimestamp('15:30'), outLat: 48.1, outLng: 11.6 };

        expect(await site.worker.updateRecord('timeEntries', record.id, changes)).toMatchObject(changes);
    });

    test('is shortened to the start of a later entry', async () => {
        const { worker, project } = await createSite(server);
        await createClosedEntry(worker, project, { clockIn: getTimestamp('11:00'), clockOut: getTimestamp('15:00') });

        expect((await createClosedEntry(worker, project, MORNING)).clockOut).toBe(getTimestamp('11:00'));
    });

    test('cannot move the start', async () => {
        const site = await createSite(server);
        const { record } = await submitClockIn(site);

        const entry = await site.worker.updateRecord('timeEntries', record.id, {
            ...MORNING,
            clockIn: getTimestamp('05:00'),
        });

        expect(entry.clockIn).toBe(getTimestamp('07:00'));
    });

    test('cannot change a closed entry', async () => {
        const { worker, project } = await createSite(server);
        const entry = await createClosedEntry(worker, project, MORNING);

        const result = await worker.submitUpdate('timeEntries', entry.id, { clockOut: getTimestamp('18:00') });

        expect(result).toMatchObject({ status: 409, error: { code: 'entry_closed' } });
    });
});

test.each([
    [{ clockOut: getTimestamp('06:00') }, { clockOut: 'end_before_start' }],
    [{ breaks: [{ startsAt: getTimestamp('06:00') }] }, { breaks: 'out_of_range' }],
    [{ breaks: [{ startsAt: getTimestamp('09:00'), endsAt: getTimestamp('08:00') }] }, { breaks: 'end_before_start' }],
])('the update %j is refused at its field', async (changes, fields) => {
    const site = await createSite(server);
    const { record } = await submitClockIn(site);

    const result = await site.worker.submitUpdate('timeEntries', record.id, changes);

    expect(result).toMatchObject({ status: 422, error: { details: { fields } } });
});

test('anonymizing a user erases their coordinates and keeps their hours', async () => {
    const site = await createSite(server, CHECKED_SITE);
    const { admin, worker } = site;
    const { record } = await submitClockIn(site, buildPositionFields(50));
    const hours = { ...MORNING, breaks: [{ startsAt: getTimestamp('09:00'), endsAt: getTimestamp('09:15') }] };
    await worker.updateRecord('timeEntries', record.id, { ...hours, outLat: 54.3, outLng: 10.1 });

    await worker.request('post', '/me/deletion-request').expect(200);
    await admin.request('post', `/users/${worker.id}/anonymize`).expect(200);

    expect(await admin.listRecords('/time-entries')).toMatchObject([
        { ...hours, inLat: null, inLng: null, inAccuracyM: null, inDistanceM: null, outLat: null, outLng: null },
    ]);
});
