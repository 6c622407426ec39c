import { findLastDateErrorCode, getRangeValues, listSelectedDates } from '../../src/screens/timeRequests/absenceDates';

const [FRIDAY, SATURDAY, SUNDAY, MONDAY, TUESDAY] = [6, 7, 8, 9, 10].map(
    (day) => `2026-03-${String(day).padStart(2, '0')}`,
);

test('omits a weekend inside the range', () => {
    expect(listSelectedDates({ date: FRIDAY, lastDate: MONDAY, selectionByDate: {} })).toEqual([FRIDAY, MONDAY]);
});

test('selects a weekend day that bounds the range', () => {
    expect(listSelectedDates({ date: SUNDAY, lastDate: MONDAY, selectionByDate: {} })).toEqual([SUNDAY, MONDAY]);
});

test("follows the user's choice over the default", () => {
    const selectionByDate = { [FRIDAY]: false, [SATURDAY]: true };

    expect(listSelectedDates({ date: FRIDAY, lastDate: MONDAY, selectionByDate })).toEqual([SATURDAY, MONDAY]);
});

test('selects a single day that was deselected in an earlier range', () => {
    expect(listSelectedDates({ date: FRIDAY, lastDate: null, selectionByDate: { [FRIDAY]: false } })).toEqual([FRIDAY]);
});

test('restores the days of an earlier absence', () => {
    const dates = [FRIDAY, SATURDAY, TUESDAY];

    expect(listSelectedDates(getRangeValues(dates))).toEqual(dates);
});

test.each([
    ['2026-02-28', 'last_day_before_first'],
    ['2026-04-11', null],
    ['2026-04-12', 'too_many'],
])('gives a range from 1 March to %s the error code %p', (lastDate, expectedCode) => {
    expect(findLastDateErrorCode({ date: '2026-03-01', lastDate })).toBe(expectedCode);
});
