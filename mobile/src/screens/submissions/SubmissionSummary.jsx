import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { SyncBanner } from '../../components/SyncState';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserLookup } from '../../hooks/useUsers';
import { ReviewOutcome } from '../approvals/ReviewOutcome';
import { ReviewStatusChip } from '../approvals/ReviewStatusChip';

export function SubmissionSummary({ submission }) {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const author = useUserLookup()(submission.userId);
    return (
        <Card lead>
            <View style={styles.statusRow}>
                <ReviewStatusChip record={submission} />
                <AppText variant="caption" secondary>
                    {t('templates.version', { version: submission.templateVersion })}
                </AppText>
            </View>
            <AppText variant="heading" role="heading">
                {submission.templateName}
            </AppText>
            <View style={styles.authorRow}>
                <Avatar user={author} size={40} />
                <View style={styles.author}>
                    <AppText variant="rowTitle">{author.displayName}</AppText>
                    <AppText variant="caption" secondary>
                        {formatDateTime(submission.submittedAt)}
                    </AppText>
                </View>
            </View>
            <ReviewOutcome record={submission} />
            <SyncBanner syncState={submission.syncState} />
        </Card>
    );
}

const styles = StyleSheet.create({
    statusRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    authorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    author: { flex: 1 },
});
