import { getPhase } from '@chalkline/domain/appointments';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Shimmer, SkeletonBlock } from '../../components/Skeleton';
import { useMyAppointmentsToday } from '../../hooks/useAppointments';
import { useNow } from '../../hooks/useNow';
import { AppointmentCard } from './AppointmentCard';

const VISIBLE_COUNT = 3;

/** On a full day, the appointments that have ended are the first to be left out. */
function selectVisibleAppointments(appointments, now) {
    const hasEnded = (appointment) => getPhase(appointment, now) === 'ended';
    const byRelevance = [
        ...appointments.filter((appointment) => !hasEnded(appointment)),
        ...appointments.filter(hasEnded).reverse(),
    ];
    return appointments.filter((appointment) => byRelevance.indexOf(appointment) < VISIBLE_COUNT);
}

export function TodaySection() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useMyAppointmentsToday();
    const appointments = query.data ?? [];
    const visibleAppointments = selectVisibleAppointments(appointments, useNow());
    const hiddenCount = appointments.length - visibleAppointments.length;
    const openAgenda = () => navigation.navigate('Agenda');

    return (
        <>
            <SectionHeader title={t('common.today')} actionLabel={t('appointments.all')} onAction={openAgenda} />
            {visibleAppointments.map((appointment) => (
                <AppointmentCard key={appointment.id} appointment={appointment} showsProject />
            ))}
            {hiddenCount > 0 && (
                <Button
                    compact
                    variant="text"
                    label={t('appointments.today.more', { count: hiddenCount })}
                    onPress={openAgenda}
                />
            )}
            {appointments.length === 0 && (
                <QueryPlaceholder
                    query={query}
                    skeleton={
                        <Shimmer>
                            <SkeletonBlock height={64} />
                        </Shimmer>
                    }
                >
                    <RowGroup>
                        <ListRow
                            icon="calendar"
                            title={t('appointments.today.emptyTitle')}
                            subtitle={t('appointments.today.emptyMessage')}
                            onPress={openAgenda}
                        />
                    </RowGroup>
                </QueryPlaceholder>
            )}
        </>
    );
}
