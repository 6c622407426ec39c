import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useUsers } from '../../hooks/useUsers';

export function AdminSection() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: users = [] } = useUsers();
    const requestCount = users.filter((user) => user.deletionRequestedAt).length;
    return (
        <>
            <SectionHeader title={t('account.more.office')} />
            <RowGroup>
                <ListRow
                    icon="users"
                    title={t('users.title')}
                    subtitle={t('account.more.usersHint')}
                    onPress={() => navigation.navigate('Users')}
                />
                <ListRow
                    icon="briefcase"
                    title={t('account.organization.title')}
                    subtitle={t('account.more.organizationHint')}
                    onPress={() => navigation.navigate('Organization')}
                />
                <ListRow
                    icon="user-x"
                    tone={requestCount > 0 ? 'amber' : 'blue'}
                    title={t('account.more.deletionRequests')}
                    subtitle={t('account.more.openRequests', { count: requestCount })}
                    onPress={() => navigation.navigate('DeletionRequests')}
                />
            </RowGroup>
        </>
    );
}
