import { resampleLevels } from '@chalkline/domain/chat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TOUCH_TARGET } from '../../constants/theme';
import { formatClipTime } from './clipTime';
import { Waveform } from './Waveform';

const BAR_PITCH = 5.5;
const INITIAL_WIDTH = 120;
const DRAG_THRESHOLD = 8;
const ACCESSIBLE_STEP_S = 5;

/** The waveform of `clip`. A tap or a horizontal drag calls `onSeek(positionS)`. */
export function SeekBar({ clip: { levels, durationS }, positionS, color, onSeek }) {
    const { t } = useTranslation();
    const [width, setWidth] = useState(INITIAL_WIDTH);
    const [dragFraction, setDragFraction] = useState(null);
    const bars = resampleLevels(levels, Math.floor(width / BAR_PITCH));
    const peakLevel = Math.max(1, ...bars);

    function seekToTouch({ x }, isCompleted) {
        if (isCompleted) {
            onSeek((x / width) * durationS);
        }
    }

    const tapGesture = Gesture.Tap().onEnd(seekToTouch).runOnJS(true);
    const dragGesture = Gesture.Pan()
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onUpdate(({ x }) => setDragFraction(x / width))
        .onEnd(seekToTouch)
        .onFinalize(() => setDragFraction(null))
        .runOnJS(true);

    return (
        <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
            <View
                accessible
                role="slider"
                aria-label={t('voice.position')}
                aria-valuetext={t('voice.positionValue', {
                    position: formatClipTime(positionS),
                    duration: formatClipTime(durationS),
                })}
                accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
                onAccessibilityAction={({ nativeEvent }) =>
                    onSeek(positionS + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBLE_STEP_S)
                }
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                collapsable={false}
                style={styles.track}
            >
                <Waveform
                    levels={bars.map((level) => (100 * level) / peakLevel)}
                    color={color}
                    progress={dragFraction ?? positionS / Math.max(durationS, 1)}
                />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    track: { flex: 1, height: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
});
