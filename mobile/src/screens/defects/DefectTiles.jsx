import { canLeadProjects } from '@chalkline/domain/permissions/roles';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatTile } from '../../components/StatTile';
import { useDefectsToCheckCount, useMyDefectCount } from '../../hooks/useDefects';
import { useCurrentUser, useSyncState } from '../../hooks/useWorkspace';
import { STATUS_STYLES } from './defectStyles';

function DefectTile({ query, routeName, ...tileProps }) {
    const navigation = useNavigation();
    // Before the first sync, 0 would claim that there is nothing to do.
    const hasSynced = useSyncState((state) => state.lastSyncAt !== null);
    return (
        <StatTile
            count={hasSynced ? query.data : undefined}
            onPress={() => navigation.navigate(routeName)}
            {...tileProps}
        />
    );
}

export function MyDefectsTile() {
    const { t } = useTranslation();
    const query = useMyDefectCount();
    return (
        <DefectTile
            query={query}
            routeName="MyDefects"
            label={t('defects.mine.title')}
            icon="alert-triangle"
            tone="orange"
        />
    );
}

export function DefectsToCheckTile() {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const query = useDefectsToCheckCount();
    return (
        canLeadProjects(user) && (
            <DefectTile
                query={query}
                routeName="DefectsToCheck"
                label={t('defects.toCheck.title')}
                {...STATUS_STYLES.ready_for_check}
            />
        )
    );
}
