import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { usePosition } from '../../hooks/usePosition';
import { describeError } from '../../i18n/errorText';
import { showSuccess } from '../../utils/feedback';

const PERMISSION_ERROR_CODES = ['location_denied', 'location_approximate'];

export function MyPositionButton({ onPosition }) {
    const { t } = useTranslation();
    const { measurePosition } = usePosition();
    const [errorCode, setErrorCode] = useState(null);

    const locate = useAction(async () => {
        setErrorCode(null);
        const result = await measurePosition();
        if (result.errorCode) {
            setErrorCode(result.errorCode);
            return;
        }
        onPosition(result.position);
        if (result.position.accuracyM) {
            showSuccess(t('projects.form.accuracy', { accuracy: Math.ceil(result.position.accuracyM) }));
        }
    });

    return (
        <>
            <Button
                variant="secondary"
                icon="navigation"
                label={t('projects.form.useMyPosition')}
                isBusy={locate.isPending}
                onPress={() => locate.run()}
            />
            {errorCode && <Banner message={describeError(t, { code: errorCode })} />}
            {PERMISSION_ERROR_CODES.includes(errorCode) && (
                <Button
                    variant="text"
                    icon="settings"
                    label={t('common.openSettings')}
                    onPress={() => Linking.openSettings()}
                />
            )}
        </>
    );
}
