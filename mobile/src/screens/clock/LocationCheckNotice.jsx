import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Linking } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useClockState } from '../../hooks/useClock';
import { useProject } from '../../hooks/useProjects';
import { useRefusalText } from '../sync/useRefusalText';

const SETTINGS_CODES = ['location_denied', 'location_approximate'];
const RETRY_CODES = ['location_disabled', 'location_timeout'];

function RefusalNotice({ refusal: { error, projectId }, onRetry }) {
    const { t } = useTranslation();
    const { data: project } = useProject(projectId);
    const message = useRefusalText(error);

    useEffect(() => {
        notificationAsync(NotificationFeedbackType.Error);
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    return (
        <>
            <Banner message={message} />
            {SETTINGS_CODES.includes(error.code) && (
                <Button
                    variant="secondary"
                    icon="settings"
                    label={t('common.openSettings')}
                    onPress={() => Linking.openSettings()}
                />
            )}
            {RETRY_CODES.includes(error.code) && project && (
                <Button
                    variant="secondary"
                    icon="refresh-cw"
                    label={t('common.retry')}
                    onPress={() => onRetry(project)}
                />
            )}
        </>
    );
}

/** The running location check, or its refusal. `onRetry` receives the refused project. */
export function LocationCheckNotice({ onRetry }) {
    const { t } = useTranslation();
    const isLocating = useClockState((state) => state.isLocating);
    const refusal = useClockState((state) => state.refusal);
    if (isLocating) {
        return <Banner tone="blue" icon="crosshair" message={t('clock.locating')} />;
    }
    return refusal && <RefusalNotice refusal={refusal} onRetry={onRetry} />;
}
