import { buildFileRows } from '../../src/screens/files/fileRows';

function buildRows(timestamps) {
    const fileItems = timestamps.map((createdAt, id) => ({ id, createdAt }));
    return buildFileRows(fileItems, { columnCount: 3, timeZone: 'Europe/Berlin' });
}

test('continues a day in a new row when a row is full', () => {
    const rows = buildRows(Array(4).fill('2027-03-15T08:00:00.000Z'));

    expect(rows.map(({ startsDay, fileItems }) => [startsDay, fileItems.length])).toEqual([
        [true, 3],
        [false, 1],
    ]);
});

test("starts a day at midnight in the organization's time zone", () => {
    const rows = buildRows(['2027-03-15T23:00:00.000Z', '2027-03-15T22:59:00.000Z']);

    expect(rows).toMatchObject([
        { date: '2027-03-16', startsDay: true },
        { date: '2027-03-15', startsDay: true },
    ]);
});
