import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, shadows, spacing } from '../constants/theme';
import { ButtonRow } from './ButtonRow';

export const BOTTOM_BAR_HEIGHT = 78;

/** Holds a screen's main buttons, above the keyboard when that is open. */
export function BottomBar({ children }) {
    const insets = useSafeAreaInsets();
    return (
        <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}
        >
            <ButtonRow>{children}</ButtonRow>
        </KeyboardStickyView>
    );
}

const styles = StyleSheet.create({
    bar: {
        paddingTop: spacing.md,
        paddingHorizontal: spacing.gutter,
        backgroundColor: colors.card,
        boxShadow: shadows.bar,
    },
});
