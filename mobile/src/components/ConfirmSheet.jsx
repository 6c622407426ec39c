import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

export function ConfirmSheet({ title, message, confirmLabel, destructive, isBusy, onConfirm, onClose, children }) {
    const { t } = useTranslation();
    return (
        <Sheet title={title} onClose={onClose}>
            {Boolean(message) && <AppText secondary>{message}</AppText>}
            {children}
            <ButtonRow>
                <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
                <Button
                    variant={destructive ? 'danger' : 'primary'}
                    label={confirmLabel}
                    isBusy={isBusy}
                    onPress={() => onConfirm()}
                />
            </ButtonRow>
        </Sheet>
    );
}
