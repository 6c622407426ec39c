import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useCurrentProjects } from '../../hooks/useProjects';
import { ProjectSheet } from '../projects/ProjectSheet';

/** Starts a defect from outside a project. It asks for the project only when there is a choice. */
export function NewDefectButton() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const projects = useCurrentProjects();
    const [isChoosing, setIsChoosing] = useState(false);
    const openForm = (project) => navigation.navigate('NewDefect', { projectId: project.id });

    if (projects.length === 0) {
        return null;
    }
    return (
        <>
            <Button
                icon="camera"
                label={t('defectForm.new')}
                onPress={() => (projects.length === 1 ? openForm(projects[0]) : setIsChoosing(true))}
            />
            {isChoosing && (
                <ProjectSheet projects={projects} onSelect={openForm} onClose={() => setIsChoosing(false)} />
            )}
        </>
    );
}
