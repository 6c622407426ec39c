import { getInstant } from '../src/dates.js';
import { getWeek } from '../src/periods.js';
import { countNetSeconds, getEntryDurations, listDailyTotals, sumEntries } from '../src/timeTotals.js';

const timeZone = 'Europe/Berlin';
const getTimestamp = (time) => `2026-10-05T${time}.000Z`;

function buildEntry(values) {
    return {
        kind: 'work',
        breaks: [],
        clockIn: getTimestamp('07:00:00'),
        clockOut: getTimestamp('15:30:00'),
        ...values,
    };
}

function buildNightShift(startDate, endDate) {
    return buildEntry({
        clockIn: getInstant(startDate, '22:00', timeZone),
        clockOut: getInstant(endDate, '06:00', timeZone),
    });
}

test.each([
    ['2026-10-24', '2026-10-25', 9],
    ['2027-03-27', '2027-03-28', 7],
])('counts 22:00 on %s to 06:00 on %s as %d h', (startDate, endDate, expectedHours) => {
    expect(getEntryDurations(buildNightShift(startDate, endDate)).netMinutes).toBe(expectedHours * 60);
});

test('counts a shift from Sunday to Monday once, on Sunday', () => {
    const entries = [buildNightShift('2027-01-03', '2027-01-04')];
    const listMinutes = (date) => listDailyTotals(entries, getWeek(date), { timeZone }).map((day) => day.workMinutes);

    expect(listMinutes('2027-01-03')).toEqual([0, 0, 0, 0, 0, 0, 480]);
    expect(listMinutes('2027-01-04')).toEqual([0, 0, 0, 0, 0, 0, 0]);
});

test('subtracts breaks', () => {
    const breaks = [{ startsAt: getTimestamp('12:00:00'), endsAt: getTimestamp('12:30:00') }];

    expect(getEntryDurations(buildEntry({ breaks }))).toEqual({ breakMinutes: 30, netMinutes: 480 });
});

test('counts the difference of the displayed minutes', () => {
    const entry = buildEntry({ clockIn: getTimestamp('07:00:59'), clockOut: getTimestamp('08:00:01') });

    expect(getEntryDurations(entry).netMinutes).toBe(60);
});

test('totals absence apart from work', () => {
    const entries = [buildEntry(), buildEntry({ kind: 'absence', clockOut: getTimestamp('09:00:00') })];

    expect(sumEntries(entries)).toEqual({ workMinutes: 510, absenceMinutes: 120 });
});

test('counts an open entry only when given the present time', () => {
    const entries = [buildEntry({ clockOut: null })];

    expect(sumEntries(entries).workMinutes).toBe(0);
    expect(sumEntries(entries, getTimestamp('09:43:00')).workMinutes).toBe(163);
});

test('stops counting seconds during a running break', () => {
    const entry = buildEntry({ clockOut: null, breaks: [{ startsAt: getTimestamp('07:01:05'), endsAt: null }] });

    expect(countNetSeconds(entry, getTimestamp('07:20:00'))).toBe(65);
});
