import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration } from './Illustration';

const COMPACT_MAX_WINDOW_HEIGHT = 700;

/** `action` holds the Button props of the next step. */
export function EmptyState({ icon, title, message, action }) {
    const isCompact = useWindowDimensions().height <= COMPACT_MAX_WINDOW_HEIGHT;
    return (
        <View style={[styles.container, isCompact && styles.compact]}>
            <Illustration icon={icon} />
            <View style={styles.text}>
                <AppText variant="heading" role="heading" centered>
                    {title}
                </AppText>
                <AppText secondary centered>
                    {message}
                </AppText>
            </View>
            {action && <Button variant="secondary" style={styles.button} {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: 'center', gap: spacing.xl, paddingHorizontal: spacing.xl, paddingVertical: 40 },
    compact: { gap: spacing.sm, paddingVertical: spacing.xs },
    text: { gap: 6 },
    button: { minWidth: 196 },
});
