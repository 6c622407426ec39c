import { getPhase } from '@chalkline/domain/appointments';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppointments } from '../../hooks/useAppointments';
import { useNow } from '../../hooks/useNow';
import { AppointmentCard } from './AppointmentCard';

/** A section of the project's overview. It renders nothing when no appointment is planned. */
export function NextAppointment({ project }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const now = useNow();
    const { data: appointments } = useAppointments({ projectId: project.id, period: 'upcoming' });
    const nextAppointment = appointments?.find((appointment) => getPhase(appointment, now) !== 'ended');

    if (!nextAppointment) {
        return null;
    }
    return (
        <>
            <SectionHeader
                title={t('appointments.next')}
                actionLabel={t('appointments.all')}
                onAction={() => navigation.setParams({ section: 'appointments' })}
            />
            <AppointmentCard appointment={nextAppointment} showsDate />
        </>
    );
}
