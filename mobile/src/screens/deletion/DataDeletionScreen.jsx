import { DELETION_DELAY_DAYS } from '@chalkline/domain/deletion';
import { isLastAdmin } from '@chalkline/domain/permissions/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SummaryCard } from '../../components/SummaryCard';
import { useAction } from '../../hooks/useAction';
import { useDeletionActions, useDeletionDates } from '../../hooks/useDeletion';
import { useUsers } from '../../hooks/useUsers';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { showSuccess } from '../../utils/feedback';
import { ConnectionNotice } from '../account/ConnectionNotice';
import { DeletionScope } from './DeletionScope';

function LastAdminBanner({ user }) {
    const { t } = useTranslation();
    const { data: users } = useUsers();
    return users && isLastAdmin(user, users) && <Banner tone="amber" message={t('deletion.lastAdmin')} />;
}

function Explanation({ user }) {
    const { t } = useTranslation();
    return (
        <SummaryCard
            icon="shield"
            title={t('deletion.explanation.title')}
            message={t('deletion.explanation.message', { days: DELETION_DELAY_DAYS })}
        >
            <LastAdminBanner user={user} />
        </SummaryCard>
    );
}

function RequestStatus({ user }) {
    const { t } = useTranslation();
    const dates = useDeletionDates(user);
    return (
        <SummaryCard
            icon="clock"
            tone="amber"
            title={t('deletion.status.title')}
            message={t('deletion.status.message', dates)}
        >
            <LastAdminBanner user={user} />
        </SummaryCard>
    );
}

export function DataDeletionScreen() {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const { requestDeletion, withdrawRequest } = useDeletionActions();
    const [isConfirming, setIsConfirming] = useState(false);

    const request = useAction(async () => {
        await requestDeletion();
        setIsConfirming(false);
        showSuccess(t('deletion.sent'));
    });
    const withdraw = useAction(async () => {
        await withdrawRequest();
        showSuccess(t('deletion.withdrawn'));
    });

    return (
        <Screen>
            <Header title={t('deletion.title')} overlap={LEAD_CARD_OVERLAP} />
            <ScrollContent overlapsHeader>
                {user.deletionRequestedAt ? <RequestStatus user={user} /> : <Explanation user={user} />}
                <ConnectionNotice />
                <DeletionScope scope="erased" />
                <DeletionScope scope="kept" />
            </ScrollContent>
            <BottomBar>
                {user.deletionRequestedAt ? (
                    <Button
                        icon="rotate-ccw"
                        label={t('deletion.withdraw')}
                        isBusy={withdraw.isPending}
                        onPress={() => withdraw.run()}
                    />
                ) : (
                    <Button
                        variant="danger"
                        icon="trash-2"
                        label={t('deletion.request')}
                        onPress={() => setIsConfirming(true)}
                    />
                )}
            </BottomBar>
            {isConfirming && (
                <ConfirmSheet
                    destructive
                    title={t('deletion.confirm.title')}
                    message={t('deletion.confirm.message', { days: DELETION_DELAY_DAYS })}
                    confirmLabel={t('deletion.confirm.action')}
                    isBusy={request.isPending}
                    onConfirm={request.run}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </Screen>
    );
}
