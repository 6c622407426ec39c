import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { RecordGate } from '../../components/RecordGate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useClearOpenFormOnLeave } from '../../hooks/useDraftForm';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { useFormDraft, useRemoveFormDraft } from '../../hooks/useFormDrafts';
import { useProjects } from '../../hooks/useProjects';
import { FillForm } from './FillForm';

/** Removes a draft that outlived its submission, since further input could not reach that submission. */
function AlreadySubmitted({ submissionId, template }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const removeFormDraft = useRemoveFormDraft();
    const handleError = useErrorHandler();

    useEffect(() => {
        removeFormDraft(submissionId).catch(handleError);
    }, [removeFormDraft, submissionId, handleError]);

    return (
        <Screen>
            <Header title={template.name} />
            <ScrollContent>
                <EmptyState
                    icon="check-circle"
                    title={t('forms.fill.alreadySubmitted.title')}
                    message={t('forms.fill.alreadySubmitted.message')}
                    action={{
                        icon: 'file-text',
                        label: t('forms.fill.alreadySubmitted.action'),
                        onPress: () => navigation.replace('Submission', { submissionId }),
                    }}
                />
            </ScrollContent>
        </Screen>
    );
}

/** Open it with `useFormNavigation`. */
export function FillFormScreen({ route }) {
    const { t } = useTranslation();
    const draftQuery = useFormDraft(route.params);
    const projectsQuery = useProjects();
    const title = t('forms.fillForm');
    useClearOpenFormOnLeave();

    if (draftQuery.data?.isSubmitted) {
        return <AlreadySubmitted {...draftQuery.data.metadata} />;
    }
    return (
        <RecordGate query={projectsQuery} title={title}>
            {(projects) => (
                <RecordGate query={draftQuery} title={title}>
                    {(draft) => <FillForm key={draft.name} draft={draft} projects={projects} />}
                </RecordGate>
            )}
        </RecordGate>
    );
}
