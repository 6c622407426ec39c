import { canManageProjects } from '@chalkline/domain/permissions/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { useSyncNow } from '../sync/useSyncNow';

/** An EmptyState for a screen that needs a project. An admin can create one, and anyone else can check again. */
export function NoProjectState({ message, ...stateProps }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const canCreate = canManageProjects(useCurrentUser());
    const syncNow = useSyncNow();
    const createAction = {
        label: t('projects.empty.create'),
        icon: 'plus',
        onPress: () => navigation.navigate('NewProject'),
    };
    const syncAction = {
        label: t('projects.empty.checkAgain'),
        icon: 'refresh-cw',
        isBusy: syncNow.isPending,
        onPress: () => syncNow.run(),
    };
    return (
        <EmptyState
            title={t('projects.empty.title')}
            message={canCreate ? t('projects.empty.adminMessage') : message}
            action={canCreate ? createAction : syncAction}
            {...stateProps}
        />
    );
}
