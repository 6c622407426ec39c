import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { RecordList } from '../../components/RecordList';
import { useSubmissions } from '../../hooks/useSubmissions';
import { SubmissionCard } from '../submissions/SubmissionCard';

const STATUSES = ['submitted', 'approved', 'rejected'];

function StatusFilter({ value, onChange }) {
    const { t } = useTranslation();
    return (
        <PillRow>
            <Pill label={t('forms.list.all')} isSelected={value === null} onPress={() => onChange(null)} />
            {STATUSES.map((status) => (
                <Pill
                    key={status}
                    label={t(`approvals.status.${status}`)}
                    isSelected={status === value}
                    onPress={() => onChange(status)}
                />
            ))}
        </PillRow>
    );
}

/** The submissions of `projectId`, or without it the user's own, newest first and with a status filter. */
export function SubmissionList({ projectId, header, emptyState, ...listProps }) {
    const { t } = useTranslation();
    const [status, setStatus] = useState(null);
    const query = useSubmissions({ projectId, statuses: status ? [status] : STATUSES });
    const showsFilter = status !== null || query.data?.length > 0;
    const noMatchState = (
        <EmptyState icon="filter" title={t('forms.list.noMatchTitle')} message={t('forms.list.noMatchMessage')} />
    );
    return (
        <RecordList
            query={query}
            header={
                <>
                    {header}
                    {showsFilter && <StatusFilter value={status} onChange={setStatus} />}
                </>
            }
            renderItem={(submission) => <SubmissionCard submission={submission} showsAuthor={Boolean(projectId)} />}
            emptyState={status ? noMatchState : emptyState}
            {...listProps}
        />
    );
}
