import { buildAppointmentPayload, createAppointment } from '../../support/appointmentFixtures.js';
import { CREW, MEMBERS, REVIEWERS } from '../site.js';

const createLeadAppointment = ({ lead, project }) => createAppointment(lead, project, { attendeeIds: [lead.id] });

const reviewersOnly = { allowed: REVIEWERS, forbidden: CREW };

export default {
    visibleTo: MEMBERS,
    records: { 'an appointment that only the lead attends': createLeadAppointment },
    actions: {
        'add an appointment': {
            ...reviewersOnly,
            op: 'create',
            payload: ({ project }) => buildAppointmentPayload(project),
        },
        'edit an appointment': {
            ...reviewersOnly,
            op: 'update',
            record: createLeadAppointment,
            payload: { title: 'Site meeting' },
        },
        'cancel an appointment': { ...reviewersOnly, op: 'delete', record: createLeadAppointment },
    },
};
