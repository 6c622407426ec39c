import { canManageAppointments } from '@chalkline/domain/permissions/appointments';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { RecordGate } from '../../components/RecordGate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SyncBanner } from '../../components/SyncState';
import { useAppointmentState } from '../../hooks/useAppointments';
import { useProject } from '../../hooks/useProjects';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { AppointmentActions } from './AppointmentActions';
import { AppointmentFacts } from './AppointmentFacts';
import { AttendeeList } from './AttendeeList';
import { CancelledAppointment } from './CancelledAppointment';

function AppointmentDetail({ appointment }) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const { data: project } = useProject(appointment.projectId);
    return (
        <Screen>
            <Header title={t('appointments.appointment')} subtitle={project?.name} />
            <ScrollContent>
                <SyncBanner syncState={appointment.syncState} />
                <AppointmentFacts appointment={appointment} project={project} />
                {project && <AttendeeList appointment={appointment} project={project} />}
            </ScrollContent>
            {canManageAppointments(user, project) && <AppointmentActions appointment={appointment} />}
        </Screen>
    );
}

export function AppointmentDetailScreen({ route }) {
    const { t } = useTranslation();
    const query = useAppointmentState(route.params.appointmentId);
    return (
        <RecordGate key={route.params.appointmentId} query={query} title={t('appointments.appointment')}>
            {({ appointment, lastNotification }) =>
                appointment ? (
                    <AppointmentDetail appointment={appointment} />
                ) : (
                    <CancelledAppointment notification={lastNotification} />
                )
            }
        </RecordGate>
    );
}
