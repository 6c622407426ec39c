import { canManageProjects } from '@chalkline/domain/permissions/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncBanner } from '../../components/SyncState';
import { spacing } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { NextAppointment } from '../appointments/NextAppointment';
import { DefectProgress } from './DefectProgress';
import { ProjectSiteCard } from './ProjectSiteCard';
import { ProjectTeam } from './ProjectTeam';
import { useProjectDates } from './useProjectDates';

function ProjectDetails({ project }) {
    const { t } = useTranslation();
    const rows = [
        { icon: 'map-pin', title: project.address, subtitle: t('projects.fields.address') },
        { icon: 'briefcase', title: project.client, subtitle: t('projects.fields.client') },
        { icon: 'calendar', title: useProjectDates(project), subtitle: t('projects.schedule') },
        { icon: 'hash', title: project.number, subtitle: t('projects.fields.number') },
    ];
    return (
        <RowGroup>
            {/* The header cuts off a long name. */}
            <AppText variant="cardTitle" selectable style={styles.name}>
                {project.name}
            </AppText>
            {rows
                .filter(({ title }) => title !== '')
                .map((row) => (
                    <ListRow key={row.icon} {...row} />
                ))}
        </RowGroup>
    );
}

export function ProjectOverviewSection({ project, renderHeader }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const canEdit = canManageProjects(useCurrentUser());
    const openEditor = () => navigation.navigate('EditProject', { projectId: project.id });

    return (
        <Screen>
            {renderHeader(canEdit && <IconButton icon="edit-2" label={t('projects.edit')} onPress={openEditor} />)}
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
                <NextAppointment project={project} />
                <SectionHeader title={t('projects.site')} />
                <ProjectSiteCard project={project} onEdit={canEdit ? openEditor : null} />
                <SectionHeader title={t('projects.details')} />
                <ProjectDetails project={project} />
                <ProjectTeam project={project} />
            </ScrollContent>
        </Screen>
    );
}

const styles = StyleSheet.create({
    name: { paddingVertical: spacing.md },
});
