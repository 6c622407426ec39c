import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useApprovalCount, useApprovals } from '../../hooks/useApprovals';
import { SubmissionApprovalCard } from '../submissions/SubmissionApprovalCard';
import { RequestApprovalCard } from '../timeRequests/RequestApprovalCard';

const KINDS = ['all', 'time', 'forms'];

function renderApproval({ group, submission }) {
    return group ? <RequestApprovalCard group={group} /> : <SubmissionApprovalCard submission={submission} />;
}

function ApprovalList({ kind, emptyAction }) {
    const { t } = useTranslation();
    const query = useApprovals(kind);
    return (
        <RecordList
            query={query}
            getItemType={(approval) => approval.kind}
            renderItem={renderApproval}
            emptyState={
                <EmptyState
                    icon="check-circle"
                    title={t('approvals.empty.title')}
                    message={t(`approvals.empty.messages.${kind}`)}
                    action={emptyAction}
                />
            }
        />
    );
}

export function ApprovalsScreen() {
    const { t } = useTranslation();
    const [kind, setKind] = useState('all');
    const { data: count } = useApprovalCount();
    return (
        <Screen>
            <Header title={t('approvals.title')} subtitle={count > 0 && t('approvals.waiting', { count })}>
                <SegmentedTabs
                    tabs={KINDS.map((value) => ({ value, label: t(`approvals.kinds.${value}`) }))}
                    value={kind}
                    onChange={setKind}
                />
            </Header>
            <ApprovalList
                key={kind}
                kind={kind}
                emptyAction={count > 0 && { label: t('common.seeAll'), onPress: () => setKind('all') }}
            />
        </Screen>
    );
}
