import { getNearestDate } from '@chalkline/domain/appointments';
import { canManageAppointments } from '@chalkline/domain/permissions/appointments';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DatedList } from '../../components/DatedList';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/FloatingButton';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { useAppointments } from '../../hooks/useAppointments';
import { useFormatters } from '../../hooks/useFormatters';
import { useCurrentProjects } from '../../hooks/useProjects';
import { useCurrentUser, useOrganization } from '../../hooks/useWorkspace';
import { ProjectSheet } from '../projects/ProjectSheet';
import { AppointmentCard } from './AppointmentCard';

const PERIODS = ['upcoming', 'past'];

/** Asks for the project only when there is a choice. */
function NewAppointmentButton({ projects }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isChoosing, setIsChoosing] = useState(false);
    const openForm = (project) => navigation.navigate('NewAppointment', { projectId: project.id });
    return (
        <>
            <FloatingButton
                icon="plus"
                label={t('appointments.new')}
                onPress={() => (projects.length === 1 ? openForm(projects[0]) : setIsChoosing(true))}
            />
            {isChoosing && (
                <ProjectSheet projects={projects} onSelect={openForm} onClose={() => setIsChoosing(false)} />
            )}
        </>
    );
}

function NoAppointments({ period, canAdd }) {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon="calendar"
            title={t(`appointments.empty.${period}.title`)}
            message={
                canAdd && period === 'upcoming'
                    ? t('appointments.empty.managerMessage')
                    : t(`appointments.empty.${period}.message`)
            }
        />
    );
}

/** The appointments of `project`, or of all projects without one. */
export function AppointmentList({ project }) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const { timeZone } = useOrganization();
    const today = useFormatters().getToday();
    const currentProjects = useCurrentProjects();
    const [period, setPeriod] = useState('upcoming');
    const query = useAppointments({ projectId: project?.id, period });
    const managedProjects = (project ? [project] : currentProjects).filter((candidate) =>
        canManageAppointments(user, candidate),
    );
    const canAdd = managedProjects.length > 0;

    return (
        <>
            <DatedList
                query={query}
                getDate={(appointment) => getNearestDate(appointment, today, timeZone)}
                header={
                    <PillRow>
                        {PERIODS.map((name) => (
                            <Pill
                                key={name}
                                label={t(`appointments.periods.${name}`)}
                                isSelected={name === period}
                                onPress={() => setPeriod(name)}
                            />
                        ))}
                    </PillRow>
                }
                emptyState={<NoAppointments period={period} canAdd={canAdd} />}
                bottomClearance={canAdd ? FLOATING_BUTTON_CLEARANCE : 0}
                renderItem={(appointment) => <AppointmentCard appointment={appointment} showsProject={!project} />}
            />
            {canAdd && !query.isError && <NewAppointmentButton projects={managedProjects} />}
        </>
    );
}
