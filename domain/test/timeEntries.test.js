import { applyTimeEntryUpdate, findClockOutErrorCode, isClockOutOverdue } from '../src/timeEntries.js';

const getTimestamp = (time) => time && `2026-10-05T${time}:00.000Z`;
const buildBreak = (start, end = null) => ({ startsAt: getTimestamp(start), endsAt: getTimestamp(end) });
const OPEN_ENTRY = { clockIn: getTimestamp('07:00'), clockOut: null, breaks: [] };

function applyUpdate(breaks, payload) {
    return applyTimeEntryUpdate({ ...OPEN_ENTRY, breaks }, { payload, receivedAt: getTimestamp('18:00') }, null);
}

test('ends a running break', () => {
    const endedBreak = buildBreak('12:00', '12:30');

    expect(applyUpdate([buildBreak('12:00')], { breaks: [endedBreak] }).breaks).toEqual([endedBreak]);
});

test('keeps a recorded break that an update omits', () => {
    const [breakfast, lunch] = [buildBreak('09:00', '09:15'), buildBreak('12:00', '12:30')];

    expect(applyUpdate([breakfast], { breaks: [lunch] }).breaks).toEqual([breakfast, lunch]);
});

test('never shortens a recorded break', () => {
    const lunch = buildBreak('12:00', '12:30');

    expect(applyUpdate([lunch], { breaks: [buildBreak('12:00', '12:05')] }).breaks).toEqual([lunch]);
});

test('joins overlapping breaks', () => {
    const { breaks } = applyUpdate([buildBreak('12:00', '12:30')], { breaks: [buildBreak('12:20', '12:45')] });

    expect(breaks).toEqual([buildBreak('12:00', '12:45')]);
});

test('ends a running break at the clock-out', () => {
    const { breaks } = applyUpdate([buildBreak('15:00')], { clockOut: getTimestamp('15:30') });

    expect(breaks).toEqual([buildBreak('15:00', '15:30')]);
});

test('drops a break that lies after the clock-out', () => {
    expect(applyUpdate([buildBreak('16:00', '16:30')], { clockOut: getTimestamp('15:30') }).breaks).toEqual([]);
});

test('shortens a clock-out in the future to the time of receipt', () => {
    expect(applyUpdate([], { clockOut: getTimestamp('22:00') }).clockOut).toBe(getTimestamp('18:00'));
});

test.each([
    ['23:00', false],
    ['23:01', true],
])('at %s, judges an entry open since 07:00 as overdue: %p', (time, expected) => {
    expect(isClockOutOverdue(OPEN_ENTRY, getTimestamp(time))).toBe(expected);
});

test.each([
    ['07:00', 'end_before_start'],
    ['15:30', null],
    ['18:01', 'in_future'],
])('at 18:00, gives the entered clock-out %s the error code %p', (time, expectedCode) => {
    expect(findClockOutErrorCode(OPEN_ENTRY, getTimestamp(time), getTimestamp('18:00'))).toBe(expectedCode);
});
