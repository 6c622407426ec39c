import { addDaysToDate, countDaysBetween, getLocalDate } from '../src/dates.js';

test.each([
    ['Europe/Berlin', '2027-01-04'],
    ['America/New_York', '2027-01-03'],
])('finds the day of an instant in %s', (timeZone, expected) => {
    expect(getLocalDate('2027-01-03T23:30:00Z', timeZone)).toBe(expected);
});

test('adds days across a month end', () => {
    expect(addDaysToDate('2027-02-27', 2)).toBe('2027-03-01');
});

test('counts whole days across a clock change', () => {
    expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});
