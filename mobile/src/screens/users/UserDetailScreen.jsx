import { canManageUsers } from '@chalkline/domain/permissions/users';
import { isAnonymized } from '@chalkline/domain/users';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { RecordGate } from '../../components/RecordGate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import { useUserWrites } from '../../hooks/useUserWrites';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { localizeUser } from '../../i18n/userName';
import { ConnectionNotice } from '../account/ConnectionNotice';
import { SignInCodeSheet } from './SignInCodeSheet';
import { UserAccessSection } from './UserAccessSection';
import { UserFacts } from './UserFacts';
import { UserProjects } from './UserProjects';
import { UserSummaryCard } from './UserSummaryCard';

function UserSections({ user }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (isAnonymized(user)) {
        return (
            <EmptyState icon="user-x" title={t('users.anonymizedTitle')} message={t('errors.codes.user_anonymized')} />
        );
    }
    return (
        <>
            <ConnectionNotice />
            <SectionHeader
                title={t('users.details')}
                actionLabel={t('users.edit.action')}
                onAction={() => navigation.navigate('EditUser', { userId: user.id })}
            />
            <UserFacts user={user} />
            <SectionHeader title={t('users.access')} />
            <UserAccessSection user={user} />
            <UserProjects user={user} />
        </>
    );
}

function NewCodeBar({ user }) {
    const { t } = useTranslation();
    const { renewSignInCode } = useUserWrites();
    const [signInCode, setSignInCode] = useState(null);
    const renewCode = useAction(async () => setSignInCode(await renewSignInCode(user.id)));
    return (
        <>
            <BottomBar>
                <Button
                    icon="key"
                    label={t('users.code.action')}
                    isBusy={renewCode.isPending}
                    onPress={renewCode.run}
                />
            </BottomBar>
            {signInCode && <SignInCodeSheet user={user} signInCode={signInCode} onClose={() => setSignInCode(null)} />}
        </>
    );
}

export function UserDetailScreen({ route }) {
    const { t } = useTranslation();
    const query = useRecord('users', route.params.userId);
    const title = t('users.detailTitle');
    return (
        <RecordGate query={query} title={title} isPermitted={canManageUsers(useCurrentUser())}>
            {(user) => (
                <Screen key={user.id}>
                    <Header title={title} overlap={LEAD_CARD_OVERLAP} />
                    <ScrollContent overlapsHeader>
                        <UserSummaryCard user={localizeUser(t, user)} />
                        <UserSections user={user} />
                    </ScrollContent>
                    {user.active && <NewCodeBar user={user} />}
                </Screen>
            )}
        </RecordGate>
    );
}
