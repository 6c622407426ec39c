import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SummaryCard } from '../../components/SummaryCard';
import { useFormatters } from '../../hooks/useFormatters';
import { useProject } from '../../hooks/useProjects';
import { useUserLookup } from '../../hooks/useUsers';

/** The record is deleted, so its title and start come from its last `notification`. */
export function CancelledAppointment({ notification: { type, params, projectId, createdAt } }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDateTime } = useFormatters();
    const { data: project } = useProject(projectId);
    const getUser = useUserLookup();
    const actor = getUser(params.actorId);
    return (
        <Screen>
            <Header title={t('appointments.appointment')} subtitle={project?.name} overlap={LEAD_CARD_OVERLAP} />
            <ScrollContent overlapsHeader>
                <SummaryCard
                    icon="x-circle"
                    tone="red"
                    title={t('appointments.cancelled.title')}
                    message={t('appointments.cancelled.message')}
                />
                <RowGroup>
                    <ListRow
                        icon="calendar"
                        tone="gray"
                        title={params.title}
                        subtitle={formatDateTime(params.startsAt)}
                    />
                    {type === 'appointment_cancelled' && (
                        <ListRow
                            leading={<Avatar user={actor} />}
                            title={t('appointments.cancelled.by', { name: actor.displayName })}
                            subtitle={formatDateTime(createdAt)}
                        />
                    )}
                </RowGroup>
            </ScrollContent>
            <BottomBar>
                <Button
                    variant="secondary"
                    icon="calendar"
                    label={t('appointments.all')}
                    onPress={() => navigation.popTo('Agenda')}
                />
            </BottomBar>
        </Screen>
    );
}
