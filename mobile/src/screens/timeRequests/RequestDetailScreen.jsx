import { canReview } from '@chalkline/domain/permissions/reviews';
import { canWithdrawTimeRequest } from '@chalkline/domain/permissions/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { RecordGate } from '../../components/RecordGate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SyncBanner } from '../../components/SyncState';
import { spacing } from '../../constants/theme';
import { useProject } from '../../hooks/useProjects';
import { useRequestGroup } from '../../hooks/useTimeRequests';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { ReviewActions } from '../approvals/ReviewActions';
import { ReviewOutcome } from '../approvals/ReviewOutcome';
import { ReviewStatusChip } from '../approvals/ReviewStatusChip';
import { OverlapWarning } from './OverlapWarning';
import { RequestFacts } from './RequestFacts';
import { RequestTimes } from './RequestTimes';
import { useRequestTexts } from './useRequestTexts';
import { WithdrawButton } from './WithdrawButton';

function RequestSummary({ group }) {
    const { t } = useTranslation();
    const { title, dateText } = useRequestTexts(group);
    const [request] = group.requests;
    return (
        <Card lead>
            <View style={styles.titleRow}>
                <AppText variant="heading" style={styles.title}>
                    {request.type === 'absence' ? title : dateText}
                </AppText>
                <ReviewStatusChip record={request} />
            </View>
            <RequestTimes group={group} />
            {group.overlappingEntry && <OverlapWarning entry={group.overlappingEntry} />}
            {Boolean(request.reason) && (
                <View>
                    <AppText variant="caption" secondary>
                        {t('timeRequests.detail.reason')}
                    </AppText>
                    <AppText selectable>{request.reason}</AppText>
                </View>
            )}
            <ReviewOutcome record={request} />
        </Card>
    );
}

function RequestAgainButton({ group }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { dates } = useRequestTexts(group);
    const [{ id, type, entryId, projectId, absenceType, proposedStart, proposedEnd, proposedBreaks }] = group.requests;
    const times = { proposedStart, proposedEnd, proposedBreaks, dates };
    const params = { rejectedRequestId: id, type, entryId, projectId, absenceType, ...times };
    return (
        <Button
            icon="edit-3"
            label={t('timeRequests.detail.requestAgain')}
            onPress={() => navigation.replace('TimeRequest', params)}
        />
    );
}

function RequestDetail({ group }) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const { requests } = group;
    const [request] = requests;
    const { data: project } = useProject(request.projectId);
    const isPending = request.status === 'pending';
    const canDecide = isPending && canReview(user, project, request);
    const canWithdraw = isPending && canWithdrawTimeRequest(user, request);
    const canRequestAgain = request.status === 'rejected' && request.userId === user.id;
    return (
        <Screen>
            <Header
                title={t('timeRequests.title')}
                subtitle={t(`timeRequests.types.${request.type}`)}
                overlap={LEAD_CARD_OVERLAP}
            />
            <ScrollContent overlapsHeader>
                <RequestSummary group={group} />
                <SyncBanner syncState={request.syncState} />
                <RequestFacts requests={requests} project={project} />
                {canWithdraw && canDecide && <WithdrawButton variant="text" requests={requests} />}
            </ScrollContent>
            {(canDecide || canWithdraw || canRequestAgain) && (
                <BottomBar>
                    {canDecide && (
                        <ReviewActions
                            collection="timeRequests"
                            ids={requests.map(({ id }) => id)}
                            isApprovable={!group.overlappingEntry}
                        />
                    )}
                    {canWithdraw && !canDecide && <WithdrawButton requests={requests} />}
                    {canRequestAgain && <RequestAgainButton group={group} />}
                </BottomBar>
            )}
        </Screen>
    );
}

export function RequestDetailScreen({ route }) {
    const { t } = useTranslation();
    const query = useRequestGroup(route.params.requestId);
    return (
        <RecordGate query={query} title={t('timeRequests.title')}>
            {(group) => <RequestDetail group={group} />}
        </RecordGate>
    );
}

const styles = StyleSheet.create({
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
});
