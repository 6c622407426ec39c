import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { OPEN_FORM_DRAFT_NAME } from '../hooks/useDraftForm';
import { useServices } from '../hooks/useRuntime';
import { useWorkspace } from '../hooks/useWorkspace';
import { describeError } from '../i18n/errorText';
import { showError } from '../utils/feedback';
import { openRecord } from './recordLinks';

/** Navigates for what happens outside any screen: a restart during a form, a tapped alert and a refused write. */
export function NavigationEffects({ navigation }) {
    const { t } = useTranslation();
    const { push, crashReporter } = useServices();
    const { drafts, subscribeToRefusals } = useWorkspace();

    useEffect(() => {
        drafts
            .loadDraft(OPEN_FORM_DRAFT_NAME)
            .then((route) => route && navigation.navigate(route.name, route.params))
            .catch(crashReporter.reportError);
    }, [drafts, navigation, crashReporter]);

    useEffect(() => push.onNotification(({ target }) => target && openRecord(navigation, target)), [push, navigation]);

    useEffect(
        () =>
            subscribeToRefusals(({ error }) =>
                showError(t('sync.refusalNotice', { reason: describeError(t, error) }), () =>
                    navigation.navigate('Sync'),
                ),
            ),
        [subscribeToRefusals, navigation, t],
    );

    return null;
}
