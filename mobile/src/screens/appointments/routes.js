import { AgendaScreen } from './AgendaScreen';
import { AppointmentDetailScreen } from './AppointmentDetailScreen';
import { EditAppointmentScreen, NewAppointmentScreen } from './AppointmentEditScreens';

export const appointmentRoutes = [
    { name: 'Agenda', path: 'appointments', component: AgendaScreen },
    { name: 'NewAppointment', path: 'projects/:projectId/appointments/new', component: NewAppointmentScreen },
    { name: 'AppointmentDetail', path: 'appointments/:appointmentId', component: AppointmentDetailScreen },
    { name: 'EditAppointment', path: 'appointments/:appointmentId/edit', component: EditAppointmentScreen },
];
