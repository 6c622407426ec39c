import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useSyncState } from '../../hooks/useWorkspace';

export function SignOutSheet({ onClose }) {
    const { t } = useTranslation();
    const signOut = useAction(useRuntime().signOut);
    const unsentCount = useSyncState((state) => state.unsentChanges.length);
    return (
        <ConfirmSheet
            destructive
            title={t('auth.signOut.title')}
            message={t('auth.signOut.message')}
            confirmLabel={t('auth.signOut.confirm')}
            isBusy={signOut.isPending}
            onConfirm={signOut.run}
            onClose={onClose}
        >
            {unsentCount > 0 && (
                <Banner tone="amber" icon="clock" message={t('auth.signOut.unsent', { count: unsentCount })} />
            )}
        </ConfirmSheet>
    );
}
