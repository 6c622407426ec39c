import { PROJECT_STATUSES } from '@chalkline/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { DraftNotice } from '../../components/form/DraftNotice';
import { FormContent } from '../../components/form/FormContent';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useProjects } from '../../hooks/useProjects';
import { showSuccess } from '../../utils/feedback';
import { CoverPhotoField } from './CoverPhotoField';
import { projectFormSchema, toFormValues } from './projectFormValues';
import { ProjectSiteFields } from './ProjectSiteFields';
import { ProjectTeamFields } from './ProjectTeamFields';

function isNumberTaken(projects, { id, number }) {
    return number !== '' && projects.some((project) => project.number === number && project.id !== id);
}

/** `onSave(values, baseValues)` queues the write. */
export function ProjectForm({ title, draft, project, onSave }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: projects = [] } = useProjects();
    const form = useDraftForm({ draft, schema: projectFormSchema, initialValues: toFormValues(project) });
    const getFieldProps = (name) => ({ control: form.control, name, label: t(`projects.fields.${name}`) });

    const save = useAction(
        form.handleSubmit(async (values) => {
            if (isNumberTaken(projects, values)) {
                form.setError('number', { message: 'duplicate' }, { shouldFocus: true });
                return;
            }
            await onSave(values, form.baseValues);
            await form.removeDraft();
            showSuccess(t('projects.form.saved'));
            navigation.goBack();
        }),
    );

    return (
        <Screen>
            <Header leading="close" title={title} subtitle={project.name} />
            <FormContent>
                {form.isRestored && <DraftNotice onDiscard={() => form.resetDraft(toFormValues(project))} />}
                <Card>
                    <TextField {...getFieldProps('name')} />
                    <TextField
                        {...getFieldProps('number')}
                        hint={t('projects.form.numberHint')}
                        autoCapitalize="characters"
                        autoCorrect={false}
                    />
                    <TextField {...getFieldProps('client')} autoCapitalize="words" />
                    <ChoiceField
                        {...getFieldProps('status')}
                        options={PROJECT_STATUSES.map((value) => ({ value, label: t(`projects.status.${value}`) }))}
                    />
                    <CoverPhotoField control={form.control} />
                </Card>
                <SectionHeader title={t('projects.team')} />
                <Card>
                    <ProjectTeamFields control={form.control} baseValues={form.baseValues} />
                </Card>
                <SectionHeader title={t('projects.schedule')} />
                <Card>
                    <DateField {...getFieldProps('startDate')} />
                    <DateField {...getFieldProps('endDate')} optional />
                </Card>
                <SectionHeader title={t('projects.site')} />
                <Card>
                    <ProjectSiteFields form={form} getFieldProps={getFieldProps} />
                </Card>
            </FormContent>
            <BottomBar>
                <Button icon="check" label={t('common.save')} isBusy={save.isPending} onPress={() => save.run()} />
            </BottomBar>
            <LeaveGuard form={form} />
        </Screen>
    );
}
