import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';

/** Asks before the screen closes, because the server keeps only the hashes of the codes. */
export function CodesLeaveGuard({ isActive }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

    function leaveScreen() {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
    }

    return (
        blockedAction && (
            <ConfirmSheet
                destructive
                title={t('userImport.leave.title')}
                message={t('userImport.leave.message')}
                confirmLabel={t('userImport.leave.confirm')}
                onConfirm={leaveScreen}
                onClose={() => setBlockedAction(null)}
            />
        )
    );
}
