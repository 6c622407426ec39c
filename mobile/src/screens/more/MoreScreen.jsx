import { canManageUsers } from '@chalkline/domain/permissions/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { LanguageRow } from '../account/LanguageRow';
import { SyncNowRow, SyncStatusRow } from '../sync/SyncStatusRow';
import { UserSummaryCard } from '../users/UserSummaryCard';
import { AdminSection } from './AdminSection';
import { SignOutSheet } from './SignOutSheet';

export function MoreScreen({ navigation }) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const [isSigningOut, setIsSigningOut] = useState(false);
    const openProfile = () => navigation.navigate('Profile');

    return (
        <Screen>
            <Header leading="none" title={t('common.tabs.More')} overlap={LEAD_CARD_OVERLAP} />
            <ScrollContent overlapsHeader>
                <UserSummaryCard user={user} onPress={openProfile} />
                <RowGroup>
                    <SyncStatusRow />
                    <SyncNowRow />
                    <LanguageRow />
                </RowGroup>
                {canManageUsers(user) && <AdminSection />}
                <SectionHeader title={t('account.more.account')} />
                <RowGroup>
                    <ListRow icon="user" title={t('account.more.profile')} onPress={openProfile} />
                    <ListRow
                        icon="smartphone"
                        title={t('account.devices.title')}
                        onPress={() => navigation.navigate('Devices')}
                    />
                    <ListRow
                        icon="trash-2"
                        tone={user.deletionRequestedAt ? 'amber' : 'blue'}
                        title={
                            user.deletionRequestedAt
                                ? t('account.more.viewDeletion')
                                : t('account.more.requestDeletion')
                        }
                        onPress={() => navigation.navigate('DataDeletion')}
                    />
                    <ListRow
                        icon="log-out"
                        tone="red"
                        title={t('auth.signOut.action')}
                        onPress={() => setIsSigningOut(true)}
                    />
                </RowGroup>
            </ScrollContent>
            {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
        </Screen>
    );
}
