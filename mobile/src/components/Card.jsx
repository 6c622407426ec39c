import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../constants/theme';
import { Touchable } from './Touchable';

/** `lead` marks the first card of a screen, which overlaps the header. */
export function Card({ lead, style, ...props }) {
    const Container = props.onPress ? Touchable : View;
    return <Container style={[styles.card, lead && styles.lead, style]} {...props} />;
}

const styles = StyleSheet.create({
    card: {
        gap: spacing.md,
        padding: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.card,
        boxShadow: shadows.card,
    },
    lead: { borderRadius: radii.leadCard },
});
