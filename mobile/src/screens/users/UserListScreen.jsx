import { canManageUsers } from '@chalkline/domain/permissions/users';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/FloatingButton';
import { Header } from '../../components/Header';
import { NoResults } from '../../components/NoResults';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { RecordGate } from '../../components/RecordGate';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useUsers } from '../../hooks/useUsers';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { ConnectionNotice } from '../account/ConnectionNotice';
import { UserCard } from './UserCard';
import { filterUsers, USER_FILTERS } from './userFilters';

const DEFAULT_FILTER = { filterName: 'all', searchText: '' };

function UserList({ query }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const users = query.data;
    const [filter, setFilter] = useState(DEFAULT_FILTER);
    // Searching thousands of users must not delay the typed text.
    const deferredFilter = useDeferredValue(filter);
    const matches = useMemo(() => filterUsers(users, deferredFilter), [users, deferredFilter]);
    const hasOtherUsers = users.length > 1;

    const listHeader = (
        <>
            <ConnectionNotice />
            <PillRow>
                {Object.keys(USER_FILTERS).map((filterName) => (
                    <Pill
                        key={filterName}
                        label={t(`users.filters.${filterName}`)}
                        isSelected={filterName === filter.filterName}
                        onPress={() => setFilter({ ...filter, filterName })}
                    />
                ))}
            </PillRow>
        </>
    );

    return (
        <Screen>
            <Header
                title={t('users.title')}
                subtitle={t('users.activeCount', { count: users.filter((user) => user.active).length })}
                actions={
                    <Button
                        compact
                        variant="white"
                        icon="upload"
                        label={t('users.import')}
                        onPress={() => navigation.navigate('UserImport')}
                    />
                }
            >
                {hasOtherUsers && (
                    <SearchField
                        placeholder={t('users.search')}
                        value={filter.searchText}
                        onChangeText={(searchText) => setFilter({ ...filter, searchText })}
                    />
                )}
            </Header>
            <RecordList
                query={query}
                items={matches}
                header={hasOtherUsers ? listHeader : null}
                bottomClearance={FLOATING_BUTTON_CLEARANCE}
                renderItem={(user) => <UserCard user={user} />}
                emptyState={<NoResults onReset={() => setFilter(DEFAULT_FILTER)} />}
                ListFooterComponent={
                    hasOtherUsers ? null : (
                        <EmptyState icon="users" title={t('users.empty.title')} message={t('users.empty.message')} />
                    )
                }
            />
            {matches.length > 0 && (
                <FloatingButton
                    icon="user-plus"
                    label={t('users.new.title')}
                    onPress={() => navigation.navigate('NewUser')}
                />
            )}
        </Screen>
    );
}

export function UserListScreen() {
    const { t } = useTranslation();
    const query = useUsers();
    return (
        <RecordGate query={query} title={t('users.title')} isPermitted={canManageUsers(useCurrentUser())}>
            {() => <UserList query={query} />}
        </RecordGate>
    );
}
