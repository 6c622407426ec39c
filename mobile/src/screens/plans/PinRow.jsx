import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useProjectPlans } from '../../hooks/usePlans';
import { PinPicker } from './PinPicker';

/** Sets, moves or clears the `pin` of the Defect form. Without a pin, the picker opens on `defaultPlanId`. */
export function PinRow({ control, project, defaultPlanId }) {
    const { t } = useTranslation();
    const { value: pin, onChange } = useController({ control, name: 'pin' }).field;
    const defectId = useWatch({ control, name: 'id' });
    const { data: plans } = useProjectPlans(project.id);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const pinnedPlan = plans?.find(({ id }) => id === pin?.planId);

    function openPicker() {
        Keyboard.dismiss();
        setIsPickerOpen(true);
    }

    function savePin(newPin) {
        onChange(newPin);
        setIsPickerOpen(false);
    }

    // A draft can outlive the plan of its pin.
    if (plans && pin && !pinnedPlan) {
        return (
            <ListRow
                icon="alert-circle"
                tone="red"
                title={t('plans.pin.remove')}
                subtitle={t('errors.fields.unknown_plan')}
                onPress={() => savePin(null)}
            />
        );
    }
    if (!plans?.length) {
        return <ListRow icon="map" isPlaceholder title={t('plans.pin.title')} />;
    }
    return (
        <>
            <ListRow
                icon="map"
                isPlaceholder={!pinnedPlan}
                title={pinnedPlan?.name ?? t('plans.pin.set')}
                subtitle={pinnedPlan && t('plans.pin.isSet')}
                onPress={openPicker}
            />
            {isPickerOpen && (
                <PinPicker
                    plans={plans}
                    initialPlanId={pin?.planId ?? defaultPlanId}
                    initialPin={pin}
                    defectId={defectId}
                    onConfirm={savePin}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
}
