import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The base of every control: it has a role, and shows that it is pressed. */
export function Touchable({ role = 'button', style, ...props }) {
    const isMotionReduced = useReducedMotion();
    return (
        <Pressable
            role={role}
            style={({ pressed }) => [style, pressed && styles.dimmed, pressed && !isMotionReduced && styles.scaled]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    dimmed: { opacity: 0.85 },
    scaled: { transform: [{ scale: 0.97 }] },
});
