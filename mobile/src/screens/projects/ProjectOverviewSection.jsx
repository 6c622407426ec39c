import { canManageProjects } from '@chalkline/domain/permissions/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncBanner } from '../../components/SyncState';
import { useProjectMembers } from '../../hooks/useProjects';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { DefectProgress } from './DefectProgress';
import { useProjectDates } from './useProjectDates';

export function ProjectOverviewSection({ project, renderHeader }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const user = useCurrentUser();
    const members = useProjectMembers(project);
    const dates = useProjectDates(project);
    const editButton = (
        <IconButton
            icon="edit-2"
            label={t('projects.edit')}
            onPress={() => navigation.navigate('EditProject', { projectId: project.id })}
        />
    );

    return (
        <Screen>
            {renderHeader(canManageProjects(user) && editButton)}
            <ScrollContent>
                <SyncBanner syncState={project.syncState} />
                <Card>
                    <SectionHeader
                        title={t('projects.sections.defects')}
                        actionLabel={t('common.seeAll')}
                        onAction={() => navigation.setParams({ section: 'defects' })}
                    />
                    <DefectProgress projectId={project.id} />
                </Card>
                <SectionHeader title={t('projects.details')} />
                <RowGroup>
                    {project.client !== '' && (
                        <ListRow icon="briefcase" title={project.client} subtitle={t('projects.fields.client')} />
                    )}
                    {project.address !== '' && (
                        <ListRow icon="map-pin" title={project.address} subtitle={t('projects.fields.address')} />
                    )}
                    <ListRow icon="calendar" title={dates} subtitle={t('projects.schedule')} />
                </RowGroup>
                <SectionHeader title={t('projects.team')} />
                <RowGroup>
                    {members.map((member) => (
                        <ListRow
                            key={member.id}
                            leading={<Avatar user={member} size={36} />}
                            title={member.displayName}
                            trailing={
                                member.id === project.leadId && (
                                    <Chip icon="star" tone="blue" label={t('common.roles.lead')} />
                                )
                            }
                        />
                    ))}
                </RowGroup>
            </ScrollContent>
        </Screen>
    );
}
