import { canManageUsers } from '@chalkline/domain/permissions/users';
import { isAnonymized } from '@chalkline/domain/users';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { RecordGate } from '../../components/RecordGate';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useAction } from '../../hooks/useAction';
import { useCurrentProjects } from '../../hooks/useProjects';
import { useRecord } from '../../hooks/useRecords';
import { useUserWrites } from '../../hooks/useUserWrites';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { joinDetails } from '../../utils/text';
import { ConnectionNotice } from '../account/ConnectionNotice';
import { SignInCodeSheet } from './SignInCodeSheet';
import { UserAccessSection } from './UserAccessSection';
import { UserFacts } from './UserFacts';
import { UserSummaryCard } from './UserSummaryCard';

function UserProjects({ user }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const projects = useCurrentProjects().filter((project) => project.memberIds.includes(user.id));
    if (projects.length === 0) {
        return <AppText secondary>{t('users.noProjects')}</AppText>;
    }
    return (
        <RowGroup>
            {projects.map((project) => (
                <ListRow
                    key={project.id}
                    icon="layers"
                    title={project.name}
                    subtitle={joinDetails([project.number, project.leadId === user.id && t('common.roles.lead')])}
                    onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
                />
            ))}
        </RowGroup>
    );
}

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
            <SectionHeader title={t('common.tabs.Projects')} />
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
                        <UserSummaryCard user={user} />
                        <UserSections user={user} />
                    </ScrollContent>
                    {user.active && <NewCodeBar user={user} />}
                </Screen>
            )}
        </RecordGate>
    );
}
