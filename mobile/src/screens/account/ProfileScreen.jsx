import { canManageUsers } from '@chalkline/domain/permissions/users';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { UserFacts } from '../users/UserFacts';
import { UserSummaryCard } from '../users/UserSummaryCard';
import { LanguageRow } from './LanguageRow';

export function ProfileScreen({ navigation }) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const openEditUser = canManageUsers(user) ? () => navigation.navigate('EditUser', { userId: user.id }) : null;
    return (
        <Screen>
            <Header title={t('account.profile.title')} overlap={LEAD_CARD_OVERLAP} />
            <ScrollContent overlapsHeader>
                <UserSummaryCard user={user} />
                <RowGroup>
                    <ListRow
                        icon="edit-2"
                        title={t('account.name.title')}
                        onPress={() => navigation.navigate('EditName')}
                    />
                    <ListRow
                        icon="lock"
                        title={t('account.password.title')}
                        onPress={() => navigation.navigate('ChangePassword')}
                    />
                    <LanguageRow />
                </RowGroup>
                <SectionHeader
                    title={t('users.details')}
                    actionLabel={t('users.edit.action')}
                    onAction={openEditUser}
                />
                <UserFacts user={user} />
                {!openEditUser && (
                    <AppText variant="caption" secondary>
                        {t('account.profile.managedByOffice')}
                    </AppText>
                )}
            </ScrollContent>
        </Screen>
    );
}
