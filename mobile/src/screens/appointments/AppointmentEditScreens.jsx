import { getDefaultTimes } from '@chalkline/domain/appointments';
import { canManageAppointments } from '@chalkline/domain/permissions/appointments';
import { useTranslation } from 'react-i18next';
import { DraftGate } from '../../components/form/DraftGate';
import { RecordGate } from '../../components/RecordGate';
import { useAppointmentWrites } from '../../hooks/useAppointments';
import { useNewId } from '../../hooks/useNewId';
import { useNow } from '../../hooks/useNow';
import { useProject } from '../../hooks/useProjects';
import { useRecord } from '../../hooks/useRecords';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { AppointmentForm } from './AppointmentForm';

function AppointmentFormGate({ title, draftName, appointment, onSave }) {
    const user = useCurrentUser();
    const query = useProject(appointment.projectId);
    return (
        <RecordGate query={query} title={title} isPermitted={canManageAppointments(user, query.data)}>
            {(project) => (
                <DraftGate name={draftName} title={title}>
                    {(draft) => (
                        <AppointmentForm
                            title={title}
                            draft={draft}
                            project={project}
                            appointment={appointment}
                            onSave={onSave}
                        />
                    )}
                </DraftGate>
            )}
        </RecordGate>
    );
}

export function NewAppointmentScreen({ route }) {
    const { t } = useTranslation();
    const { createAppointment } = useAppointmentWrites();
    const { projectId } = route.params;
    const appointment = {
        id: useNewId(),
        projectId,
        title: '',
        attendeeIds: [],
        note: '',
        ...getDefaultTimes(useNow()),
    };
    return (
        <AppointmentFormGate
            title={t('appointments.new')}
            draftName={`appointment/new/${projectId}`}
            appointment={appointment}
            onSave={createAppointment}
        />
    );
}

export function EditAppointmentScreen({ route }) {
    const { t } = useTranslation();
    const { updateAppointment } = useAppointmentWrites();
    const query = useRecord('appointments', route.params.appointmentId);
    const title = t('appointments.edit');
    return (
        <RecordGate query={query} title={title}>
            {(appointment) => (
                <AppointmentFormGate
                    title={title}
                    draftName={`appointment/${appointment.id}`}
                    appointment={appointment}
                    onSave={updateAppointment}
                />
            )}
        </RecordGate>
    );
}
