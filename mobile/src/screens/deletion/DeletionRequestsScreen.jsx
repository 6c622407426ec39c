import { DELETION_DELAY_DAYS } from '@chalkline/domain/deletion';
import { canManageUsers, isLastAdmin } from '@chalkline/domain/permissions/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { RecordGate } from '../../components/RecordGate';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useDeletionActions } from '../../hooks/useDeletion';
import { useUsers } from '../../hooks/useUsers';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { showSuccess } from '../../utils/feedback';
import { ConnectionNotice } from '../account/ConnectionNotice';
import { DeletionRequestCard } from './DeletionRequestCard';
import { TimesheetButton } from './TimesheetButton';

function EraseSheet({ user, onClose }) {
    const { t } = useTranslation();
    const { anonymizeUser } = useDeletionActions();
    const erase = useAction(async () => {
        await anonymizeUser(user.id);
        onClose();
        showSuccess(t('deletion.erase.done'));
    });
    return (
        <ConfirmSheet
            destructive
            title={t('deletion.erase.title')}
            message={t('deletion.erase.message', { name: user.displayName })}
            confirmLabel={t('deletion.erase.action')}
            isBusy={erase.isPending}
            onConfirm={erase.run}
            onClose={onClose}
        >
            <TimesheetButton userId={user.id} onOpen={onClose} />
        </ConfirmSheet>
    );
}

function RequestList({ usersQuery }) {
    const { t } = useTranslation();
    const [userToErase, setUserToErase] = useState(null);
    const requesters = usersQuery.data
        .filter((user) => user.deletionRequestedAt)
        .sort((first, second) => first.deletionRequestedAt.localeCompare(second.deletionRequestedAt));
    const notices = (
        <>
            <ConnectionNotice />
            <Banner tone="blue" icon="info" message={t('deletion.requests.note', { days: DELETION_DELAY_DAYS })} />
        </>
    );
    return (
        <Screen>
            <Header title={t('deletion.requests.title')} />
            <RecordList
                query={usersQuery}
                items={requesters}
                header={requesters.length > 0 ? notices : null}
                renderItem={(user) => (
                    <DeletionRequestCard
                        user={user}
                        isLastAdmin={isLastAdmin(user, usersQuery.data)}
                        onErase={() => setUserToErase(user)}
                    />
                )}
                emptyState={
                    <EmptyState
                        icon="shield"
                        title={t('deletion.requests.emptyTitle')}
                        message={t('deletion.requests.emptyMessage')}
                    />
                }
            />
            {userToErase && <EraseSheet user={userToErase} onClose={() => setUserToErase(null)} />}
        </Screen>
    );
}

export function DeletionRequestsScreen() {
    const { t } = useTranslation();
    const usersQuery = useUsers();
    const currentUser = useCurrentUser();
    return (
        <RecordGate query={usersQuery} title={t('deletion.requests.title')} isPermitted={canManageUsers(currentUser)}>
            {() => <RequestList usersQuery={usersQuery} />}
        </RecordGate>
    );
}
