import { countAnswers, listPhotoKeys, listSignatureKeys } from '@chalkline/domain/submissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/text';
import { ApprovalCard } from '../approvals/ApprovalCard';

function summarizeContent(t, submission) {
    const answerCount = countAnswers(submission);
    const photoCount = listPhotoKeys(submission).length;
    return joinDetails([
        answerCount > 0 && t('submissions.answerCount', { count: answerCount }),
        photoCount > 0 && t('submissions.photoCount', { count: photoCount }),
        listSignatureKeys(submission).length > 0 && t('submissions.signed'),
    ]);
}

export function SubmissionApprovalCard({ submission }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDateTime } = useFormatters();
    return (
        <ApprovalCard
            collection="submissions"
            records={[submission]}
            dateText={formatDateTime(submission.submittedAt)}
            chip={{ label: t('submissions.form'), icon: 'clipboard', tone: 'violet' }}
        >
            <View style={styles.link}>
                <Divider />
                <ListRow
                    icon="file-text"
                    tone="violet"
                    title={submission.templateName}
                    subtitle={summarizeContent(t, submission)}
                    onPress={() => navigation.navigate('Submission', { submissionId: submission.id })}
                />
            </View>
        </ApprovalCard>
    );
}

const styles = StyleSheet.create({
    link: { marginBottom: -spacing.sm },
});
