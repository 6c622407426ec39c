import { findOverlappingEntry, findTimeRangeErrors, getAlignedStart } from '../src/timeRequests.js';

const getTimestamp = (time) => new Date(`2026-03-02T${time}Z`).toISOString();

function buildEntry(startTime, endTime, values) {
    return {
        id: startTime,
        kind: 'work',
        clockIn: getTimestamp(startTime),
        clockOut: endTime && getTimestamp(endTime),
        ...values,
    };
}

const proposedEntry = buildEntry('12:00', '15:00', { id: 'proposed' });

describe('findTimeRangeErrors', () => {
    test('accepts work that starts in 5 minutes', () => {
        expect(findTimeRangeErrors(proposedEntry, getTimestamp('11:55'))).toEqual({});
    });

    test('refuses work that starts in 6 minutes', () => {
        expect(findTimeRangeErrors(proposedEntry, getTimestamp('11:54'))).toEqual({ proposedStart: 'in_future' });
    });

    test('accepts an absence in the future', () => {
        expect(findTimeRangeErrors({ ...proposedEntry, kind: 'absence' }, getTimestamp('06:00'))).toEqual({});
    });
});

describe('findOverlappingEntry for 12:00–15:00', () => {
    test.each([
        ['ends inside it', buildEntry('07:00', '12:01')],
        ['starts inside it', buildEntry('14:59', '18:00')],
        ['encloses it', buildEntry('07:00', '18:00')],
        ['is open and starts inside it', buildEntry('12:00', null)],
    ])('finds an entry that %s', (_name, entry) => {
        expect(findOverlappingEntry(proposedEntry, [entry])).toBe(entry);
    });

    test.each([
        ['ends at its start', buildEntry('07:00', '12:00')],
        ['starts at its end', buildEntry('15:00', '18:00')],
        ['is open and starts before it', buildEntry('07:00', null)],
        ['has no duration', buildEntry('13:00', '13:00')],
        ['is of another kind', buildEntry('07:00', '18:00', { kind: 'absence' })],
        ['is the corrected entry', buildEntry('07:00', '18:00', { id: 'proposed' })],
    ])('ignores an entry that %s', (_name, entry) => {
        expect(findOverlappingEntry(proposedEntry, [entry])).toBeUndefined();
    });
});

describe('getAlignedStart for a start at 12:00', () => {
    test('returns the end of an entry that ends within that minute', () => {
        expect(getAlignedStart(proposedEntry, [buildEntry('07:00', '12:00:42')])).toBe(getTimestamp('12:00:42'));
    });

    test.each(['11:59:42', '12:01:00'])('keeps the start after an entry that ends at %s', (endTime) => {
        expect(getAlignedStart(proposedEntry, [buildEntry('07:00', endTime)])).toBe(getTimestamp('12:00'));
    });
});
