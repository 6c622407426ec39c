import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { DraftCards } from './DraftCards';
import { FillFormButton } from './FillFormButton';
import { SubmissionList } from './SubmissionList';

export function ProjectFormsSection({ project, renderHeader }) {
    const { t } = useTranslation();
    return (
        <Screen>
            {renderHeader()}
            <SubmissionList
                projectId={project.id}
                header={<DraftCards projectId={project.id} />}
                emptyState={
                    <EmptyState
                        icon="clipboard"
                        title={t('forms.list.emptyTitle')}
                        message={t('forms.list.projectEmptyMessage')}
                    />
                }
                bottomClearance={FLOATING_BUTTON_CLEARANCE}
            />
            <FillFormButton projectId={project.id} />
        </Screen>
    );
}
