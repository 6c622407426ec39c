import { TIME_ENTRY_DEFAULTS } from '../src/timeEntries.js';
import { listTimeFlags } from '../src/timeFlags.js';

const toInstant = (time) => time && `2027-01-04T${time}:00.000Z`;
const lunchBreak = { startsAt: toInstant('11:00'), endsAt: toInstant('11:30') };

function buildEntry(start, end, values) {
    const clockIn = toInstant(start);
    return { ...TIME_ENTRY_DEFAULTS, clockIn, clockOut: toInstant(end), receivedAt: clockIn, ...values };
}

function listFlags(...entries) {
    return listTimeFlags(entries, { now: Date.parse(toInstant('10:00')), timeZone: 'UTC' });
}

test('flags nothing on a 10 h day with a break', () => {
    expect(listFlags(buildEntry('06:00', '16:30', { breaks: [lunchBreak] }))).toEqual([]);
});

test('flags an open entry', () => {
    expect(listFlags(buildEntry('07:00', null))).toEqual(['open']);
});

test('flags a day whose entries add up to over 10 h', () => {
    expect(listFlags(buildEntry('06:00', '12:00'), buildEntry('13:00', '17:01'))).toEqual(['longDay']);
});

test('flags over 6 h without a break across a switch of project', () => {
    expect(listFlags(buildEntry('06:00', '09:00'), buildEntry('09:00', '12:01'))).toEqual(['noBreak']);
});

test('flags a clock-in that reached the server late', () => {
    expect(listFlags(buildEntry('06:00', '09:00', { receivedAt: toInstant('06:30') }))).toEqual(['offline']);
});

test('ignores an absence', () => {
    expect(listFlags(buildEntry('06:00', '18:00', { kind: 'absence' }))).toEqual([]);
});
