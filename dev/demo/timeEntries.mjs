import { randomUUID } from 'node:crypto';
import { getDemoDate, getDemoTime } from './demoTime.mjs';

const MINUTE_MS = 60_000;
const SHIFT_TIMES = [
    ['06:45', '16:00'],
    ['07:45', '15:30'],
    ['07:00', '16:00'],
    ['07:00', '15:30'],
    ['06:52', '15:41'],
    ['07:04', '16:12'],
    ['06:57', '15:48'],
];

/** The day offsets of the last ten working days, latest first. */
const WORKDAY_OFFSETS = Array.from({ length: 14 }, (_, index) => -1 - index).filter(
    (dayOffset) => ![0, 6].includes(new Date(getDemoDate(dayOffset)).getUTCDay()),
);

// `exceptions` maps an index of WORKDAY_OFFSETS to the shifts that replace that day's usual one.
const CREW = {
    marek: {
        project: 'hall',
        exceptions: {
            2: [{ project: 'harbour', times: ['07:00', '10:30'], hasBreak: false }, { times: ['11:40', '16:30'] }],
        },
    },
    lena: { project: 'hall', exceptions: { 1: [{ project: 'harbour' }] } },
    ana: { project: 'hall', exceptions: { 0: [{ isOffline: true }] } },
    jonas: { project: 'hall', exceptions: { 0: [{ times: ['06:10', '17:35'] }], 1: [] } },
    emre: { project: 'hall', exceptions: { 0: [{ times: ['07:00', '14:20'], hasBreak: false }] } },
    max: { project: 'harbour', exceptions: { 1: [{ project: 'hall' }] } },
    tobias: { project: 'harbour', exceptions: {} },
};

function buildPastShift(dayOffset, { project, times, hasBreak = true, isOffline }) {
    const [clockIn, clockOut] = times.map((time) => getDemoTime(dayOffset, time));
    const lunchBreak = { startsAt: getDemoTime(dayOffset, '12:00'), endsAt: getDemoTime(dayOffset, '12:30') };
    return { project, clockIn, clockOut, breaks: hasBreak ? [lunchBreak] : [], isOffline };
}

function listPastShifts({ project, exceptions }, personIndex) {
    return WORKDAY_OFFSETS.flatMap((dayOffset, dayIndex) => {
        const usualShift = { project, times: SHIFT_TIMES[(dayIndex + personIndex) % SHIFT_TIMES.length] };
        return (exceptions[dayIndex] ?? [{}]).map((values) => buildPastShift(dayOffset, { ...usualShift, ...values }));
    });
}

/** Returns person → today's shift. Outside working hours, the shifts started a while ago. */
function getCurrentShifts() {
    const now = Date.now();
    const morningStart = Date.parse(getDemoTime(0, '06:58'));
    const isMorning = now > morningStart + 30 * MINUTE_MS && now < Date.parse(getDemoTime(0, '12:30'));
    const start = isMorning ? morningStart : now - 163 * MINUTE_MS;
    const getTimestamp = (minuteOffset) => new Date(start + minuteOffset * MINUTE_MS).toISOString();
    return {
        marek: { project: 'hall', clockIn: getTimestamp(2), clockOut: new Date(now - 20 * MINUTE_MS).toISOString() },
        lena: { project: 'hall', clockIn: getTimestamp(0) },
        ana: { project: 'hall', clockIn: getTimestamp(7) },
        tobias: { project: 'harbour', clockIn: getTimestamp(-12) },
    };
}

// The Outbox would stamp `receivedAt` with the present time, which marks every past entry as recorded offline.
function listShiftWrites(project, { clockIn, clockOut, breaks, isOffline }) {
    const entry = { collection: 'timeEntries', docId: randomUUID() };
    const position = { inLat: project.lat + 0.0003, inLng: project.lng + 0.0004, inAccuracyM: 12 };
    const payload = { projectId: project.id, clockIn, ...position };
    const start = { ...entry, op: 'create', payload, receivedAt: isOffline ? clockOut : clockIn };
    const end = { ...entry, op: 'update', payload: { clockOut, breaks }, receivedAt: clockOut };
    return clockOut ? [start, end] : [start];
}

export async function seedTimeEntries({ people, projects }) {
    const currentShifts = getCurrentShifts();
    for (const [personIndex, name] of Object.keys(CREW).entries()) {
        const shifts = [...listPastShifts(CREW[name], personIndex), currentShifts[name]].filter(Boolean);
        await people[name].applyPastWrites(shifts.flatMap((shift) => listShiftWrites(projects[shift.project], shift)));
    }
}
