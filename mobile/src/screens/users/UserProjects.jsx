import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncCaption } from '../../components/SyncState';
import { useAction } from '../../hooks/useAction';
import { useCurrentProjects, useProjectWrites } from '../../hooks/useProjects';
import { showSuccess } from '../../utils/feedback';
import { ProjectSheet } from '../projects/ProjectSheet';

export function UserProjects({ user }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const projects = useCurrentProjects();
    const { addMember } = useProjectWrites();
    const [isChoosing, setIsChoosing] = useState(false);
    const joinedProjects = projects.filter((project) => project.memberIds.includes(user.id));
    const otherProjects = projects.filter((project) => !project.memberIds.includes(user.id));
    const canAdd = user.active && otherProjects.length > 0;

    const addToProject = useAction(async (project) => {
        await addMember(project, user.id);
        showSuccess(t('users.projects.added', { project: project.name }));
    });

    return (
        <>
            <SectionHeader
                title={t('common.tabs.Projects')}
                actionLabel={t('users.projects.add')}
                onAction={canAdd ? () => setIsChoosing(true) : undefined}
            />
            <RowGroup>
                {joinedProjects.length === 0 && (
                    <ListRow isPlaceholder icon="layers" title={t('users.projects.none')} />
                )}
                {joinedProjects.map((project) => (
                    <ListRow
                        key={project.id}
                        icon="layers"
                        title={project.name}
                        onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
                    >
                        <SyncCaption
                            syncState={project.syncState}
                            details={[project.number, project.leadId === user.id && t('common.roles.lead')]}
                        />
                    </ListRow>
                ))}
            </RowGroup>
            {isChoosing && (
                <ProjectSheet
                    projects={otherProjects}
                    onSelect={addToProject.run}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </>
    );
}
