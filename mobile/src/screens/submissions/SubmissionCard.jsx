import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SyncCaption } from '../../components/SyncState';
import { radii, spacing, tones } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useProject } from '../../hooks/useProjects';
import { useUserLookup } from '../../hooks/useUsers';
import { ReviewStatusChip } from '../approvals/ReviewStatusChip';

/** Names the project, or with `showsAuthor` the author. */
export function SubmissionCard({ submission, showsAuthor }) {
    const navigation = useNavigation();
    const { formatDateTime } = useFormatters();
    const author = useUserLookup()(submission.userId);
    const { data: project } = useProject(submission.projectId);
    const details = [formatDateTime(submission.submittedAt), showsAuthor ? author.displayName : project?.name];
    return (
        <Card style={styles.card} onPress={() => navigation.navigate('Submission', { submissionId: submission.id })}>
            <View style={styles.row}>
                <IconTile icon="file-text" tone="violet" />
                <View style={styles.content}>
                    <AppText variant="cardTitle" numberOfLines={2}>
                        {submission.templateName}
                    </AppText>
                    <SyncCaption syncState={submission.syncState} details={details} />
                    <View style={styles.status}>
                        <ReviewStatusChip record={submission} />
                    </View>
                </View>
                <Icon name="chevron-right" />
            </View>
            {submission.status === 'rejected' && (
                <View style={styles.comment}>
                    <AppText variant="caption" numberOfLines={2}>
                        {submission.reviewComment}
                    </AppText>
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    content: { flex: 1 },
    status: { flexDirection: 'row', marginTop: spacing.xs },
    comment: {
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.input,
        backgroundColor: tones.red.fill,
    },
});
