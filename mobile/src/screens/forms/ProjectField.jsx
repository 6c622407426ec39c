import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/form/FormField';
import { SelectBox } from '../../components/SelectBox';
import { ProjectSheet } from '../projects/ProjectSheet';

/** Holds the form's `projectId`. It is absent when `selectedProject` is the only choice. */
export function ProjectField({ control, projects, selectedProject }) {
    const { t } = useTranslation();
    const [isChoosing, setIsChoosing] = useState(false);
    const choices = projects.filter((project) => project.status !== 'completed' || project === selectedProject);
    if (selectedProject && choices.length === 1) {
        return null;
    }
    const label = t('projects.project');
    const required = choices.length > 0 ? t('forms.fill.required.project') : t('forms.start.noProject.message');
    return (
        <FormField control={control} name="projectId" label={label} messages={{ required }}>
            {({ value, onChange, hasError }) => (
                <>
                    <SelectBox
                        label={label}
                        icon="layers"
                        text={selectedProject?.name}
                        placeholder={t('projects.choose')}
                        hasError={hasError}
                        onPress={() => setIsChoosing(true)}
                    />
                    {isChoosing && (
                        <ProjectSheet
                            projects={choices}
                            selectedId={value}
                            onSelect={({ id }) => onChange(id)}
                            onClose={() => setIsChoosing(false)}
                        />
                    )}
                </>
            )}
        </FormField>
    );
}
