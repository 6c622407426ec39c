import { getLocalDate } from '../src/dates.js';
import { getMonth, getPeriodInstants, getWeek } from '../src/periods.js';

test('puts a shift that starts on Sunday 3 January 2027 in week 53', () => {
    const date = getLocalDate('2027-01-03T21:00:00.000Z', 'Europe/Berlin');

    expect(getWeek(date)).toEqual({ from: '2026-12-28', to: '2027-01-03', weekNumber: 53 });
});

test('ends February of a leap year on the 29th', () => {
    expect(getMonth('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('bounds a month by local midnights across a change to summer time', () => {
    expect(getPeriodInstants(getMonth('2027-03-15'), 'Europe/Berlin')).toEqual({
        start: '2027-02-28T23:00:00.000Z',
        end: '2027-03-31T22:00:00.000Z',
    });
});
