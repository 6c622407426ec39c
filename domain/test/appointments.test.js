import {
    getDateRange,
    getDefaultTimes,
    getEndForStart,
    getNearestDate,
    getPhase,
    isRelevantToUser,
} from '../src/appointments.js';

const TIME_ZONE = 'Europe/Berlin';
const meeting = { startsAt: '2027-01-08T09:00:00.000Z', endsAt: '2027-01-08T10:30:00.000Z' };

test('proposes the hour from the next half hour', () => {
    expect(getDefaultTimes(Date.parse('2027-01-08T09:10:00.000Z'))).toEqual({
        startsAt: '2027-01-08T09:30:00.000Z',
        endsAt: '2027-01-08T10:30:00.000Z',
    });
});

test('keeps the duration when the start moves', () => {
    expect(getEndForStart(meeting, '2027-01-11T23:00:00.000Z')).toBe('2027-01-12T00:30:00.000Z');
});

test('keeps an end that was set before the start', () => {
    const endsAt = '2027-01-08T08:00:00.000Z';

    expect(getEndForStart({ ...meeting, endsAt }, '2027-01-08T07:00:00.000Z')).toBe(endsAt);
});

test('counts an end at local midnight to the day before', () => {
    expect(getDateRange({ ...meeting, endsAt: '2027-01-08T23:00:00.000Z' }, TIME_ZONE).lastDate).toBe('2027-01-08');
});

test.each([
    ['2027-01-05', '2027-01-08'],
    ['2027-01-10', '2027-01-10'],
    ['2027-01-20', '2027-01-12'],
])('on %s, lists an appointment from 8 to 12 January under %s', (today, expectedDate) => {
    expect(getNearestDate({ ...meeting, endsAt: '2027-01-12T15:00:00.000Z' }, today, TIME_ZONE)).toBe(expectedDate);
});

test.each([
    ['2027-01-08T08:59:59.999Z', 'upcoming'],
    ['2027-01-08T09:00:00.000Z', 'running'],
    ['2027-01-08T10:30:00.000Z', 'ended'],
])('at %s, the phase is %s', (now, expectedPhase) => {
    expect(getPhase(meeting, Date.parse(now))).toBe(expectedPhase);
});

test.each([
    ['an attendee', { id: 'ana', role: 'worker' }, ['ana'], true],
    ['a member, without attendees', { id: 'ana', role: 'worker' }, [], true],
    ['a member who does not attend', { id: 'ana', role: 'worker' }, ['lena'], false],
    ['the lead who does not attend', { id: 'lena', role: 'lead' }, ['ana'], true],
])('decides the relevance for %s', (_name, user, attendeeIds, isExpected) => {
    expect(isRelevantToUser(user, { leadId: 'lena', memberIds: ['lena', 'ana'] }, { attendeeIds })).toBe(isExpected);
});
