import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useAppointmentWrites } from '../../hooks/useAppointments';
import { showSuccess } from '../../utils/feedback';

export function AppointmentActions({ appointment }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { cancelAppointment } = useAppointmentWrites();
    const [isConfirming, setIsConfirming] = useState(false);
    const closeSheet = () => setIsConfirming(false);

    const cancellation = useAction(async () => {
        await cancelAppointment(appointment.id);
        showSuccess(t('appointments.cancel.done'));
        navigation.goBack();
    });

    return (
        <>
            <BottomBar>
                <Button
                    variant="danger"
                    label={t('appointments.cancel.action')}
                    onPress={() => setIsConfirming(true)}
                />
                <Button
                    icon="edit-2"
                    label={t('common.edit')}
                    onPress={() => navigation.navigate('EditAppointment', { appointmentId: appointment.id })}
                />
            </BottomBar>
            {/* The "Cancel" button of a ConfirmSheet would be ambiguous here. */}
            {isConfirming && (
                <Sheet title={t('appointments.cancel.title')} onClose={closeSheet}>
                    <AppText secondary>{t('appointments.cancel.message', { title: appointment.title })}</AppText>
                    <ButtonRow>
                        <Button variant="secondary" label={t('appointments.cancel.keep')} onPress={closeSheet} />
                        <Button
                            variant="danger"
                            label={t('appointments.cancel.confirm')}
                            isBusy={cancellation.isPending}
                            onPress={() => cancellation.run()}
                        />
                    </ButtonRow>
                </Sheet>
            )}
        </>
    );
}
