import { StyleSheet } from 'react-native';
import { radii, shadows, spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { Button } from './Button';

/** The room that a list leaves at its end, so that the button covers no row. */
export const FLOATING_BUTTON_CLEARANCE = 72;

export function FloatingButton(props) {
    const bottom = useBottomInset() + spacing.lg;
    return <Button style={[styles.button, { bottom }]} {...props} />;
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        right: spacing.gutter,
        minHeight: 56,
        paddingHorizontal: spacing.xl,
        borderRadius: radii.pill,
        boxShadow: shadows.floating,
    },
});
