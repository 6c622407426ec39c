import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Touchable } from '../../components/Touchable';
import { TOUCH_TARGET } from '../../constants/theme';

/**
 * Keeps the bottom left corner of a child of `size` points at `position`, and undoes the plan's shared `scale`.
 * It moves by a transform, because a layout position is rounded to pixels and the zoom would magnify that error.
 */
export function Marker({ position, planSize, scale, size, label, onPress, children }) {
    const left = position.x * planSize.width - TOUCH_TARGET / 2;
    const top = position.y * planSize.height - TOUCH_TARGET / 2;
    const animatedStyle = useAnimatedStyle(() => {
        const offset = size / 2 / scale.get();
        return { transform: [{ translateX: left + offset }, { translateY: top - offset }, { scale: 1 / scale.get() }] };
    });

    return (
        <Animated.View style={[styles.marker, animatedStyle]}>
            {onPress ? (
                <Touchable aria-label={label} onPress={onPress} style={styles.content}>
                    {children}
                </Touchable>
            ) : (
                <View accessible role="img" aria-label={label} style={styles.content}>
                    {children}
                </View>
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    marker: { position: 'absolute', top: 0, left: 0, width: TOUCH_TARGET, height: TOUCH_TARGET },
    content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
