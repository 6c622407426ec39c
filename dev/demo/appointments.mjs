import { addBusinessDays } from 'date-fns/addBusinessDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { getDemoDate, getDemoTime } from './demoTime.mjs';

// `start` and `end` are `[working days from today, local time]`.
const APPOINTMENTS = [
    {
        project: 'hall',
        title: 'Scaffold handover',
        start: [-4, '08:00'],
        end: [-4, '08:45'],
        attendees: ['lena', 'emre'],
    },
    {
        project: 'harbour',
        title: 'Rebar inspection, level 3',
        start: [-2, '13:00'],
        end: [-2, '14:30'],
        attendees: ['tobias', 'max'],
    },
    {
        project: 'hall',
        title: 'Walk with the client',
        start: [-1, '14:00'],
        end: [-1, '15:30'],
        attendees: ['lena', 'tobias'],
    },
    { project: 'depot', title: 'Kick-off with Förde Verkehr', start: [9, '10:00'], end: [9, '12:00'] },
    {
        project: 'hall',
        title: 'Floor coating, east bay closed',
        start: [4, '06:30'],
        end: [6, '16:00'],
        note: 'Nobody enters the east bay until the coating has cured. Use the north door.',
    },
    {
        project: 'harbour',
        title: 'Tower crane inspection',
        start: [2, '09:00'],
        end: [2, '11:00'],
        attendees: ['tobias', 'emre'],
    },
    {
        project: 'hall',
        title: 'Toolbox talk',
        start: [1, '07:00'],
        end: [1, '07:20'],
        note: 'Working at height. Bring your harness.',
    },
    {
        project: 'harbour',
        title: 'Slab pour, level 3',
        start: [0, '13:30'],
        end: [0, '16:30'],
        attendees: ['tobias', 'marek', 'max'],
    },
    {
        project: 'hall',
        title: 'Fire safety inspection',
        start: [0, '10:30'],
        end: [0, '11:30'],
        attendees: ['lena', 'jonas'],
        note: 'Meet Ms Albers at the east gate. Bring the certificates for the pipe seals in the plant room.',
    },
];

const MOVED_APPOINTMENT = { project: 'harbour', title: 'Site meeting', start: [1, '09:00'], end: [1, '10:00'] };
const CANCELLED_APPOINTMENT = { project: 'harbour', title: 'Window delivery', start: [3, '07:30'], end: [3, '09:00'] };

function getWorkdayTime([workdayOffset, time]) {
    const today = parseISO(getDemoDate(0));
    return getDemoTime(differenceInCalendarDays(addBusinessDays(today, workdayOffset), today), time);
}

async function markInvitationsRead(people) {
    for (const person of Object.values(people)) {
        const notifications = await person.listRecords('notifications');
        for (const { id } of notifications.filter(({ type }) => type === 'appointment_created')) {
            await person.updateRecord('notifications', id, { readAt: new Date().toISOString() });
        }
    }
}

export async function seedAppointments({ people, projects }) {
    const { tobias } = people;

    function createAppointment({ project: projectName, start, end, attendees = [], ...values }) {
        const project = projects[projectName];
        const lead = Object.values(people).find(({ id }) => id === project.leadId);
        return lead.createRecord('appointments', {
            ...values,
            projectId: project.id,
            startsAt: getWorkdayTime(start),
            endsAt: getWorkdayTime(end),
            attendeeIds: attendees.map((name) => people[name].id),
        });
    }

    for (const appointment of APPOINTMENTS) {
        await createAppointment(appointment);
    }

    const movedAppointment = await createAppointment(MOVED_APPOINTMENT);
    await tobias.updateRecord('appointments', movedAppointment.id, {
        startsAt: getWorkdayTime([1, '11:00']),
        endsAt: getWorkdayTime([1, '12:00']),
    });
    const cancelledAppointment = await createAppointment(CANCELLED_APPOINTMENT);
    await tobias.deleteRecord('appointments', cancelledAppointment.id);
    await markInvitationsRead(people);
}
