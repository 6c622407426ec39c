import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { IconText } from '../../components/IconText';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { CardListSkeleton } from '../../components/Skeleton';
import { tones } from '../../constants/theme';
import { useAccountWrites, useDevices } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { showSuccess } from '../../utils/feedback';
import { SignOutSheet } from '../more/SignOutSheet';

function getDeviceName(t, device) {
    return device.deviceName || t('account.devices.unnamed');
}

function DeviceRow({ device, onSignOut }) {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const name = getDeviceName(t, device);
    const signOutButton = (
        <IconButton
            icon="log-out"
            label={t('account.devices.signOut', { name })}
            color={tones.red.text}
            fill={tones.red.fill}
            onPress={onSignOut}
        />
    );
    return (
        <ListRow
            icon="smartphone"
            title={name}
            subtitle={t('account.devices.signedIn', { time: formatDateTime(device.createdAt) })}
            trailing={signOutButton}
        >
            {device.isCurrent ? (
                <IconText icon="check-circle" variant="chip" color={tones.green.text}>
                    {t('account.devices.current')}
                </IconText>
            ) : (
                <AppText variant="caption" secondary>
                    {t('account.devices.lastActive', { time: formatDateTime(device.lastActiveAt) })}
                </AppText>
            )}
        </ListRow>
    );
}

function RemoteSignOutSheet({ device, onClose }) {
    const { t } = useTranslation();
    const { signOutDevice } = useAccountWrites();
    const signOut = useAction(async () => {
        await signOutDevice(device.id);
        showSuccess(t('account.devices.signedOut'));
        onClose();
    });
    return (
        <ConfirmSheet
            destructive
            title={t('account.devices.confirmTitle', { name: getDeviceName(t, device) })}
            message={t('account.devices.confirmMessage')}
            confirmLabel={t('auth.signOut.confirm')}
            isBusy={signOut.isPending}
            onConfirm={signOut.run}
            onClose={onClose}
        />
    );
}

export function DevicesScreen() {
    const { t } = useTranslation();
    const query = useDevices();
    const [selectedDevice, setSelectedDevice] = useState(null);
    const closeSheet = () => setSelectedDevice(null);

    return (
        <Screen>
            <Header title={t('account.devices.title')} />
            <ScrollContent onRefresh={query.refetch}>
                {query.isPending && <CardListSkeleton count={2} />}
                {query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
                {query.isSuccess && (
                    <>
                        <RowGroup>
                            {query.data.map((device) => (
                                <DeviceRow
                                    key={device.id}
                                    device={device}
                                    onSignOut={() => setSelectedDevice(device)}
                                />
                            ))}
                        </RowGroup>
                        <AppText variant="caption" secondary>
                            {t('account.devices.hint')}
                        </AppText>
                    </>
                )}
            </ScrollContent>
            {selectedDevice?.isCurrent && <SignOutSheet onClose={closeSheet} />}
            {selectedDevice?.isCurrent === false && <RemoteSignOutSheet device={selectedDevice} onClose={closeSheet} />}
        </Screen>
    );
}
