import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { Touchable } from '../../components/Touchable';
import { GradientIcon } from './GradientIcon';

const HOLD_DELAY_MS = 200;
export const CANCEL_DISTANCE = 100;
export const LOCK_DISTANCE = 64;

/** A hold moves `dragOffset`, and ends in one of `onSlideLeft`, `onSlideUp`, `onRelease` and `onInterrupt`. */
export function RecordButton({ dragOffset, onTap, onHold, onSlideLeft, onSlideUp, onRelease, onInterrupt }) {
    const { t } = useTranslation();
    const isHeld = useSharedValue(false);

    function endHold(callback) {
        if (isHeld.get()) {
            isHeld.set(false);
            callback();
        }
    }

    const holdGesture = Gesture.Pan()
        .activateAfterLongPress(HOLD_DELAY_MS)
        .onStart(() => {
            isHeld.set(true);
            dragOffset.set({ x: 0, y: 0 });
            onHold();
        })
        .onUpdate(({ translationX, translationY }) => {
            dragOffset.set({ x: Math.min(translationX, 0), y: Math.min(translationY, 0) });
            if (translationY <= -LOCK_DISTANCE) {
                endHold(onSlideUp);
            } else if (translationX <= -CANCEL_DISTANCE) {
                endHold(onSlideLeft);
            }
        })
        .onEnd((_event, isCompleted) => endHold(isCompleted ? onRelease : onInterrupt))
        .runOnJS(true)
        .withTestId('record');

    return (
        <GestureDetector gesture={holdGesture}>
            <View collapsable={false}>
                <Touchable
                    aria-label={t('voice.record')}
                    accessibilityHint={t('voice.recordHint')}
                    delayLongPress={HOLD_DELAY_MS}
                    // With this handler, the end of a hold does not count as a press.
                    onLongPress={() => {}}
                    onPress={onTap}
                >
                    <GradientIcon icon="mic" />
                </Touchable>
            </View>
        </GestureDetector>
    );
}
