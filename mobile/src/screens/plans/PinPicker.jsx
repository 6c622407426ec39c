import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { Screen } from '../../components/Screen';
import { usePinnedDefects } from '../../hooks/usePlans';
import { PlacementHint } from './PlacementHint';
import { PlanCanvas } from './PlanCanvas';

/** Chooses the pin of the defect `defectId`. The other open pins show, so that nothing is recorded twice. */
export function PinPicker({ plans, initialPlanId, initialPin, defectId, onConfirm, onClose }) {
    const { t } = useTranslation();
    const [planId, setPlanId] = useState(initialPlanId);
    const [lastPin, setLastPin] = useState(initialPin);
    const plan = plans.find(({ id }) => id === planId) ?? plans[0];
    const pin = lastPin?.planId === plan.id ? lastPin : null;
    const { data: pinnedDefects } = usePinnedDefects(plan);
    const otherDefects = useMemo(
        () => pinnedDefects?.filter(({ id, status }) => id !== defectId && status !== 'closed') ?? [],
        [pinnedDefects, defectId],
    );
    const toolbar = (
        <>
            {plans.length > 1 && (
                <PillRow>
                    {plans.map(({ id, name }) => (
                        <Pill key={id} label={name} isSelected={id === plan.id} onPress={() => setPlanId(id)} />
                    ))}
                </PillRow>
            )}
            <PlacementHint hasPin={pin !== null} />
        </>
    );

    return (
        <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
            {/* On Android, a Modal is a window of its own, outside the app's gesture root. */}
            <GestureHandlerRootView>
                <Screen>
                    <Header
                        leading="close"
                        onLeadingPress={onClose}
                        title={t('plans.pin.title')}
                        subtitle={plan.name}
                    />
                    <PlanCanvas
                        plan={plan}
                        defects={otherDefects}
                        draftPin={pin}
                        initialFocus={pin}
                        toolbar={toolbar}
                        onPlacePin={setLastPin}
                    />
                    <BottomBar>
                        {initialPin && (
                            <Button variant="danger" label={t('plans.pin.remove')} onPress={() => onConfirm(null)} />
                        )}
                        <Button label={t('common.done')} disabled={!pin} onPress={() => onConfirm(pin)} />
                    </BottomBar>
                </Screen>
            </GestureHandlerRootView>
        </Modal>
    );
}
