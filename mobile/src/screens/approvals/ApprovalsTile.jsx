import { canLeadProjects } from '@chalkline/domain/permissions/roles';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatTile } from '../../components/StatTile';
import { useApprovalCount } from '../../hooks/useApprovals';
import { useCurrentUser, useSyncState } from '../../hooks/useWorkspace';

export function ApprovalsTile() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const user = useCurrentUser();
    const { data: count } = useApprovalCount();
    const hasSynced = useSyncState((state) => state.lastSyncAt !== null);
    return (
        canLeadProjects(user) && (
            <StatTile
                icon="check-square"
                tone="green"
                label={t('approvals.title')}
                count={hasSynced ? count : undefined}
                onPress={() => navigation.navigate('Approvals')}
            />
        )
    );
}
