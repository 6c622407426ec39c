import { isReviewed } from '@chalkline/domain/reviews';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { RecordList } from '../../components/RecordList';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { useApprovalCount } from '../../hooks/useApprovals';
import { useMyRequestGroups } from '../../hooks/useTimeRequests';
import { RequestCard } from './RequestCard';

function ApprovalsRow({ count }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <RowGroup>
            <ListRow
                icon="check-square"
                tone="green"
                title={t('approvals.title')}
                subtitle={t('approvals.waiting', { count })}
                onPress={() => navigation.navigate('Approvals')}
            />
        </RowGroup>
    );
}

export function RequestsSection({ renderHeader }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useMyRequestGroups();
    const { data: approvalCount } = useApprovalCount();
    const firstPendingGroup = query.data?.find(({ requests }) => !isReviewed(requests[0]));
    const firstDecidedGroup = query.data?.find(({ requests }) => isReviewed(requests[0]));
    return (
        <Screen>
            {renderHeader()}
            <RecordList
                query={query}
                header={approvalCount > 0 ? <ApprovalsRow count={approvalCount} /> : null}
                renderItem={(group) => (
                    <View style={styles.item}>
                        {group === firstPendingGroup && <SectionHeader title={t('timeRequests.list.pending')} />}
                        {group === firstDecidedGroup && <SectionHeader title={t('timeRequests.list.decided')} />}
                        <RequestCard group={group} />
                    </View>
                )}
                emptyState={
                    <EmptyState
                        icon="edit-3"
                        title={t('timeRequests.list.emptyTitle')}
                        message={t('timeRequests.list.emptyMessage')}
                        action={{
                            icon: 'plus',
                            label: t('timeRequests.list.emptyAction'),
                            onPress: () => navigation.navigate('TimeRequest', {}),
                        }}
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    item: { gap: spacing.sm },
});
