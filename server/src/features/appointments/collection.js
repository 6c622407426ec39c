import { VISIBLE_APPOINTMENTS_SQL } from './queries.js';
import { cancelAppointment, createAppointment, updateAppointment } from './service.js';

export const appointments = {
    name: 'appointments',
    path: '/appointments',
    visibleRecordsSql: VISIBLE_APPOINTMENTS_SQL,
    projectField: 'projectId',
    filterFields: ['projectId'],
    getAudience: ({ projectId }) => ({ scope: 'project', projectId }),
    create: createAppointment,
    update: updateAppointment,
    delete: cancelAppointment,
};
