import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OPEN_FORM_DRAFT_NAME } from '../hooks/useDraftForm';
import { useNotificationWrites } from '../hooks/useNotifications';
import { useServices } from '../hooks/useRuntime';
import { useSyncState, useWorkspace } from '../hooks/useWorkspace';
import { describeError } from '../i18n/errorText';
import { showError } from '../utils/feedback';
import { openRecord } from './recordLinks';

function AlertEffects({ navigation }) {
    const { push, crashReporter } = useServices();
    const { markTargetRead } = useNotificationWrites();
    const openChannelId = useSyncState((state) => state.openChannelId);
    const handleRecordOpened = useEffectEvent((id) => markTargetRead(id).catch(crashReporter.reportError));

    useEffect(
        () =>
            push.onNotification(({ target }) => {
                // The summary of a burst has no target.
                if (target) {
                    openRecord(navigation, target);
                    handleRecordOpened(target.id);
                } else {
                    navigation.navigate('Notifications');
                }
            }),
        [push, navigation],
    );

    useEffect(() => {
        if (openChannelId) {
            handleRecordOpened(openChannelId);
        }
    }, [openChannelId]);

    return null;
}

/** Navigates for what happens outside any screen: a restart during a form, a tapped alert and a refused write. */
export function NavigationEffects({ navigation }) {
    const { t } = useTranslation();
    const { crashReporter } = useServices();
    const { drafts, subscribeToRefusals } = useWorkspace();
    const [isFormRestored, setIsFormRestored] = useState(false);

    useEffect(() => {
        drafts
            .loadDraft(OPEN_FORM_DRAFT_NAME)
            .then((route) => route && navigation.navigate(route.name, route.params))
            .catch(crashReporter.reportError)
            .then(() => setIsFormRestored(true));
    }, [drafts, navigation, crashReporter]);

    useEffect(
        () =>
            subscribeToRefusals(({ error }) =>
                showError(t('sync.refusalNotice', { reason: describeError(t, error) }), () =>
                    navigation.navigate('Sync'),
                ),
            ),
        [subscribeToRefusals, navigation, t],
    );

    // The alert that launched the app opens above a restored form.
    return isFormRestored && <AlertEffects navigation={navigation} />;
}
