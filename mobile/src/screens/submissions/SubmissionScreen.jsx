import { canReview } from '@chalkline/domain/permissions/reviews';
import { isReviewed } from '@chalkline/domain/reviews';
import { listAnswers, listAttachments, markErasedAnswers } from '@chalkline/domain/submissions';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../components/BottomBar';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { RecordGate } from '../../components/RecordGate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useProject } from '../../hooks/useProjects';
import { useRecord } from '../../hooks/useRecords';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { ReviewActions } from '../approvals/ReviewActions';
import { CopySubmissionButton } from '../forms/CopySubmissionButton';
import { AnswerCard } from './AnswerCard';
import { ShareSubmissionButton } from './ShareSubmissionButton';
import { SubmissionSummary } from './SubmissionSummary';

// Only the server sets `updatedAt`.
function isOnServer(submission) {
    return Boolean(submission.updatedAt);
}

function SubmissionActions({ submission, project }) {
    const user = useCurrentUser();
    const isRefused = submission.syncState === 'failed' && !isOnServer(submission);

    if (submission.userId === user.id && (submission.status === 'rejected' || isRefused)) {
        return (
            <BottomBar>
                <CopySubmissionButton submission={submission} />
            </BottomBar>
        );
    }
    if (!isReviewed(submission) && canReview(user, project, submission)) {
        return (
            <BottomBar>
                <ReviewActions collection="submissions" ids={[submission.id]} />
            </BottomBar>
        );
    }
    return null;
}

function SubmissionDetail({ submission }) {
    const { t } = useTranslation();
    const { data: project } = useProject(submission.projectId);
    const { data: author } = useRecord('users', submission.userId);
    const answers = markErasedAnswers(listAnswers(submission), author);
    const attachments = listAttachments(submission).map((answer) => ({
        ...answer,
        label: t(`submissions.${answer.key}`),
    }));
    return (
        <Screen>
            <Header
                title={t('submissions.form')}
                subtitle={project?.name}
                overlap={LEAD_CARD_OVERLAP}
                actions={isOnServer(submission) && <ShareSubmissionButton submission={submission} />}
            />
            <ScrollContent overlapsHeader>
                <SubmissionSummary submission={submission} />
                <AnswerCard title={t('submissions.answers')} answers={answers} />
                {attachments.length > 0 && <AnswerCard title={t('submissions.attachments')} answers={attachments} />}
            </ScrollContent>
            <SubmissionActions submission={submission} project={project} />
        </Screen>
    );
}

export function SubmissionScreen({ route }) {
    const { t } = useTranslation();
    return (
        <RecordGate query={useRecord('submissions', route.params.submissionId)} title={t('submissions.form')}>
            {(submission) => <SubmissionDetail key={submission.id} submission={submission} />}
        </RecordGate>
    );
}
